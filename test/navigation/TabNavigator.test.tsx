import { screen } from '@testing-library/react-native';
import { renderApp } from '@test/support/renderApp';

test.each(['Units', 'Saved', 'Settings'])('pressing the %s tab opens its screen', async (name) => {
  const { openTab } = await renderApp();

  await openTab(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('only the open tab is selected', async () => {
  await renderApp({ path: '/settings' });

  expect(screen.getByLabelText('Settings')).toBeSelected();
  expect(screen.getByLabelText('Topics')).not.toBeSelected();
});
