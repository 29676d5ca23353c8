import { expect, expectNoAxeViolations, getRequestPath, test } from './support/fixtures';

function getInput(page, name) {
  return page.getByRole('textbox', { name });
}

function getAnswer(page, name) {
  return page.getByRole('group', { name: 'Answers' }).getByRole('img', { name });
}

async function fillInputs(page, textsByName) {
  for (const [name, text] of Object.entries(textsByName)) await getInput(page, name).fill(text);
}

async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

async function solveProblem(page, solverId, textsByName) {
  await page.goto(`/solver/${solverId}`);
  await fillInputs(page, textsByName);
  await pressButtons(page, 'Solve');
}

async function waitUntilStored(page, text) {
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}

async function selectRadians(page) {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Radians' }).click();
  await waitUntilStored(page, 'angleUnit');
}

test('acceptance 4: sides 1, 2 and 5 are refused on the input screen', async ({ page }) => {
  await solveProblem(page, 'triangle', { 'Side a': '1', 'Side b': '2', 'Side c': '5' });
  await expect(page.getByRole('alert')).toHaveText('These lengths cannot form a triangle.');
  await expect(page).toHaveURL(/\/solver\/triangle/);
});

test('acceptance 6: three collinear points have no circle', async ({ page }) => {
  const points = { 'Point A, x': '(0,0)', 'Point B, x': '(1,1)', 'Point C, x': '(2,2)' };
  await solveProblem(page, 'circle-three-points', points);
  await expect(page.getByText('Points are collinear; no circle exists.').first()).toBeVisible();
});

test('acceptance 8: a geometric series with q = 0.5 sums to 2', async ({ page }) => {
  await solveProblem(page, 'geometric-series', { 'First term': '1', Ratio: '0.5' });
  await expect(getAnswer(page, /S equals 2$/)).toBeVisible();
});

test('acceptance 8: a geometric series with q = 2 diverges', async ({ page }) => {
  await solveProblem(page, 'geometric-series', { 'First term': '1', Ratio: '2' });
  await expect(page.getByText(/series diverges/).first()).toBeVisible();
});

test('acceptance 12: 48 and 180 have the GCD 12 and the LCM 720', async ({ page }) => {
  await solveProblem(page, 'gcd-lcm', { 'Number 1': '48', 'Number 2': '180' });
  await expect(getAnswer(page, /\b12$/)).toBeVisible();
  await expect(getAnswer(page, /\b720$/)).toBeVisible();
  await expect(page.getByRole('list', { name: 'Steps' })).toContainText(/prime/);
});

test('3(x−2)+1=x/2 is entered and solved by keypad alone', async ({ page }) => {
  await page.goto('/solver/linear-equation?mode=text');
  await pressButtons(page, '3', 'Open bracket', 'x', 'Minus', '2', 'Close bracket', 'Plus', '1');
  await pressButtons(page, 'Equals', 'x', 'Divided by', '2');
  await expect(getInput(page, 'Equation')).toHaveValue('3(x−2)+1=x/2');
  await pressButtons(page, 'Solve');
  await expect(getAnswer(page, 'x equals 2')).toBeVisible();
});

test('the keypad and a hardware keyboard share the caret', async ({ page }) => {
  await page.goto('/solver/sphere');
  await pressButtons(page, '1', '5', 'Move left', '2');
  await page.keyboard.type('4');
  await page.keyboard.press('ArrowLeft');
  await pressButtons(page, '3');
  await expect(getInput(page, 'Radius')).toHaveValue('12345');
});

test('Enter solves', async ({ page }) => {
  await page.goto('/solver/sphere');
  await fillInputs(page, { Radius: '3' });
  await page.keyboard.press('Enter');
  await expect(getAnswer(page, /V equals 36 pi/)).toBeVisible();
});

test('a mixed number is previewed as it will be read', async ({ page }) => {
  await page.goto('/solver/sphere');
  await pressButtons(page, '2', 'Mixed number', '1', 'Mixed number', '3');
  await expect(page.getByRole('img', { name: /^2 and 1 over 3$/ })).toBeVisible();
});

for (const meaning of ['3000', '3']) {
  test(`"3,000" is asked about, and can be settled as ${meaning}`, async ({ page }) => {
    await solveProblem(page, 'sphere', { Radius: '3,000' });
    await expect(page.getByRole('alert')).toHaveText('Does “3,000” mean 3000 or 3?');
    await pressButtons(page, 'Hide keypad', meaning);
    await expect(getInput(page, 'Radius')).toHaveValue(meaning);
  });
}

test('a = 0 opens the linear equation with the values', async ({ page }) => {
  const coefficients = { 'Coefficient a': '0', 'Coefficient b': '2', 'Coefficient c': '-6' };
  await solveProblem(page, 'quadratic-equation', coefficients);
  await expect(page.getByRole('alert')).toHaveText('This is linear; use Linear equation.');
  await pressButtons(page, 'Open “Linear equation”', 'Solve');
  await expect(getAnswer(page, 'x equals 3')).toBeVisible();
});

