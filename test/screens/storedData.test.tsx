import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import storedFormat1 from '@test/fixtures/storedFormat1.json';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { getRequestPath } from '@test/support/paths';
import { createRecords, createRequest, createSavedRecord } from '@test/support/records';
import { advanceTimers, renderApp } from '@test/support/renderApp';

const SOLUTION_PATH = getRequestPath('solution', createRequest(100));

function flushWrites() {
  return advanceTimers(500);
}

/** Saves the open solution through its dialog. The write is still queued on return. */
function saveSolution(title) {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.changeText(screen.getByLabelText('Title (optional)'), title);
  fireEvent(screen.getByLabelText('Title (optional)'), 'submitEditing');
}

async function renderSolution(storage) {
  const { user, openTab } = await renderApp({ path: SOLUTION_PATH, storage });
  return async function openSavedTab() {
    // A linked Solution has its input screen under it.
    await user.press(screen.getByRole('button', { name: 'Back' }));
    await user.press(screen.getByRole('button', { name: 'Back' }));
    await openTab(/Saved/);
    await flushWrites();
  };
}

function readTitles(storage) {
  return storage.readJson('records').map(({ title }) => title);
}

describe('a failed write', () => {
  async function saveToFailingStorage() {
    const storage = createMemoryStorage();
    const openSavedTab = await renderSolution(storage);
    storage.failsOnWrite = true;
    saveSolution('HW 3');
    await flushWrites();
    return openSavedTab;
  }

  test('shows "Could not save" and keeps the solution on screen', async () => {
    await saveToFailingStorage();
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Steps')).toBeOnTheScreen();
  });

  test('offers Save again with the typed title', async () => {
    await saveToFailingStorage();
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(screen.getByLabelText('Title (optional)')).toHaveDisplayValue('HW 3');
  });

  test('lists no saved solution', async () => {
    const openSavedTab = await saveToFailingStorage();
    await openSavedTab();
    expect(screen.getByText(/^No saved solutions yet/)).toBeOnTheScreen();
  });
});

test('the button says "Saved" only once a slow write has completed', async () => {
  const storage = createMemoryStorage();
  await renderSolution(storage);
  const resumeWrites = storage.pauseWrites();
  saveSolution('HW 3');
  await flushWrites();
  expect(screen.queryByRole('button', { name: /^Saved\./ })).toBeNull();
  resumeWrites();
  await flushWrites();
  expect(screen.getByRole('button', { name: /^Saved\./ })).toBeOnTheScreen();
});

test('a save past the size limit is refused with the limit', async () => {
  const records = [createSavedRecord(1, { padding: 'x'.repeat(1_500_000) })];
  await renderSolution(createMemoryStorage({ records }));
  saveSolution('HW 3');
  await flushWrites();
  expect(screen.getByText(/^Could not save\..* 1\.5 MB/)).toBeOnTheScreen();
});

describe('a slow read', () => {
  test('shows the default settings and then the stored ones', async () => {
    const storage = createMemoryStorage({ settings: { decimals: 7 } });
    const resumeReads = storage.pauseReads();
    await renderApp({ path: '/settings', storage });
    expect(screen.getByText('4 places')).toBeOnTheScreen();
    resumeReads();
    expect(await screen.findByText('7 places')).toBeOnTheScreen();
  });

  test('shows Saved as loading and then its records', async () => {
    const storage = createMemoryStorage({ records: createRecords(1) });
    const resumeReads = storage.pauseReads();
    await renderApp({ path: '/saved', storage });
    expect(screen.getByLabelText('Loading your solutions')).toBeOnTheScreen();
    resumeReads();
    expect(await screen.findByText('Problem 1')).toBeOnTheScreen();
  });

  test('keeps both the stored records and a save made meanwhile', async () => {
    const storage = createMemoryStorage({ records: createRecords(1) });
    const resumeReads = storage.pauseReads();
    await renderSolution(storage);
    saveSolution('HW 3');
    await flushWrites();
    resumeReads();
    await flushWrites();
    expect(readTitles(storage)).toEqual(['HW 3', 'Problem 1']);
  });

  test('keeps both the stored inputs and text typed meanwhile', async () => {
    const lastInputs = { ...storedFormat1.lastInputs, 'quadratic-equation': createRequest(1) };
    const storage = createMemoryStorage({ lastInputs });
    const resumeReads = storage.pauseReads();
    await renderApp({ path: '/solver/cone', storage });
    fireEvent.changeText(screen.getByLabelText(/^Radius r/), '7');
    await flushWrites();
    resumeReads();
    await flushWrites();
    expect(screen.getByLabelText(/^Radius r/)).toHaveDisplayValue('7');
    expect(storage.readJson('lastInputs')['quadratic-equation']).toEqual(createRequest(1));
    expect(String(storage.readJson('lastInputs').cone.inputs.r)).toBe('7');
  });
});

