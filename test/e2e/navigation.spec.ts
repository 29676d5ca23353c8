import { expect, openTab, test } from './support/fixtures';

function getScreenTitle(page) {
  return page.getByRole('heading', { level: 1 });
}

async function openVectorLength(page) {
  await page.goto('/');
  await page.getByRole('button', { name: /^Vectors/ }).click();
  await page.getByRole('button', { name: 'Vector length' }).click();
  await expect(page).toHaveURL(/solver\/vector-length/);
}

test("the browser's Back and Forward follow the screens", async ({ page }) => {
  await openVectorLength(page);

  await page.goBack();
  await expect(getScreenTitle(page)).toHaveText('Vectors');

  await page.goForward();
  await expect(getScreenTitle(page)).toHaveText('Vector length');
});

test("the browser's Back works after a reload", async ({ page }) => {
  await openVectorLength(page);
  await page.reload();
  await expect(getScreenTitle(page)).toHaveText('Vector length');

  await page.goBack();

  await expect(getScreenTitle(page)).toHaveText('Vectors');
});

test("the browser's Back returns from a tab to Topics", async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Settings');
  await expect(page).toHaveURL('/settings');

  await page.goBack();

  await expect(page.getByRole('tab', { name: 'Topics', selected: true })).toBeVisible();
});

test('a reload keeps an open Solution', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('searchbox').fill('2x + 3 = 7');
  await page.getByRole('button', { name: 'Solve step by step' }).click();
  await expect(page).toHaveURL(/solution/);

  await page.reload();

  const answers = page.getByRole('group', { name: 'Answers' });
  await expect(answers.getByRole('img', { name: 'x equals 2' })).toBeVisible();
});

for (const [path, expectedTitle] of [
  ['/', 'Topics · Chalkstep'],
  ['/settings', 'Settings · Chalkstep'],
  ['/section/vectors', 'Vectors · Chalkstep'],
  ['/unknown/page', 'Topics · Chalkstep'],
  ['/solution/unknown?mode=any&inputs={}', 'Topics · Chalkstep'],
]) {
  test(`${path} opens the page "${expectedTitle}"`, async ({ page }) => {
    await page.goto(path);

    await expect(page).toHaveTitle(expectedTitle);
  });
}

test("a truncated Solution URL opens the solver's input screen", async ({ page }) => {
  await page.goto('/solution/linear-equation?mode=text&inputs={"text":"2x');

  await expect(page.getByRole('button', { name: 'Example' })).toBeVisible();
  await expect(getScreenTitle(page)).toHaveText('Linear equation');
});

test("after a reload on a Solution, the header's Back opens its inputs", async ({ page }) => {
  await page.goto('/solver/cone');
  await page.getByRole('textbox', { name: 'Radius r' }).fill('3');
  await page.getByRole('textbox', { name: 'Height h' }).fill('4');
  await page.keyboard.press('Enter');
  await page.waitForURL(/solution/);
  await page.reload();

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('textbox', { name: 'Height h' })).toHaveValue('4');
});
