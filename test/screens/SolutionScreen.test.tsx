import { screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { getRequestPath } from '@test/support/paths';
import { renderApp } from '@test/support/renderApp';

const QUADRATIC = {
  solverId: 'quadratic-equation',
  mode: 'coefficients',
  inputs: { a: 1, b: -3, c: 2 },
};
const CONE = { solverId: 'cone', mode: 'r+h', inputs: { r: 3, h: 4 } };
const TWO_TRIANGLES = {
  solverId: 'triangle',
  mode: 'a+b+alpha',
  inputs: { a: 6, b: 8, alpha: 30 },
};

function openSolution(request, settings = {}) {
  const storage = createMemoryStorage({ settings });
  return renderApp({ path: getRequestPath('solution', request), storage });
}

const getButton = (name) => screen.getByRole('button', { name });
const queryAnswer = (name) => within(screen.getByLabelText('Answers')).queryByRole('img', { name });
const queryWorking = (name) => within(screen.getByLabelText('Steps')).queryByRole('img', { name });

test('states the problem as a spoken formula', async () => {
  await openSolution(QUADRATIC);
  expect(screen.getByRole('img', { name: 'x squared minus 3 x plus 2 equals 0' })).toBeVisible();
});

test('shows the message of a problem without a solution in the answer box', async () => {
  await openSolution({ ...QUADRATIC, inputs: { a: 1, b: 0, c: 1 } });
  expect(screen.getByLabelText('Answers')).toHaveTextContent(/no real roots/i);
});

test('mounts the steps below the first screenful', async () => {
  await openSolution(CONE);
  expect(queryWorking(/^alpha equals/)).toBeVisible();
});

describe('secondary answers', () => {
  test('are collapsed at first', async () => {
    await openSolution(CONE);
    expect(queryAnswer('d equals 6')).toBeNull();
  });

  test('appear on request', async () => {
    const { user } = await openSolution(CONE);
    await user.press(getButton(/more answers/));
    expect(queryAnswer('d equals 6')).toBeVisible();
  });
});

describe('a tapped answer', () => {
  test('keeps only the steps that lead to it', async () => {
    const { user } = await openSolution(CONE);
    await user.press(getButton(/^Volume/));
    expect(queryWorking(/^V equals/)).toBeVisible();
    expect(queryWorking(/^l equals/)).toBeNull();
  });

  test('offers the way back to all steps', async () => {
    const { user } = await openSolution(CONE);
    await user.press(getButton(/^Volume/));
    await user.press(getButton('Show all steps'));
    expect(queryWorking(/^l equals/)).toBeVisible();
  });
});

test('heads the steps of each branch', async () => {
  await openSolution(TWO_TRIANGLES);
  const headings = within(screen.getByLabelText('Steps')).getAllByRole('heading');
  expect(headings.map((heading) => heading.props.children)).toEqual(['Solution 1', 'Solution 2']);
});

test('works the problem again by the chosen method', async () => {
  const { user } = await openSolution(QUADRATIC);
  await user.press(screen.getByRole('radio', { name: 'Factoring' }));
  expect(queryWorking(/^open bracket x minus \d close bracket times open/)).toBeVisible();
});

describe('settings', () => {
  test('round the answers', async () => {
    await openSolution(CONE, { decimals: 1 });
    expect(queryAnswer('V equals 12 pi is approximately 37.7')).toBeVisible();
  });

  test('that are read after the screen has opened apply at once', async () => {
    const storage = createMemoryStorage({ settings: { pi: '3.14' } });
    const resumeReads = storage.pauseReads();
    await renderApp({ path: getRequestPath('solution', CONE), storage });
    resumeReads();
    expect(await screen.findByRole('img', { name: 'V equals 37.68' })).toBeVisible();
  });
});

describe('Copy', () => {
  test('copies the answers', async () => {
    const { user } = await openSolution(QUADRATIC);
    await user.press(getButton('Copy'));
    await user.press(getButton('Copy answer'));
    expect(setStringAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Solutions: x₁ = 1; x₂ = 2/)
    );
  });

  test('copies the whole working', async () => {
    const { user } = await openSolution(QUADRATIC);
    await user.press(getButton('Copy'));
    await user.press(getButton('Copy the whole working'));
    expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining('Δ = b² − 4ac'));
  });
});

test('Edit opens the input screen with the values', async () => {
  const { user } = await openSolution(CONE);
  await user.press(getButton('Edit'));
  expect(await screen.findByDisplayValue('4')).toBeVisible();
});

test('a request that the solver refuses shows the cause and offers to edit it', async () => {
  await openSolution({ solverId: 'triangle', mode: 'a+b+c', inputs: { a: 1, b: 2, c: 5 } });
  expect(screen.getByRole('alert')).toHaveTextContent(/These lengths cannot form a triangle/);
  expect(getButton('Edit inputs')).toBeVisible();
});
