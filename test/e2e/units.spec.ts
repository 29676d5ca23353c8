import { expect, expectNoAxeViolations, readClipboard, test } from './support/fixtures';

const getAmountField = (page) => page.getByRole('textbox', { name: 'Amount' });
const getResult = (page) => page.getByRole('button', { name: /^Copy result/ });

async function openCategory(page, category) {
  await page.goto('/units');
  await page.getByRole('radio', { name: category, exact: true }).click();
}

async function tapAmount(page, keyNames) {
  await getAmountField(page).click();
  for (const name of keyNames) await page.getByRole('button', { name, exact: true }).click();
}

async function pickUnit(page, buttonName, query) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('searchbox', { name: 'Search units' }).fill(query);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 7: 100 °C is 212 °F', async ({ page }) => {
  await openCategory(page, 'Temperature');
  await tapAmount(page, ['1', '0', '0']);
  await expect(getResult(page)).toHaveText('212');
  await getResult(page).click();
  await expect.poll(() => readClipboard(page)).toBe('212 °F');
});

test('a row of the table speaks its unit and the typed amount in it', async ({ page }) => {
  await openCategory(page, 'Length');
  await tapAmount(page, ['2', '5']);
  await expect(page.getByRole('radio', { name: /^Centimeters/ })).toHaveAccessibleName(
    'Centimeters 2500'
  );
});

test('a row of the table speaks a power of ten in words', async ({ page }) => {
  await page.goto('/units?amount=0.00001234');
  await expect(page.getByRole('radio', { name: /^Kilometers/ })).toHaveAccessibleName(
    'Kilometers 1.234 times 10 to the power minus 8, end of power'
  );
});

test('acceptance 7: −300 °C is rejected', async ({ page }) => {
  await openCategory(page, 'Temperature');
  await tapAmount(page, ['Minus', '3', '0', '0']);
  await expect(page.getByRole('alert')).toContainText('absolute zero');
  await expect(getResult(page)).toBeHidden();
});

test('1 EiB in bytes is exact to the last digit', async ({ page }) => {
  await openCategory(page, 'Data');
  await pickUnit(page, 'Convert from', 'EiB');
  await pickUnit(page, 'Convert to', 'byte');
  await expect(getResult(page)).toHaveText('1152921504606846976');
});

test('swapping twice restores the amount and the result', async ({ page }) => {
  await openCategory(page, 'Velocity');
  await getAmountField(page).fill('1/3');
  await page.getByRole('button', { name: 'Swap units' }).click();
  await expect(getResult(page)).toHaveText('≈ 0.0926');
  await page.getByRole('button', { name: 'Swap units' }).click();
  await expect(getAmountField(page)).toHaveValue('1/3');
  await expect(getResult(page)).toHaveText('1.2');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Units and its picker have no axe violation in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openCategory(page, 'Temperature');
    await expectNoAxeViolations(page);
    await page.getByRole('button', { name: 'Convert to' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectNoAxeViolations(page);
  });
}

test('a reload keeps the category, the units and the amount', async ({ page }) => {
  await openCategory(page, 'Temperature');
  await page.getByRole('button', { name: 'Swap units' }).click();
  await getAmountField(page).fill('98.6');
  await page.waitForURL(/amount=98.6/);

  await page.reload();

  await expect(getResult(page)).toHaveText('37');
});

test('an arrow scrolls to the categories that do not fit', async ({ page }) => {
  await page.goto('/units');

  await page.getByRole('button', { name: 'More options' }).click();

  await expect(page.getByRole('radio', { name: 'Pressure' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Previous options' })).toBeVisible();
});
