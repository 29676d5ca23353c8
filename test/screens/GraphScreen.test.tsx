import { fireEvent, screen } from '@testing-library/react-native';
import { getRequestPath } from '@test/support/paths';
import { advanceTimers, renderApp } from '@test/support/renderApp';

const PATH = getRequestPath('graph', {
  solverId: 'linear-inequality',
  mode: 'text',
  inputs: { text: '2x>6' },
});

test('the graph is described in words', async () => {
  await renderApp({ path: PATH });
  await layoutGraphFrame();
  expect(
    screen.getByRole('img', { name: /^Number line\. Found: .*open interval from 3 to infinity/ })
  ).toBeTruthy();
});

test('Zoom out is disabled at the smallest zoom', async () => {
  await renderApp({ path: PATH });
  await layoutGraphFrame();
  for (let count = 0; count < 6; count += 1) {
    fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  }
  await advanceTimers(0);
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
});

async function layoutGraphFrame() {
  const layout = { width: 344, height: 600 };
  fireEvent(await screen.findByTestId('graph-frame'), 'layout', { nativeEvent: { layout } });
}
