import { screen } from '@testing-library/react-native';
import { getSolver } from '@/services/solver/catalog/registry';
import { listAnnouncements } from '@test/support/device';
import { getRequestPath } from '@test/support/paths';
import { renderApp } from '@test/support/renderApp';

const GCD = { solverId: 'gcd-lcm', mode: 'numbers', inputs: { numbers: [48, 180] } };

async function openWalkThrough(request = GCD) {
  const { user } = await renderApp({ path: getRequestPath('walk-through', request) });
  const pressButton = (name) => user.press(screen.getByRole('button', { name }));
  async function revealAllSteps() {
    const name = /Show working|Next step/;
    while (screen.queryByRole('button', { name })) await pressButton(name);
  }
  return { pressButton, revealAllSteps };
}

const queryFirstWorking = () => screen.queryByRole('img', { name: /^48 equals 2/ });

test('starts with the first explanation and without its working', async () => {
  await openWalkThrough();
  expect(screen.getByText('Write 48 as a product of primes.')).toBeOnTheScreen();
  expect(queryFirstWorking()).toBeNull();
});

test('shows the working on the next tap, and not yet the next step', async () => {
  const { pressButton } = await openWalkThrough();
  await pressButton('Show working');
  expect(queryFirstWorking()).toBeOnTheScreen();
  expect(screen.queryByText(/Write 180/)).toBeNull();
});

test('counts the steps', async () => {
  const { pressButton } = await openWalkThrough();
  await pressButton('Show working');
  await pressButton('Next step');
  expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
});

test('a step without working takes one tap', async () => {
  await openWalkThrough({ ...GCD, inputs: { numbers: [7, 180] } });
  expect(screen.getByRole('button', { name: 'Next step' })).toBeOnTheScreen();
});

test('Previous hides what the last tap revealed', async () => {
  const { pressButton } = await openWalkThrough();
  await pressButton('Show working');
  await pressButton('Previous');
  expect(queryFirstWorking()).toBeNull();
});

test('Previous is disabled at the start', async () => {
  await openWalkThrough();
  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
});

test('hides the answers through the last step', async () => {
  const { revealAllSteps } = await openWalkThrough();
  await revealAllSteps();
  expect(screen.queryByLabelText('Answers')).toBeNull();
});

test('shows the answers after the last step', async () => {
  const { pressButton, revealAllSteps } = await openWalkThrough();
  await revealAllSteps();
  await pressButton('Show answers');
  expect(screen.getByRole('img', { name: '720' })).toBeOnTheScreen();
});

test('announces the explanation of the current step once', async () => {
  await openWalkThrough();
  expect(listAnnouncements()).toEqual(['Write 48 as a product of primes.']);
});

test("withholds a system's graph, whose lines cross at the answer", async () => {
  const inputs = { first: 'x+y=3', second: 'x-y=1' };
  await openWalkThrough({ solverId: 'linear-system', mode: 'text', inputs });
  expect(screen.queryByRole('img', { name: /^Coordinate plane/ })).toBeNull();
});

test('shows the given points of a line that is to be found', async () => {
  const { id, example } = getSolver('line-through-points').modes[0];
  await openWalkThrough({ solverId: 'line-through-points', mode: id, inputs: example });
  expect(screen.getByRole('img', { name: /^Coordinate plane/ })).toBeOnTheScreen();
});
