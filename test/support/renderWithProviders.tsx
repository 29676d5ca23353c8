import { render, userEvent } from '@testing-library/react-native';
import { RootProviders } from '@/components/providers/RootProviders';
import { createMemoryStorage } from './memoryStorage';
import { advanceTimers } from './timers';

/** Renders one component inside the app's providers, without the navigator and its screens. */
export async function renderWithProviders(element) {
  render(<RootProviders storage={createMemoryStorage()}>{element}</RootProviders>);
  await advanceTimers(0);
  return { user: userEvent.setup() };
}
