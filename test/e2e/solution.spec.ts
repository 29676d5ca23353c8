import {
  expect,
  expectNoAxeViolations,
  getRequestPath,
  openTab,
  readClipboard,
  test,
} from './support/fixtures';

const CONE = { solverId: 'cone', mode: 'r+h', inputs: { r: 3, h: 4 } };
const QUADRATIC = {
  solverId: 'quadratic-equation',
  mode: 'coefficients',
  inputs: { a: 1, b: -2, c: -1 },
};

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getFormula = (scope, name) => scope.getByRole('img', { name, exact: true });
const getAnswers = (page, name = 'Answers') => page.getByRole('group', { name });
const getSteps = (page) => page.getByRole('list', { name: 'Steps' });

/** Fills the fields of the input screen in order and solves. `choice` is a mode or a method. */
async function enterProblem(page, solverId, values, choice) {
  await page.goto(`/solver/${solverId}`);
  if (choice) await page.getByRole('radio', { name: choice }).click();
  for (const [index, value] of values.entries()) {
    await page.getByRole('textbox').nth(index).fill(String(value));
  }
  await getButton(page, 'Solve').click();
}

test('acceptance 2: x² − 3x + 2 = 0 gives Δ = 1, roots 1 and 2, steps and marked zeros', async ({
  page,
}) => {
  await enterProblem(page, 'quadratic-equation', [1, -3, 2]);

  await expect(getFormula(getAnswers(page), 'delta equals 1')).toBeVisible();
  await expect(getFormula(getAnswers(page), 'x sub 1 equals 1')).toBeVisible();
  await expect(getFormula(getAnswers(page), 'x sub 2 equals 2')).toBeVisible();
  await expect(getFormula(getSteps(page), /^delta equals b squared minus 4 a c/)).toBeVisible();
  await expect(
    getButton(page, /Parabola.*Point x sub 1 equals 1.*Point x sub 2 equals 2/)
  ).toBeVisible();
});

test('acceptance 3: x² + 1 = 0 has no real roots and the vertex (0, 1)', async ({ page }) => {
  await enterProblem(page, 'quadratic-equation', [1, 0, 1]);

  await expect(getAnswers(page)).toContainText('no real roots');
  await expect(getFormula(getAnswers(page), /the point 0, 1$/)).toBeVisible();
});

for (const method of ['Substitution', 'Elimination', 'Graph', 'Determinants']) {
  test(`acceptance 5: x + y = 3, x − y = 1 gives x = 2, y = 1 by ${method}`, async ({ page }) => {
    await enterProblem(page, 'linear-system', [1, 1, 3, 1, -1, 1], method);

    await expect(getFormula(getAnswers(page), 'x equals 2')).toBeVisible();
    await expect(getFormula(getAnswers(page), 'y equals 1')).toBeVisible();
    await expect(page.getByRole('radio', { name: method })).toBeChecked();
  });
}

test('acceptance 10: a saved circle follows a change to 2 decimal places', async ({ page }) => {
  await enterProblem(page, 'circle', [3]);
  await getButton(page, 'Save').click();
  await getButton(page.getByRole('dialog'), 'Save').click();
  await expect(getButton(page, /^Saved/)).toBeVisible();

  await page.goto('/settings');
  await getButton(page, 'Fewer decimal places').click();
  await getButton(page, 'Fewer decimal places').click();
  await openTab(page, 'Saved');
  await getButton(page, /^Circle/).click();

  await expect(getFormula(getAnswers(page), /9 pi is approximately 28\.27$/)).toBeVisible();
  await expect(getFormula(getAnswers(page), /6 pi is approximately 18\.85$/)).toBeVisible();
});

test('a = 6, b = 8, α = 30° gives both triangles, each with its drawing', async ({ page }) => {
  await enterProblem(page, 'triangle', [6, 8, 30], /^a, b, (α|alpha)$/);

  const [first, second] = ['Solution 1', 'Solution 2'].map((name) => getAnswers(page, name));
  await expect(getFormula(first, 'beta is approximately 41.8103 degrees')).toBeVisible();
  await expect(getFormula(second, 'beta is approximately 138.1897 degrees')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Drawing/ })).toHaveCount(2);
});

