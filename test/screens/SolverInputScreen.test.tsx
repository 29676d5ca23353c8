import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillInputs,
  focusInput,
  getInput,
  pressButton,
  pressKeys,
} from '@test/support/inputScreen';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { getRequestPath } from '@test/support/paths';
import { advanceTimers, renderApp } from '@test/support/renderApp';

const WRITE_DELAY_MS = 1000;
const STORED_CONE = { solverId: 'cone', mode: 'r+l', method: null, inputs: { r: 5, l: '13/' } };

async function readStoredKey(storage, key) {
  await advanceTimers(WRITE_DELAY_MS);
  return storage.readJson(key);
}

describe('submitting', () => {
  it.each(['Solve', 'Walk-through', 'Check my answer'])(
    '%s records a valid problem',
    async (label) => {
      const { storage } = await renderApp({ path: '/solver/cone' });
      fillInputs({ 'Radius r': '1,5', 'Height h': '3√2' });
      pressButton(label);
      expect(await readStoredKey(storage, 'records')).toMatchObject([
        { solverId: 'cone', mode: 'r+h', inputs: { r: 1.5, h: '3√2' } },
      ]);
    }
  );

  it.each(['Solve', 'Walk-through', 'Check my answer'])(
    '%s stops at an empty field',
    async (label) => {
      await renderApp({ path: '/solver/cone' });
      fillInputs({ 'Radius r': '3' });
      pressButton(label);
      expect(screen.getByRole('alert')).toHaveTextContent(/^Height.*Enter a value/);
    }
  );

  it('keeps an invalid problem out of history', async () => {
    const { storage } = await renderApp({ path: '/solver/cone' });
    fillInputs({ 'Radius r': '-3', 'Height h': '4' });
    pressButton('Solve');
    await advanceTimers(WRITE_DELAY_MS);
    expect(storage.values.has('records')).toBe(false);
  });

  it('removes a message when its field is edited', async () => {
    await renderApp({ path: '/solver/sphere' });
    pressButton('Solve');
    fillInputs({ 'Radius r': '3' });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows why the inputs of the route are invalid', async () => {
    const request = { solverId: 'triangle', mode: 'a+b+c', inputs: { a: 1, b: 2, c: 5 } };
    await renderApp({ path: getRequestPath('solver', request) });
    expect(screen.getByRole('alert')).toHaveTextContent('These lengths cannot form a triangle.');
  });
});

describe('editing', () => {
  it.each(['Clear', 'Example'])('undoes %s', async (label) => {
    await renderApp({ path: '/solver/cone' });
    fillInputs({ 'Radius r': '17' });
    pressButton(label);
    pressButton('Undo');
    expect(getInput('Radius r')).toHaveDisplayValue('17');
  });

  it('extends a list with the next-field key', async () => {
    await renderApp({ path: '/solver/gcd-lcm' });
    focusInput('Number 1');
    pressKeys('4', 'Next field', '6', 'Next field', '9');
    expect(getInput('Number 3')).toHaveDisplayValue('9');
  });

  it('moves the keypad to the empty field of a new mode', async () => {
    await renderApp({ path: '/solver/cone' });
    fillInputs({ 'Radius r': '3' });
    focusInput('Height h');
    fireEvent.press(screen.getByRole('radio', { name: 'Radius, slant' }));
    pressKeys('5');
    expect(getInput('Slant height l')).toHaveDisplayValue('5');
  });

  it('marks the quantities that follow in mode any', async () => {
    await renderApp({ path: '/solver/cone?mode=any' });
    fillInputs({ 'Radius r': '3' });
    expect(getInput('Diameter d')).toHaveProp('placeholder', 'follows');
  });

  it.each([
    [{}, /Fill in all the values/],
    [{ 'Radius r': '3' }, /Any one of these completes the figure/],
    [{ 'Radius r': '3', 'Height h': '4' }, /That is enough/],
  ])('says what mode any still needs after %j', async (texts, expected) => {
    await renderApp({ path: '/solver/cone?mode=any' });
    fillInputs(texts);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('puts the chosen sign into the template of an inequality', async () => {
    await renderApp({ path: '/solver/linear-inequality' });
    pressButton('≥');
    expect(screen.getByRole('img', { name: /greater than or equal to 0/ })).toBeOnTheScreen();
  });
});

describe('last inputs', () => {
  function createConeStorage() {
    return createMemoryStorage({ lastInputs: { cone: STORED_CONE } });
  }

  it('stores the method and a half-typed value without Solve', async () => {
    const { storage } = await renderApp({ path: '/solver/quadratic-equation' });
    fillInputs({ 'Coefficient a': '2/' });
    fireEvent.press(screen.getByRole('radio', { name: 'Factoring' }));
    expect(await readStoredKey(storage, 'lastInputs')).toMatchObject({
      'quadratic-equation': { method: 'factoring', inputs: { a: '2/' } },
    });
  });

  it('restores the mode and a half-typed value', async () => {
    await renderApp({ path: '/solver/cone', storage: createConeStorage() });
    expect(getInput('Slant height l')).toHaveDisplayValue('13/');
  });

  it('prefers the inputs of the route', async () => {
    const path = getRequestPath('solver', { ...STORED_CONE, inputs: { r: 8, l: 17 } });
    await renderApp({ path, storage: createConeStorage() });
    expect(getInput('Radius r')).toHaveDisplayValue('8');
  });

  it.each([
    ['fills in an untouched form', {}, '5'],
    ['keeps what was typed meanwhile', { 'Radius r': '7' }, '7'],
  ])('a slow read %s', async (_case, texts, expected) => {
    const storage = createConeStorage();
    const resumeReads = storage.pauseReads();
    await renderApp({ path: '/solver/cone', storage });
    fillInputs(texts);
    resumeReads();
    await advanceTimers(WRITE_DELAY_MS);
    expect(getInput('Radius r')).toHaveDisplayValue(expected);
  });

  it('keeps an angle typed in degrees when a slow read brings the radian setting', async () => {
    const storage = createMemoryStorage({ settings: { angleUnit: 'rad' } });
    const resumeReads = storage.pauseReads();
    await renderApp({ path: '/solver/trigonometry', storage });
    fillInputs({ 'Angle alpha, in degrees': '30' });
    resumeReads();
    await advanceTimers(WRITE_DELAY_MS);
    expect(getInput('Angle alpha, in radians')).toHaveDisplayValue('π/6');
  });
});
