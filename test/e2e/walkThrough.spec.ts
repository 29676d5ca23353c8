import { expect, expectNoAxeViolations, getRequestPath, test } from './support/fixtures';

/** A problem with one step. */
const HYPOTENUSE = { solverId: 'pythagorean-theorem', mode: 'a+b', inputs: { a: 3, b: 4 } };
const CONE = { solverId: 'cone', mode: 'r+h', inputs: { r: 3, h: 4 } };

const getDrawing = (page) => page.getByRole('img', { name: /^Drawing/ });
const getAnswers = (page) => page.getByRole('group', { name: 'Answers' });

async function pressButtons(page, names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

test('opens from the Solution with the answers hidden, in the drawing too', async ({ page }) => {
  await page.goto(getRequestPath('solution', HYPOTENUSE));

  await pressButtons(page, ['Walk through the steps']);

  await expect(page.getByText('Step 1 of 1')).toBeVisible();
  await expect(getAnswers(page)).toHaveCount(0);
  await expect(getDrawing(page)).not.toHaveAccessibleName(/5/);
});

test('ends with the answers, in the drawing too', async ({ page }) => {
  await page.goto(getRequestPath('walk-through', HYPOTENUSE));

  await pressButtons(page, ['Show working', 'Show answers']);

  await expect(getAnswers(page).getByRole('img', { name: 'c equals 5' })).toBeInViewport();
  await expect(getDrawing(page)).toHaveAccessibleName(/c equals 5/);
});

test('leads on to the Solution', async ({ page }) => {
  await page.goto(getRequestPath('walk-through', HYPOTENUSE));

  await pressButtons(page, ['Show working', 'Show answers', 'Open the solution']);

  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
});

test('Enter advances, and the newest working scrolls into view', async ({ page }) => {
  await page.goto(getRequestPath('walk-through', CONE));
  await page.getByRole('button', { name: 'Show working' }).focus();

  for (let count = 0; count < 7; count += 1) await page.keyboard.press('Enter');

  await expect(page.getByText(/^Step 4 of/)).toBeVisible();
  await expect(page.getByRole('listitem').last()).toBeInViewport({ ratio: 0.99 });
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto(getRequestPath('walk-through', CONE));

    await pressButtons(page, ['Show working', 'Next step']);

    await expectNoAxeViolations(page);
  });
}

test('a reload keeps the current step', async ({ page }) => {
  await page.goto(getRequestPath('walk-through', CONE));
  await pressButtons(page, ['Show working', 'Next step', 'Show working', 'Next step']);
  await page.waitForURL(/stageIndex=4/);

  await page.reload();

  await expect(page.getByText(/^Step 3 of/)).toBeVisible();
});

test('in landscape, the drawing stays in view beside the steps', async ({ page }) => {
  await page.setViewportSize({ width: 740, height: 360 });
  await page.goto(getRequestPath('walk-through', CONE));

  await pressButtons(page, ['Show working', 'Next step']);

  await expect(page.getByRole('listitem').last()).toBeInViewport({ ratio: 0.99 });
  await expect(getDrawing(page)).toBeInViewport({ ratio: 0.5 });
});
