import { expect, expectNoAxeViolations, getRequestPath, test } from './support/fixtures';

async function openCheck(page, solverId, mode, inputs) {
  await page.goto(getRequestPath('solver', { solverId, mode, method: null, inputs }));
  await page.getByRole('button', { name: 'Check my answer' }).click();
}

async function submitAnswer(page, text) {
  const field = page.getByRole('textbox', { name: 'Your answer' });
  await field.fill(text);
  await field.press('Enter');
}

test('an equivalent form counts as right', async ({ page }) => {
  await openCheck(page, 'pythagorean-theorem', 'a+c', { a: 2, c: 4 });
  await submitAnswer(page, '√12');
  await expect(page.getByRole('status')).toContainText('That’s right!');
});

test('one root of two gets a hint and the offer of the walk-through', async ({ page }) => {
  await openCheck(page, 'quadratic-equation', 'text', { text: 'x^2=9' });
  await submitAnswer(page, '3');
  await expect(page.getByRole('status')).toContainText('That is one of two.');
  await page.getByRole('button', { name: 'Walk me through it' }).click();
  await expect(page).toHaveURL(/walk-through/);
});

test('an answer worked with 3.14 is recognized', async ({ page }) => {
  await openCheck(page, 'circle', 'r', { r: 7 });
  await page.getByRole('radio', { name: 'Area' }).click();
  await submitAnswer(page, '153.86');
  await expect(page.getByRole('status')).toContainText('its answer differs a little');
});

test('a position is chosen from its options', async ({ page }) => {
  await openCheck(page, 'circle-point-position', 'coordinates', { circle: [0, 0, 5], P: [1, 1] });
  await page.getByRole('button', { name: /inside/i }).click();
  await expect(page.getByRole('status')).toContainText('That’s right!');
});

test('unreadable text stays in the field beside its error', async ({ page }) => {
  await openCheck(page, 'circle', 'r', { r: 7 });
  await submitAnswer(page, '49(');
  await expect(page.getByRole('alert')).toContainText('Something is missing');
  await expect(page.getByRole('textbox', { name: 'Your answer' })).toHaveValue('49(');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the verdict has no accessibility violation in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openCheck(page, 'circle', 'r', { r: 7 });
    await submitAnswer(page, '1');
    await expect(page.getByRole('status')).toContainText('Not quite yet');
    await expectNoAxeViolations(page);
  });
}
