import { catalog } from '@/i18n/en/catalog';
import { getHomeSection, listSolverIds, SECTIONS } from '@/services/solver/catalog/sections';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

async function expectSolverScreen(page, solverId) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(catalog[`solver.${solverId}`]);
  await expect(page).toHaveURL((url) => url.pathname === `/solver/${solverId}`);
}

function pressBack(page) {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

test.beforeEach(({ page }) => page.goto('/'));

for (const section of SECTIONS) {
  const sectionName = catalog[`section.${section.id}`];

  test(`every solver of ${sectionName} opens from its section`, async ({ page }) => {
    test.slow();
    await page.getByRole('button', { name: new RegExp(`^${sectionName}`) }).click();

    for (const solverId of listSolverIds(section)) {
      await page.getByRole('button', { name: catalog[`solver.${solverId}`], exact: true }).click();
      await expectSolverScreen(page, solverId);
      await pressBack(page);
    }
  });

  test(`every solver of ${sectionName} opens from a search for its name`, async ({ page }) => {
    test.slow();

    for (const solverId of listSolverIds(section)) {
      const name = catalog[`solver.${solverId}`];
      await page.getByRole('searchbox').fill(name);
      const homeSectionName = catalog[`section.${getHomeSection(solverId).id}`];
      await page.getByRole('button', { name: `${name} ${homeSectionName}`, exact: true }).click();
      await expectSolverScreen(page, solverId);
      await pressBack(page);
    }
  });
}

test('Enter solves an equation typed into the search', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('3(x-2)+1=x/2');
  await page.keyboard.press('Enter');

  const answers = page.getByRole('group', { name: 'Answers' });
  await expect(answers.getByRole('img', { name: 'x equals 2' })).toBeVisible();
});

test('the typed equation replaces the example of the preloaded Solution', async ({ page }) => {
  await page.getByRole('searchbox').fill('7x=91');
  await page
    .getByRole('group', { name: 'Answers', includeHidden: true })
    .waitFor({ state: 'attached' });
  await page.keyboard.press('Enter');

  const answers = page.getByRole('group', { name: 'Answers' });
  await expect(answers.getByRole('img')).toHaveAccessibleName('x equals 13');
});

test('Space toggles a focused star', async ({ page }) => {
  await page.getByRole('button', { name: /^Algebra/ }).click();
  const star = page.getByRole('checkbox', { name: 'Favorite: GCD and LCM' });

  await star.press('Space');

  await expect(star).toBeChecked();
});

test('a favorite opens its solver from Topics after a reload', async ({ page }) => {
  await page.getByRole('button', { name: /^Algebra/ }).click();
  await page.getByRole('checkbox', { name: 'Favorite: GCD and LCM' }).click();
  await page.reload();
  await pressBack(page);

  await page.getByRole('button', { name: 'GCD and LCM' }).click();

  await expectSolverScreen(page, 'gcd-lcm');
});

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds no violation in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('on a section list and on Topics with a favorite', async ({ page }) => {
      await page.getByRole('button', { name: /^Geometry/ }).click();
      await page.getByRole('checkbox', { name: 'Favorite: Right triangle' }).click();
      await expectNoAxeViolations(page);

      await pressBack(page);
      await expectNoAxeViolations(page);
    });

    for (const query of ['circle', 'banana', '2x +', '2x + 3 = 7']) {
      test(`on the search for "${query}"`, async ({ page }) => {
        await page.getByRole('searchbox').fill(query);

        await expectNoAxeViolations(page);
      });
    }
  });
}

test('the first Tab focuses the search field', async ({ page }) => {
  await page.getByRole('searchbox').waitFor();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('Enter opens the first result', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('cone');
  await page.keyboard.press('Enter');

  await expectSolverScreen(page, 'cone');
});

test('Enter without a result keeps the focus in the search field', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('banana');
  await page.keyboard.press('Enter');
  await page.getByText('No solver found').waitFor();

  await expect(page.getByRole('searchbox')).toBeFocused();
});
