import { expect, getRequestPath, test } from './support/fixtures';

const CONE = { solverId: 'cone', mode: 'r+h', inputs: { r: 5, h: 12 } };
const QUADRATIC = { solverId: 'quadratic-equation', mode: 'text', inputs: { text: 'x^2=2x+1' } };
const EQUATION = { solverId: 'linear-equation', mode: 'text', inputs: { text: '3(x-2)+5=x/4' } };

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Runs in the page. Marks the steps that the first render of the list contains. */
function markInitialSteps() {
  const observer = new MutationObserver(() => {
    const list = document.querySelector('[role=list]');
    if (!list) return;
    observer.disconnect();
    for (const step of list.children) step.setAttribute('data-initial', '');
  });
  observer.observe(document, { subtree: true, childList: true });
}

for (const request of [CONE, QUADRATIC, EQUATION]) {
  test(`no step of ${request.solverId} mounts late inside the window`, async ({ page }) => {
    await page.setViewportSize({ width: 412, height: request === EQUATION ? 480 : 820 });
    await page.addInitScript(markInitialSteps);
    await page.goto(getRequestPath('solution', request));

    const firstLateStep = page.locator('[role=listitem]:not([data-initial])').first();
    await expect(firstLateStep).toBeVisible();
    await expect(firstLateStep).not.toBeInViewport();
  });
}

test('Solve replaces the preloaded example with the entered problem', async ({ page }) => {
  await page.goto(getRequestPath('solver', CONE));
  await expect(page.getByRole('group', { name: 'Answers', includeHidden: true })).toBeAttached();

  await getButton(page, 'Solve').click();

  const answers = page.getByRole('group', { name: 'Answers' });
  await expect(answers.getByRole('img', { name: 'l equals 13' })).toBeVisible();
});

test('a Solution that the browser has left opens again with new state', async ({ page }) => {
  await page.goto(getRequestPath('solver', CONE));
  await getButton(page, 'Solve').click();
  await getButton(page, /more answers/).click();

  await page.goBack();
  await getButton(page, 'Solve').click();

  await expect(getButton(page, /more answers/)).toHaveAttribute('aria-expanded', 'false');
});
