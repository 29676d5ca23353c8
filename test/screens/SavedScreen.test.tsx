import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import storedFormat1 from '@test/fixtures/storedFormat1.json';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { createHistoryRecord, createRecords, createSavedRecord } from '@test/support/records';
import { advanceTimers, renderApp } from '@test/support/renderApp';

async function renderSaved(records) {
  const storage = createMemoryStorage({ records });
  const { user } = await renderApp({ path: '/saved', storage });

  async function pressControl(name, role = 'button') {
    await user.press(screen.getByRole(role, { name }));
    await advanceTimers(500);
  }
  return { storage, pressControl };
}

function enterTitle(title) {
  fireEvent.changeText(screen.getByLabelText('Title (optional)'), title);
}

test.each([
  [new Date(2027, 0, 8, 0, 5), 'Today'],
  [new Date(2027, 0, 7, 23, 55), 'Yesterday'],
  [new Date(2027, 0, 5), 'Jan 5'],
  [new Date(2026, 11, 31), 'Dec 31, 2026'],
])('on January 8, 2027, a record of %s is dated "%s"', async (date, expectedText) => {
  jest.setSystemTime(new Date(2027, 0, 8, 9));
  await renderSaved([createSavedRecord(1, { createdAt: date.toISOString() })]);
  expect(screen.getByText(`Quadratic equation · ${expectedText}`)).toBeOnTheScreen();
});

test.each(['HW 3', 'Test prep, no. 12', 'Segment length'])(
  'the format 1 record "%s" opens its solution without adding a record',
  async (name) => {
    const { storage, pressControl } = await renderSaved(storedFormat1.records);
    await pressControl(name);
    expect(screen.getByLabelText('Steps')).toBeOnTheScreen();
    expect(storage.readJson('records')).toEqual(storedFormat1.records);
  }
);

test.each([
  ['EXÁMEN', ['Examen']],
  ['quadratic ladder', ['Ladder']],
  ['-17', ['Examen']],
  ['cone', []],
])('the search "%s" lists %j', async (query, expectedTitles) => {
  await renderSaved([
    createSavedRecord(17, { title: 'Examen' }),
    createSavedRecord(2, { title: 'Ladder' }),
  ]);
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  const titles = screen.queryAllByText(/^(Examen|Ladder)$/).map(({ props }) => props.children);
  expect(titles).toEqual(expectedTitles);
});

test('Undo restores a deleted record unchanged', async () => {
  const { storage, pressControl } = await renderSaved(createRecords(2));
  await pressControl('Actions: Problem 2');
  await pressControl('Delete');
  expect(storage.readJson('records')).toEqual(createRecords(1));
  await pressControl('Undo');
  expect(storage.readJson('records')).toEqual(createRecords(2));
});

test('a title of 61 characters is refused with its limit', async () => {
  const { pressControl } = await renderSaved(createRecords(1));
  await pressControl('Actions: Problem 1');
  await pressControl('Rename');
  enterTitle('x'.repeat(61));
  expect(screen.getByRole('alert')).toHaveTextContent(/The limit is 60 characters/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a title whose write failed is offered again', async () => {
  const { storage, pressControl } = await renderSaved(createRecords(1));
  storage.failsOnWrite = true;
  await pressControl('Actions: Problem 1');
  await pressControl('Rename');
  enterTitle('Exam');
  await pressControl('Save');
  await pressControl('Actions: Problem 1');
  await pressControl('Rename');
  expect(screen.getByLabelText('Title (optional)')).toHaveDisplayValue('Exam');
});

test('a history record can be saved from its menu', async () => {
  const { storage, pressControl } = await renderSaved([createHistoryRecord(1)]);
  await pressControl('History', 'radio');
  await pressControl('Actions: Quadratic equation');
  await pressControl('Save');
  enterTitle('  Exam ');
  await pressControl('Save');
  expect(storage.readJson('records')).toMatchObject([{ saved: true, title: 'Exam' }]);
});

test.each([
  ['Clear', [createSavedRecord(1)]],
  ['Cancel', [createHistoryRecord(2), createSavedRecord(1)]],
])('Clear history asks first, and "%s" is obeyed', async (answer, expectedRecords) => {
  const { storage, pressControl } = await renderSaved([
    createHistoryRecord(2),
    createSavedRecord(1),
  ]);
  await pressControl('History', 'radio');
  await pressControl('Clear history');
  await pressControl(answer);
  expect(storage.readJson('records')).toEqual(expectedRecords);
});

test('Delete dismisses the keyboard, which would cover Undo', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { pressControl } = await renderSaved(createRecords(1));
  await pressControl('Actions: Problem 1');
  await pressControl('Delete');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('opening a record dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { pressControl } = await renderSaved(createRecords(1));
  await pressControl('Problem 1');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
