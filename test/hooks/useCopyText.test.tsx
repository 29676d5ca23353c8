import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { ActionButton } from '@/components/shared/ActionButton';
import { useCopyText } from '@/hooks/useCopyText';
import { renderWithProviders } from '@test/support/renderWithProviders';

function CopyButton() {
  const copyText = useCopyText();
  return <ActionButton label="Copy" onPress={() => copyText('x = 2')} />;
}

async function pressCopyButton() {
  const { user } = await renderWithProviders(<CopyButton />);
  await user.press(screen.getByRole('button'));
}

test('a successful clipboard write is confirmed', async () => {
  await pressCopyButton();

  expect(setStringAsync).toHaveBeenCalledWith('x = 2');
  expect(await screen.findByText('Copied')).toBeOnTheScreen();
});

test('a failed clipboard write is reported', async () => {
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('Clipboard is unavailable'));

  await pressCopyButton();

  expect(await screen.findByText('Could not copy')).toBeOnTheScreen();
});