describe('a failed read', () => {
  function createUnreadableStorage() {
    const storage = createMemoryStorage({ records: createRecords(1) });
    storage.failsOnRead = true;
    return storage;
  }

  test('followed by a save destroys nothing', async () => {
    const storage = createUnreadableStorage();
    await renderSolution(storage);
    saveSolution('HW 3');
    await flushWrites();
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(readTitles(storage)).toEqual(['Problem 1']);
  });

  test('at start-up only does not prevent a later save', async () => {
    const storage = createUnreadableStorage();
    await renderSolution(storage);
    storage.failsOnRead = false;
    saveSolution('HW 3');
    await flushWrites();
    expect(readTitles(storage)).toEqual(['HW 3', 'Problem 1']);
  });

  test('can be retried from Saved', async () => {
    const storage = createUnreadableStorage();
    const { user } = await renderApp({ path: '/saved', storage });
    storage.failsOnRead = false;
    await user.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('Problem 1')).toBeOnTheScreen();
  });
});

test('one damaged record among 50 costs only that record', async () => {
  const records = createRecords(50);
  records[25] = createSavedRecord(25, { inputs: null });
  await renderApp({ path: '/saved', storage: createMemoryStorage({ records }) });
  // The list is virtualized, so only its data holds every row.
  expect(screen.UNSAFE_getByType(FlatList).props.data).toEqual(records.toSpliced(25, 1));
});

test('damaged settings fall back field by field', async () => {
  const settings = { decimals: 99, angleUnit: 'rad', theme: 7 };
  await renderApp({ path: '/settings', storage: createMemoryStorage({ settings }) });
  expect(screen.getByText('4 places')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Radians' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

test.each([{ solverId: 'torus' }, { mode: 'roots' }, { method: 'vieta' }])(
  'a record with the unknown %j is hidden and survives a write',
  async (overrides) => {
    const unknownRecord = createSavedRecord(1, overrides);
    const storage = createMemoryStorage({ records: [unknownRecord] });
    const openSavedTab = await renderSolution(storage);
    saveSolution('HW 3');
    await openSavedTab();
    expect(screen.getAllByRole('button', { name: /^Actions/ })).toHaveLength(1);
    expect(storage.readJson('records')).toMatchObject([{ title: 'HW 3' }, unknownRecord]);
  }
);

test('Delete all data leaves nothing, even with writes in progress and queued', async () => {
  const storage = createMemoryStorage({ ...storedFormat1, 'records.damaged.1': 'text' });
  await renderApp({ path: '/settings', storage });
  const resumeWrites = storage.pauseWrites();
  fireEvent.press(screen.getByRole('radio', { name: 'Light' }));
  await flushWrites();
  fireEvent.press(screen.getByRole('button', { name: 'More decimal places' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete all data' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete all' }));
  resumeWrites();
  await flushWrites();
  expect([...storage.values.keys()]).toEqual([]);
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

test('a title with markup and placeholders is shown as typed', async () => {
  const title = "<b>{{x}}</b> $t(a) & 'q'";
  const openSavedTab = await renderSolution(createMemoryStorage());
  saveSolution(title);
  await openSavedTab();
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Actions: ${title}` })).toBeOnTheScreen();
});
