import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

export { getRequestPath } from '../../support/paths';
export { expect };

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Playwright's `test`, which also fails on a console error or an uncaught error in any page. */
export const test = baseTest.extend({
  consoleErrors: [
    async ({ context }, runTest) => {
      const errors = [];
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      context.on('weberror', (webError) => errors.push(webError.error().stack));
      await runTest(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Checks the page as it is now against WCAG A and AA. */
export async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`)
  );
  expect(summaries).toEqual([]);
}