test('a cone with r = 3 and V = 12π has h = 4', async ({ page }) => {
  await enterProblem(page, 'cone', [3, '12π'], 'Radius, volume');

  await expect(getFormula(getAnswers(page), 'h equals 4')).toBeVisible();
});

test('a Solution worked with π as 3.14 says so', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: '3.14' }).click();

  await enterProblem(page, 'cone', [3, 4]);

  await expect(getFormula(getAnswers(page), 'V equals 37.68')).toBeVisible();
  await expect(page.getByText(/Worked with 3\.14 in place of/)).toBeVisible();
});

test('Edit returns to the inputs with the method that was chosen on the Solution', async ({
  page,
}) => {
  await enterProblem(page, 'quadratic-equation', [1, -3, 2]);
  await expect(getAnswers(page)).toBeVisible();
  await page.getByRole('radio', { name: 'Factoring' }).click();

  await getButton(page, 'Edit').click();

  await expect(page.getByRole('textbox', { name: 'Coefficient c' })).toHaveValue('2');
  await expect(page.getByRole('radio', { name: 'Factoring' })).toBeChecked();
});

test.describe('x² − 2x − 1 = 0', () => {
  test.beforeEach(({ page }) => page.goto(getRequestPath('solution', QUADRATIC)));

  async function copyText(page, choice) {
    await getButton(page, 'Copy').click();
    await getButton(page, choice).click();
    await expect(page.getByRole('alert')).toHaveText('Copied');
    return readClipboard(page);
  }

  test('Copy answer gives the exact roots beside their decimals', async ({ page }) => {
    expect(await copyText(page, 'Copy answer')).toMatch(
      /^Solutions: x₁ = 1 − √2 ≈ −0\.4142; x₂ = 1 \+ √2 ≈ 2\.4142\n/
    );
  });

  test('Copy the whole working gives the problem, the steps and the answers', async ({ page }) => {
    expect(await copyText(page, 'Copy the whole working')).toMatch(
      /^x² − 2x − 1 = 0\n\n1\. .*Δ = b² − 4ac.*\n\nSolutions: /s
    );
  });

  test('a tap on the graph opens it full screen', async ({ page }) => {
    await getButton(page, /^Open the graph/).click();

    await expect(getButton(page, 'Zoom in')).toBeVisible();
  });
});

test('a tap on an answer scrolls to its steps', async ({ page }) => {
  await page.goto(getRequestPath('solution', CONE));

  await getButton(page, /^Volume/).click();

  await expect(getSteps(page).getByRole('listitem')).toHaveCount(1);
  await expect(getFormula(getSteps(page), /^V equals/)).toBeInViewport({ ratio: 1 });
});

test('the drawing stands beside the steps in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto(getRequestPath('solution', CONE));

  const drawing = await page.getByRole('img', { name: /^Drawing/ }).boundingBox();
  const steps = await getSteps(page).boundingBox();

  expect(steps.x).toBeGreaterThan(drawing.x + drawing.width);
});

test('an LCM of 60 digits wraps inside a window of 320 dp', async ({ page }) => {
  const numbers = [11, 39, 41, 63, 101].map((difference) => 1e12 - difference);
  const request = { solverId: 'gcd-lcm', mode: 'numbers', inputs: { numbers } };
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto(getRequestPath('solution', request));

  await expect(getFormula(getAnswers(page), /^\d{60}$/)).toBeInViewport({ ratio: 1 });
});

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme, axe finds no violation`, () => {
    test.use({ colorScheme });

    test('with a graph and methods', async ({ page }) => {
      await page.goto(getRequestPath('solution', QUADRATIC));
      await expect(getSteps(page)).toBeVisible();

      await expectNoAxeViolations(page);
    });

    test('with a selected answer', async ({ page }) => {
      await page.goto(getRequestPath('solution', CONE));
      await getButton(page, /^Surface area/).click();

      await expectNoAxeViolations(page);
    });

    test('in the Copy dialog', async ({ page }) => {
      await page.goto(getRequestPath('solution', CONE));
      await getButton(page, 'Copy').click();
      await expect(page.getByRole('dialog')).toBeVisible();

      await expectNoAxeViolations(page);
    });
  });
}
