import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { useToast } from '@/hooks/useToast';
import { listAnnouncements } from '@test/support/device';
import { renderWithProviders } from '@test/support/renderWithProviders';
import { advanceTimers } from '@test/support/timers';

function ToastButton({ toast }) {
  const { showToast } = useToast();
  return <ActionButton label="Show" onPress={() => showToast(toast)} />;
}

async function renderToast(toast) {
  const { user } = await renderWithProviders(<ToastButton toast={toast} />);
  const showToast = () => user.press(screen.getByRole('button', { name: 'Show' }));
  await showToast();
  return { user, showToast };
}

test('a toast is removed after its timeout', async () => {
  await renderToast({ text: 'Deleted' });
  expect(screen.getByText('Deleted')).toBeOnTheScreen();

  await advanceTimers(5000);

  expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
});

test('showing a toast again restarts its timeout', async () => {
  const { showToast } = await renderToast({ text: 'Deleted' });
  await advanceTimers(3000);

  await showToast();
  await advanceTimers(3000);

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});

test('pressing the action runs it and removes the toast', async () => {
  const onPress = jest.fn();
  const { user } = await renderToast({ text: 'Deleted', action: { label: 'Undo', onPress } });

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
});

test('a toast is announced explicitly only on iOS, which has no live regions', async () => {
  await renderToast({ text: 'Deleted' });

  expect(listAnnouncements()).toEqual(Platform.select({ ios: ['Deleted'], android: [] }));
});
