import { expect, expectNoAxeViolations, getRequestPath, test } from './support/fixtures';

const REQUEST = { solverId: 'midpoint', mode: 'coordinates', inputs: { A: [-2, 1], B: [4, 5] } };

function getGraph(page) {
  return page.getByRole('img', { name: /^Coordinate plane/ });
}

async function openGraph(page) {
  await page.goto(getRequestPath('graph', REQUEST));
  return measureGraph(page);
}

/** The screen position of the midpoint M, and its distance from A, which grows with the zoom. */
async function measureGraph(page) {
  await getGraph(page).waitFor();
  // Dots are the only paths with arcs. Each path starts at the left edge of its first dot.
  const [pointA, midpoint] = await getGraph(page)
    .locator('path[d*="a"]')
    .evaluateAll((paths) =>
      paths.map((path) => {
        const radius = parseFloat(path.getAttribute('d').split('a')[1]);
        const { x, y } = path.getPointAtLength(0).matrixTransform(path.getScreenCTM());
        return { x: x + radius, y };
      })
    );
  return { ...midpoint, distance: Math.hypot(midpoint.x - pointA.x, midpoint.y - pointA.y) };
}

/** Waits until the graph measures as `expected`, to half a pixel. */
async function expectGraph(page, { x, y, distance }) {
  await expect
    .poll(() => measureGraph(page))
    .toEqual({
      x: expect.closeTo(x, 0),
      y: expect.closeTo(y, 0),
      distance: expect.closeTo(distance, 0),
    });
}

/** Touches the points that `getTouchPoints` gives for the steps 0 to 20, then lifts the fingers. */
async function performTouch(page, getTouchPoints) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 20; step += 1) {
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: getTouchPoints(step) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a tap on the card opens the graph full screen, with its description', async ({ page }) => {
  await page.goto(getRequestPath('solution', REQUEST));
  await page.getByRole('button', { name: /^Open the graph full screen/ }).click();
  await expect(getGraph(page)).toHaveAccessibleName(/Found: Point M at 1, 3\./);
});

test('a drag pans the graph', async ({ page }) => {
  await openGraph(page);
  await page.mouse.move(180, 200);
  await page.mouse.down();
  // The pan starts only after a short distance.
  await page.mouse.move(180, 240, { steps: 4 });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
  );
  const start = await measureGraph(page);
  await page.mouse.move(210, 440, { steps: 10 });
  await page.mouse.up();
  await expectGraph(page, { ...start, x: start.x + 30, y: start.y + 200 });
});

test('the wheel zooms around the pointer', async ({ page }) => {
  const home = await openGraph(page);
  const pointer = { x: 120, y: 300 };
  await page.mouse.move(pointer.x, pointer.y);
  await page.mouse.wheel(0, 350);
  await expectGraph(page, {
    x: (home.x + pointer.x) / 2,
    y: (home.y + pointer.y) / 2,
    distance: home.distance / 2,
  });
});

for (const [name, factor] of [
  ['Zoom in', 2],
  ['Zoom out', 0.5],
]) {
  test(`${name} scales the graph by ${factor}`, async ({ page }) => {
    const home = await openGraph(page);
    await page.getByRole('button', { name }).click();
    await expect
      .poll(async () => (await measureGraph(page)).distance)
      .toBeCloseTo(home.distance * factor, 0);
  });
}

test('an arrow key pans the graph', async ({ page }) => {
  const home = await openGraph(page);
  await getGraph(page).press('ArrowRight');
  await expectGraph(page, { ...home, x: home.x - 48 });
});

test('Reset returns to the opening view', async ({ page }) => {
  const home = await openGraph(page);
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await getGraph(page).press('ArrowUp');
  await expect.poll(() => measureGraph(page)).not.toEqual(home);
  await page.getByRole('button', { name: 'Reset the view' }).click();
  await expectGraph(page, home);
});

test('a problem without a graph says so', async ({ page }) => {
  await page.goto(
    getRequestPath('graph', { solverId: 'cone', mode: 'r+h', inputs: { r: 3, h: 4 } })
  );
  await expect(page.getByText(/This problem has no graph/)).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the ${colorScheme} graph screen passes axe`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openGraph(page);
    await expectNoAxeViolations(page);
  });
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms the graph', async ({ page }) => {
    const home = await openGraph(page);
    await performTouch(page, (step) => [
      { id: 0, x: 40 + 5 * step, y: 350 },
      { id: 1, x: 320 - 5 * step, y: 350 },
    ]);
    await expect
      .poll(async () => (await measureGraph(page)).distance)
      .toBeLessThan(home.distance / 2);
  });

  test('a swipe over the card scrolls the Solution', async ({ page }) => {
    await page.goto(getRequestPath('solution', REQUEST));
    const card = page.getByRole('button', { name: /^Open the graph full screen/ });
    const { y } = await card.boundingBox();
    await performTouch(page, (step) => [{ x: 180, y: y + 150 - 6 * step }]);
    await expect.poll(async () => (await card.boundingBox()).y).toBeLessThan(y - 10);
  });
});
