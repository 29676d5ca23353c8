import { fireEvent, screen } from '@testing-library/react-native';
import { ThemedDialog } from '@/components/shared/ThemedDialog';
import { renderWithProviders } from '@test/support/renderWithProviders';

const onConfirm = jest.fn();
const onDismiss = jest.fn();
const DIALOG = (
  <ThemedDialog
    title="Rename"
    actions={[{ label: 'OK', onPress: onConfirm }]}
    onDismiss={onDismiss}
  />
);

test('pressing an action calls only its handler', async () => {
  const { user } = await renderWithProviders(DIALOG);

  await user.press(screen.getByRole('button', { name: 'OK' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onDismiss).not.toHaveBeenCalled();
});

test('pressing the backdrop dismisses the dialog', async () => {
  const { user } = await renderWithProviders(DIALOG);

  await user.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test.each([
  ["Android's back button", 'requestClose'],
  ["VoiceOver's escape gesture", 'accessibilityEscape'],
])('%s dismisses the dialog', async (_description, eventName) => {
  await renderWithProviders(DIALOG);

  fireEvent(screen.getByText('Rename'), eventName);

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
