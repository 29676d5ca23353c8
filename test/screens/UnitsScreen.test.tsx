import { fireEvent, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { listAnnouncements } from '@test/support/device';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { renderApp } from '@test/support/renderApp';

async function renderUnits(category, storage = createMemoryStorage()) {
  const { user } = await renderApp({ path: '/units', storage });
  await user.press(screen.getByRole('radio', { name: category }));
  return user;
}

function enterAmount(text) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

test('the first key press replaces the sample amount', async () => {
  const user = await renderUnits('Length');
  fireEvent(screen.getByLabelText('Amount'), 'focus');
  await user.press(within(screen.getByLabelText('Keypad')).getByRole('button', { name: '7' }));
  expect(getButton('Copy result: 700')).toBeOnTheScreen();
});

test('a press on the result copies it with its unit', async () => {
  const user = await renderUnits('Temperature');
  enterAmount('100');
  await user.press(getButton('Copy result: 212'));
  expect(setStringAsync).toHaveBeenCalledWith('212 °F');
});

test('swap converts the typed amount in the other direction', async () => {
  const user = await renderUnits('Time');
  enterAmount('1/3');
  await user.press(getButton('Swap units'));
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1/3');
  expect(getButton('Convert from: min, Minutes')).toBeOnTheScreen();
  expect(getButton('Convert to: h, Hours')).toBeOnTheScreen();
});

test('an amount that is not a plain number is shown as it was read', async () => {
  await renderUnits('Length');
  enterAmount('√16');
  expect(screen.getByRole('img', { name: /root of 16.* equals 400/ })).toBeOnTheScreen();
});

test('a press on a table row converts to that unit', async () => {
  const user = await renderUnits('Time');
  await user.press(screen.getByRole('radio', { name: 'Seconds' }));
  expect(getButton('Copy result: 3600')).toBeOnTheScreen();
});

test('the picker selects a unit that was searched for', async () => {
  const user = await renderUnits('Mass');
  await user.press(getButton(/^Convert from/));
  fireEvent.changeText(screen.getByRole('searchbox'), 'carat');
  await user.press(screen.getByRole('radio', { name: 'ct' }));
  expect(getButton('Copy result: 0.2')).toBeOnTheScreen();
});

test('the result follows the decimal places setting', async () => {
  await renderUnits('Pressure', createMemoryStorage({ settings: { decimals: 1 } }));
  expect(getButton('Copy result: about 1013.3')).toBeOnTheScreen();
});

test('an ambiguous number is converted once its meaning is chosen', async () => {
  const user = await renderUnits('Power');
  enterAmount('3,000');
  await user.press(getButton('3000'));
  expect(getButton('Copy result: 3000000')).toBeOnTheScreen();
});

test('incomplete text is reported only after Done', async () => {
  const user = await renderUnits('Temperature');
  fireEvent(screen.getByLabelText('Amount'), 'focus');
  enterAmount('1/');
  expect(screen.queryByRole('alert')).toBeNull();
  await user.press(getButton('Done'));
  expect(screen.getByRole('alert')).toHaveTextContent(/missing after/);
});

test('an erased amount shows a hint and no result', async () => {
  await renderUnits('Temperature');
  enterAmount('');
  expect(screen.getByText('Type an amount to see it in every unit.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Copy result/ })).toBeNull();
});

test('the result is announced during typing', async () => {
  await renderUnits('Length');
  fireEvent(screen.getByLabelText('Amount'), 'focus');
  enterAmount('7');
  expect(listAnnouncements().at(-1)).toBe('700');
});

test('a unit search without a match is announced', async () => {
  const user = await renderUnits('Length');
  await user.press(getButton(/^Convert from/));
  fireEvent.changeText(screen.getByRole('searchbox'), 'zzz');
  expect(listAnnouncements()).toEqual(['No unit here matches. Try its name or its symbol.']);
});
