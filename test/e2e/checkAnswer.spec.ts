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

test('further answers are offered only after the position is settled', async ({ page }) => {
  await openCheck(page, 'two-lines-position', 'text', { k: 'y=x', l: 'y=x+2' });
  const parallelButton = page.getByRole('button', { name: /parallel/i });
  await expect(parallelButton).toBeVisible();
  await expect(page.getByRole('radio', { name: /Distance/ })).toBeHidden();
  await parallelButton.click();
  await expect(page.getByRole('radio', { name: /Distance/ })).toBeVisible();
});

test('the keypad offers the letter of the answer', async ({ page }) => {
  await openCheck(page, 'linear-inequality', 'text', { text: '2t<6' });
  const field = page.getByRole('textbox', { name: 'Your answer' });
  await field.click();
  await page.getByRole('button', { name: 't', exact: true }).click();
  await expect(field).toHaveValue('t');
});

test('the verdict is in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCheck(page, 'linear-system', 'text', { first: 'x+y=3', second: 'x-y=1' });
  await submitAnswer(page, '(1,2)');
  await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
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
