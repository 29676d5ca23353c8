import { createHistoryRecord, createRecords, createRequest } from '../support/records';
import { expect, expectNoAxeViolations, getRequestPath, openTab, test } from './support/fixtures';

const getRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title} `) });
const getMenuButtons = (page) => page.getByRole('button', { name: /^Actions: / });
const getSteps = (page) => page.getByRole('list', { name: 'Steps' });

function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

async function submitTitle(page, title) {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', { name: 'Title' }).fill(title);
  await pressButton(dialog, 'Save');
}

async function saveSolution(page, title) {
  await pressButton(page, 'Save');
  await submitTitle(page, title);
  await expect(page.getByRole('alert')).toHaveText('Solution saved');
}

async function openSavedWithRecords(page, records) {
  await page.addInitScript(
    (text) => localStorage.setItem('records', text),
    JSON.stringify(records)
  );
  await page.goto('/saved');
}

async function swipeRow(page, title) {
  const { x, y, width, height } = await getRow(page, title).boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 190, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 1: a fresh install shows both empty states', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Saved');
  await expect(
    page.getByText('No saved solutions yet — solve a problem and tap Save.')
  ).toBeVisible();
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByText('Your recent solves will appear here.')).toBeVisible();
});

test('acceptance 9: a saved cone survives a reload, and can be renamed and deleted', async ({
  page,
}) => {
  await page.goto('/solver/cone');
  await page.getByRole('textbox', { name: /^Radius/ }).fill('3');
  await page.getByRole('textbox', { name: /^Height/ }).fill('4');
  await pressButton(page, 'Solve');
  await saveSolution(page, 'HW 3');
  const expectedSteps = await getSteps(page).ariaSnapshot();

  await page.goto('/');
  await openTab(page, 'Saved');
  await getRow(page, 'HW 3').click();
  await expect.poll(() => getSteps(page).ariaSnapshot()).toBe(expectedSteps);

  await pressButton(page, 'Back');
  await pressButton(page, 'Actions: HW 3');
  await pressButton(page, 'Rename');
  await submitTitle(page, 'HW 4');
  await page.reload();

  await pressButton(page, 'Actions: HW 4');
  await pressButton(page, 'Delete');
  await page.reload();
  await expect(page.getByText('No saved solutions yet')).toBeVisible();
});

test('two tabs that each save keep both solutions', async ({ page, context }) => {
  const otherPage = await context.newPage();
  await page.goto(getRequestPath('solution', createRequest(1)));
  await otherPage.goto(getRequestPath('solution', createRequest(2)));
  await expect(getSteps(otherPage)).toBeVisible();
  await saveSolution(page, 'First tab');
  await saveSolution(otherPage, 'Second tab');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Solve', exact: true }).waitFor();
  await pressButton(page, 'Back');
  await openTab(page, 'Saved');
  await expect(getRow(page, 'First tab')).toBeVisible();
  await expect(getRow(page, 'Second tab')).toBeVisible();
});

test('a swipe reveals Delete, which removes only that row', async ({ page }) => {
  await openSavedWithRecords(page, createRecords(2));
  await swipeRow(page, 'Problem 2');
  await pressButton(page, 'Delete');
  await expect(getRow(page, 'Problem 2')).toBeHidden();
  await expect(getRow(page, 'Problem 1')).toBeVisible();
});

test('a swipe closes the row that was open', async ({ page }) => {
  await openSavedWithRecords(page, createRecords(2));
  await swipeRow(page, 'Problem 2');
  await swipeRow(page, 'Problem 1');
  await expect(page.getByRole('button', { name: 'Rename' })).toHaveCount(1);
  await pressButton(page, 'Rename');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Problem 1');
});

test.describe('with 3,000 saved solutions', () => {
  test.beforeEach(({ page }) => openSavedWithRecords(page, createRecords(3000)));

  test('scrolling mounts later rows and unmounts earlier ones', async ({ page }) => {
    await getRow(page, 'Problem 3000').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 1000);
      expect(await page.getByText('Problem 2900').count()).toBe(1);
    }).toPass({ intervals: [100] });
    await expect.poll(() => getMenuButtons(page).count()).toBeLessThan(70);
  });

  test('search finds an old one', async ({ page }) => {
    await page.getByRole('searchbox').fill('problem 1234');
    await expect(getMenuButtons(page)).toHaveCount(1);
    await expect(getRow(page, 'Problem 1234')).toBeVisible();
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Saved and its dialogs have no axe violation in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openSavedWithRecords(page, [createHistoryRecord(3), ...createRecords(2)]);
    await expect(getRow(page, 'Problem 1')).toBeVisible();
    await expectNoAxeViolations(page);
    for (const buttonName of ['Actions: Problem 1', 'Rename']) {
      await pressButton(page, buttonName);
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectNoAxeViolations(page);
    }
    await pressButton(page, 'Cancel');
    await page.getByRole('radio', { name: 'History' }).click();
    await expectNoAxeViolations(page);
  });
}
