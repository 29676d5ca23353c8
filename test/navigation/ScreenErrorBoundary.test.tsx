import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ScreenErrorBoundary } from '@/navigation/ScreenErrorBoundary';
import { renderWithProviders } from '@test/support/renderWithProviders';

const Stack = createNativeStackNavigator();

async function renderFailingScreen() {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  const { user } = await renderWithProviders(
    <NavigationContainer initialState={{ routes: [{ name: 'Previous' }, { name: 'Failing' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Previous">{() => <Text>Previous screen</Text>}</Stack.Screen>
        <Stack.Screen name="Failing">
          {() => (
            <ScreenErrorBoundary variant="stack">
              <Content />
            </ScreenErrorBoundary>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  consoleError.mockRestore();
  return { user, Content };
}

test('a render error shows a message', async () => {
  await renderFailingScreen();

  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
});

test('Back returns to the previous screen', async () => {
  const { user } = await renderFailingScreen();

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

test('Try again renders the screen again', async () => {
  const { user, Content } = await renderFailingScreen();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
