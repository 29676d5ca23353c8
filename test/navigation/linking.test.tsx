import { getPathFromState } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LINKING } from '@/navigation/linking';
import { getRequestPath } from '@test/support/paths';
import { advanceTimers, renderApp } from '@test/support/renderApp';

function getTopRoute(path) {
  const { name, params } = LINKING.getStateFromPath(path, LINKING.config).routes.at(-1);
  return { name, params };
}

const CONE = { solverId: 'cone', mode: 'r+h', method: null, inputs: { r: 3, h: '√2/3' } };

test.each([
  ['Section', { sectionId: 'vectors' }],
  ['SolverInput', { solverId: 'cone' }],
  ['SolverInput', CONE],
  ['Solution', CONE],
  ['WalkThrough', { ...CONE, method: 'factoring' }],
  ['WalkThrough', { ...CONE, stageIndex: 4 }],
  ['CheckAnswer', { ...CONE, inputs: { text: 'x+1=50% & y#?' } }],
  ['Graph', { ...CONE, inputs: { A: [1, '-1/2'] } }],
])('%s with %j survives the round trip through a URL', (name, params) => {
  const path = getPathFromState({ routes: [{ name, params }] }, LINKING.config);

  expect(getTopRoute(path)).toEqual({ name, params });
});

test('a missing method is read as null', () => {
  expect(getTopRoute('/solution/cone?mode=any&inputs={}').params.method).toBeNull();
});

test.each([
  '/solution/cone',
  '/solution/cone?mode=any&inputs={"r":',
  '/solution/cone?mode=any&inputs=[1]',
  '/graph/cone?mode=any&inputs={"r":{"a":1}}',
  '/solver/cone?mode=any&inputs=null',
])("the damaged link %s opens the solver's input screen", (path) => {
  expect(getTopRoute(path)).toEqual({ name: 'SolverInput', params: { solverId: 'cone' } });
});

test.each(['/unknown', '/section/unknown', '/solution/unknown', '/solver/%E0%A4%A'])(
  'the unknown link %s opens Topics',
  async (path) => {
    await renderApp({ path });

    expect(screen.getByRole('heading', { name: 'Topics' })).toBeOnTheScreen();
  }
);

test('Back on a linked screen opens Topics', async () => {
  const { user } = await renderApp({ path: '/section/algebra' });

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('heading', { name: 'Topics' })).toBeOnTheScreen();
});

test('a link to another problem starts its walk-through at the first hint', async () => {
  const { user } = await renderApp({ path: getRequestPath('walk-through', CONE) });
  await user.press(screen.getByRole('button', { name: 'Show working' }));
  const otherPath = getRequestPath('walk-through', { ...CONE, inputs: { r: 5, h: 12 } });
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

  await act(async () => handleUrl({ url: `chalkstep:/${otherPath}` }));

  expect(screen.getByRole('button', { name: 'Show working' })).toBeOnTheScreen();
});

test.each([
  ['solution', ['Tabs', 'SolverInput', 'Solution']],
  ['walk-through', ['Tabs', 'SolverInput', 'WalkThrough']],
  ['graph', ['Tabs', 'SolverInput', 'Solution', 'Graph']],
])('a link to a %s opens the stack %j', (route, expectedNames) => {
  const { routes } = LINKING.getStateFromPath(getRequestPath(route, CONE), LINKING.config);

  expect(routes.map(({ name }) => name)).toEqual(expectedNames);
});

test.each(['-1', '1.5', 'abc'])('the stageIndex %s is ignored', (stageIndex) => {
  const path = `${getRequestPath('walk-through', CONE)}&stageIndex=${stageIndex}`;

  expect(getTopRoute(path)).toEqual({ name: 'WalkThrough', params: CONE });
});

test('a damaged link to Units opens its defaults', async () => {
  await renderApp({ path: '/units?category=unknown&from=celsius&amount=2&amount=3' });

  expect(screen.getByRole('button', { name: 'Copy result: 100' })).toBeOnTheScreen();
});

test("a linked Solution does not overwrite its solver's last inputs", async () => {
  const { storage } = await renderApp({ path: getRequestPath('solution', CONE) });

  await advanceTimers(1000);

  expect(storage.readJson('lastInputs')).toBeNull();
});
