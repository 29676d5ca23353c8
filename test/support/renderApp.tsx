import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import App from '../../App';
import { createMemoryStorage } from './memoryStorage';
import { advanceTimers } from './timers';

export { advanceTimers };

// React Navigation gives tabs the role `button` on iOS.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Renders the whole app on `storage`, opened at the deep link `path`, and awaits the screen. */
export async function renderApp({ path = '/', storage = createMemoryStorage() } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`chalkstep:/${path}`);
  render(<App storage={storage} />);
  await screen.findAllByRole('heading');
  await advanceTimers(0);
  const user = userEvent.setup();
  const openTab = (name) => user.press(screen.getByRole(TAB_ROLE, { name }));
  return { storage, user, openTab };
}