test('pasted points fill both coordinates', async ({ page }) => {
  await solveProblem(page, 'segment-length', { 'Point A, x': '(1, 2)', 'Point B, x': 'B(4; 6)' });
  await expect(getAnswer(page, /equals 5$/)).toBeVisible();
});

test('one line is given by two points and the other as an equation', async ({ page }) => {
  await page.goto('/solver/intersection-point?mode=points');
  await pressButtons(page, 'Line l, Type equation');
  await fillInputs(page, { 'Line k, x sub 1': '(0, 0), (1, 1)', 'Line l': 'y = 2x − 3' });
  await pressButtons(page, 'Solve');
  await expect(getAnswer(page, /3.* 3/)).toBeVisible();
});

test('the chosen unit reaches the answers', async ({ page }) => {
  await page.goto('/solver/sphere');
  await fillInputs(page, { Radius: '3' });
  await pressButtons(page, 'Unit: none');
  await page.getByRole('dialog').getByText('Centimeters').click();
  await pressButtons(page, 'Solve');
  await expect(getAnswer(page, /V equals 36 pi.*(cm|centimeter)/)).toBeVisible();
});

test('π/3 is solved as 60 degrees under radians', async ({ page }) => {
  await selectRadians(page);
  await solveProblem(page, 'law-of-cosines', { 'Side a': '8', 'Side b': '5', 'in radians': 'π/3' });
  await expect(getAnswer(page, /^c equals 7$/)).toBeVisible();
});

test('30 degrees are restored as π/6 under radians', async ({ page }) => {
  await page.goto('/solver/trigonometry');
  await fillInputs(page, { 'in degrees': '30' });
  await waitUntilStored(page, 'trigonometry');
  await selectRadians(page);
  await page.goto('/solver/trigonometry');
  await expect(getInput(page, 'in radians')).toHaveValue('π/6');
});

test('a reload keeps a half-typed edit of linked inputs', async ({ page }) => {
  await page.goto(
    getRequestPath('solver', { solverId: 'cone', mode: 'r+l', inputs: { r: 3, l: 5 } })
  );
  await fillInputs(page, { 'Slant height': '√(2' });
  await waitUntilStored(page, '√(2');
  await page.reload();
  await expect(getInput(page, 'Slant height')).toHaveValue('√(2');
});

test('Edit returns to the values as they were typed', async ({ page }) => {
  await solveProblem(page, 'sphere', { Radius: '1 250,5' });
  await pressButtons(page, 'Edit');
  await expect(getInput(page, 'Radius')).toHaveValue('1 250,5');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('the decimal key writes a comma, and 3,125 is stored as a decimal', async ({ page }) => {
    await page.goto('/solver/sphere');
    const keypad = page.getByRole('group').last();
    for (const legend of '3,125') await keypad.getByText(legend, { exact: true }).click();
    await expect(page.getByRole('textbox')).toHaveValue('3,125');
    await waitUntilStored(page, '3.125');
  });
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 740, height: 360 },
]) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    test('the field in use stays in view', async ({ page }) => {
      await page.goto('/solver/cone?mode=any');
      await getInput(page, 'Radius').click();
      for (const input of await page.getByRole('textbox').all()) {
        await expect(input).toBeFocused();
        await expect(input).toBeInViewport({ ratio: 1 });
        await pressButtons(page, 'Next field');
      }
    });

    for (const vector of ['(-12.5, 1/3, 100)', '(-12345.678, 1, 2)']) {
      test(`no coordinate of ${vector} is clipped`, async ({ page }) => {
        await page.goto('/solver/cross-product');
        await fillInputs(page, { 'u, x': vector });
        const countClippedInputs = (inputs) =>
          inputs.filter((input) => input.scrollWidth > input.clientWidth).length;
        await expect.poll(() => page.getByRole('textbox').evaluateAll(countClippedInputs)).toBe(0);
      });
    }

    test('every key is in view and 48 dp in size', async ({ page }) => {
      await page.goto('/solver/cone');
      await getInput(page, 'Radius').click();
      const keys = page.getByRole('group', { name: 'Keypad' }).getByRole('button');
      await keys.first().waitFor();
      for (const key of await keys.all()) {
        await expect(key).toBeInViewport({ ratio: 0.99 });
        const { width, height } = await key.boundingBox();
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
      }
    });
  });
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const path of [
      'cone?mode=any',
      'circle-line-position',
      'quadratic-inequality',
      'gcd-lcm',
    ]) {
      test(`${path} with an error has no axe violation`, async ({ page }) => {
        await page.goto(`/solver/${path}`);
        await page.getByRole('textbox').nth(0).fill('1, 2/3, (4');
        await pressButtons(page, 'Solve');
        await page.getByRole('alert').first().waitFor();
        await expectNoAxeViolations(page);
      });
    }
  });
}
