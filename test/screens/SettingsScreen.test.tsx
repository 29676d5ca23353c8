import { screen } from '@testing-library/react-native';
import { PALETTES } from '@/theme';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { advanceTimers, renderApp } from '@test/support/renderApp';

async function renderSettings(settings = {}) {
  const app = await renderApp({ path: '/settings', storage: createMemoryStorage({ settings }) });
  async function pressControl(role, name) {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTimers(1000);
  }
  return { storage: app.storage, pressControl };
}

test.each([
  ['button', 'More decimal places', { decimals: 5 }],
  ['button', 'Fewer decimal places', { decimals: 3 }],
  ['radio', 'Radians', { angleUnit: 'rad' }],
  ['radio', '3.14', { pi: '3.14' }],
  ['radio', '22/7', { pi: '22/7' }],
  ['radio', 'Dark', { theme: 'dark' }],
])('the %s "%s" stores %j', async (role, name, expectedSettings) => {
  const { storage, pressControl } = await renderSettings();

  await pressControl(role, name);

  expect(storage.readJson('settings')).toMatchObject(expectedSettings);
});

test('the sample follows the decimal places', async () => {
  const { pressControl } = await renderSettings({ decimals: 3 });

  await pressControl('button', 'Fewer decimal places');

  expect(screen.getByRole('img', { name: /approximately 1\.41$/ })).toBeOnTheScreen();
});

test.each([
  [0, 'Fewer decimal places'],
  [10, 'More decimal places'],
])('at %i places, "%s" is disabled', async (decimals, name) => {
  await renderSettings({ decimals });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the theme applies at once', async () => {
  const { pressControl } = await renderSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: PALETTES.dark.text,
  });
});

test('the language chosen in the dialog is stored', async () => {
  const { storage, pressControl } = await renderSettings();

  await pressControl('button', 'Language');
  await pressControl('radio', 'English');

  expect(storage.readJson('settings').language).toBe('en');
});

test("a font's license can be read in full", async () => {
  const { pressControl } = await renderSettings();

  await pressControl('button', 'Font and icon licenses');
  await pressControl('button', 'Lexend');

  expect(screen.getByText(/The Lexend Project Authors.*DISCLAIMER/)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  async function openConfirmation() {
    const app = await renderSettings({ angleUnit: 'rad' });
    await app.pressControl('button', 'Delete all data');
    return app;
  }

  test('Cancel keeps the data', async () => {
    const { storage, pressControl } = await openConfirmation();

    await pressControl('button', 'Cancel');

    expect(storage.readJson('settings')).toEqual({ angleUnit: 'rad' });
  });

  test('confirming empties the storage and restores the defaults', async () => {
    const { storage, pressControl } = await openConfirmation();

    await pressControl('button', 'Delete all');

    expect(storage.values.size).toBe(0);
    expect(screen.getByRole('radio', { name: 'Degrees' })).toBeChecked();
    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });

  test('a storage failure is reported instead of success', async () => {
    const { storage, pressControl } = await openConfirmation();
    storage.failsOnWrite = true;

    await pressControl('button', 'Delete all');

    expect(screen.getByText(/Could not delete/)).toBeOnTheScreen();
    expect(screen.queryByText('All data deleted')).not.toBeOnTheScreen();
  });
});
