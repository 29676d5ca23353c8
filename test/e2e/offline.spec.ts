import { catalog } from '@/i18n/en/catalog';
import { listSolverIds, SECTIONS } from '@/services/solver/catalog/sections';
import { expect, test } from './support/fixtures';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function solveExample(page, solverId) {
  await pressButton(page, catalog[`solver.${solverId}`]);
  await pressButton(page, 'Example');
  await pressButton(page, 'Solve');
  const answers = page.getByRole('group', { name: /^(Answers|Solution 1 of 2)$/ });
  await expect(answers, solverId).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

test('acceptance 11: every solver works offline and sends no request', async ({
  page,
  context,
}) => {
  test.setTimeout(900_000);
  await page.goto('/');
  // The first screen shows once the fonts have loaded.
  await expect(page.getByRole('searchbox')).toBeVisible();
  await context.setOffline(true);
  const requestedUrls = [];
  context.on('request', (request) => requestedUrls.push(request.url()));

  for (const section of SECTIONS) {
    await pressButton(page, new RegExp(`^${catalog[`section.${section.id}`]}`));
    for (const solverId of listSolverIds(section)) await solveExample(page, solverId);
    await pressButton(page, 'Back');
  }

  expect(requestedUrls).toEqual([]);
});
