import { screen } from '@testing-library/react-native';
import { listAnnouncements } from '@test/support/device';
import { getRequestPath } from '@test/support/paths';
import { renderApp } from '@test/support/renderApp';

function openInputs(solverId, mode, inputs) {
  return renderApp({ path: getRequestPath('solver', { solverId, mode, inputs }) });
}

test.each([
  ['cone', 'r+h', { r: 3 }, /^Height h: Enter a value/],
  ['vector-length', '3d', { u: [1, 2, ''] }, /, z: Enter a value/],
  ['gcd-lcm', 'numbers', { numbers: [4, '2+'] }, /^Number 2: /],
])('an issue in %s %s %j names its cell', async (solverId, mode, inputs, expectedPattern) => {
  await openInputs(solverId, mode, inputs);

  expect(listAnnouncements()).toEqual([expect.stringMatching(expectedPattern)]);
});

test('an issue of every cell in a row is shown once, without a name', async () => {
  await openInputs('cone', 'r+h', {});

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value.');
});
