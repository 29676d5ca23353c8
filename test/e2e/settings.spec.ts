import { expo } from '../../app.json';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

async function openDialog(page, buttonName) {
  await page.getByRole('button', { name: buttonName }).press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
}

test.beforeEach(({ page }) => page.goto('/settings'));

test('a setting survives a reload', async ({ page }) => {
  await page.getByRole('radio', { name: 'Radians' }).click();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Radians' })).toBeChecked();
});

test('Space selects a focused segment', async ({ page }) => {
  await page.getByRole('radio', { name: '22/7' }).press('Space');

  await expect(page.getByRole('radio', { name: '22/7' })).toBeChecked();
});

test('the System theme follows a change of the system color scheme', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', 'rgb(30, 41, 59)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(title).toHaveCSS('color', 'rgb(241, 245, 249)');
});

test('About shows the version of app.json', async ({ page }) => {
  await expect(page.getByText(`Chalkstep, version ${expo.version}`)).toBeVisible();
});

test.describe('a dialog', () => {
  test.beforeEach(({ page }) => openDialog(page, 'Delete all data'));

  test('focuses its first control', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
  });

  test('wraps the focus from its last control to its first', async ({ page }) => {
    await page.getByRole('button', { name: 'Dismiss' }).press('Tab');

    await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
  });

  test('closes on Escape and returns the focus', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('button', { name: 'Delete all data' })).toBeFocused();
  });

  test('keeps its buttons reachable in a very short window', async ({ page }) => {
    await page.setViewportSize({ width: 740, height: 160 });

    await page.getByRole('dialog').getByRole('button', { name: 'Delete all' }).click();

    await expect(page.getByRole('alert')).toHaveText('All data deleted');
  });
});

test('a toast does not overlap the tab bar', async ({ page }) => {
  await openDialog(page, 'Delete all data');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete all' }).click();

  const toastBox = await page.getByRole('alert').boundingBox();
  const tabBarBox = await page.getByRole('tablist').boundingBox();

  expect(toastBox.y + toastBox.height).toBeLessThan(tabBarBox.y);
});

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds no violation in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('on Settings', async ({ page }) => {
      await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

      await expectNoAxeViolations(page);
    });

    for (const buttonName of ['Language', 'Delete all data', 'Font and icon licenses']) {
      test(`in the dialog "${buttonName}"`, async ({ page }) => {
        await openDialog(page, buttonName);

        await expectNoAxeViolations(page);
      });
    }
  });
}
