import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, renderApp } from '@test/support/renderApp';

async function renderSearch(query) {
  const app = await renderApp();
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTimers(0);
  return app;
}

test('ten sections are listed with their solver counts', async () => {
  await renderApp();

  expect(screen.getAllByRole('button', { name: /\d+ solvers?/ })).toHaveLength(10);
});

test('there is no Favorites heading without favorites', async () => {
  await renderApp();

  expect(screen.queryByRole('heading', { name: 'Favorites' })).not.toBeOnTheScreen();
});

test('a query replaces the sections with the matching solvers', async () => {
  await renderSearch('frustum');

  expect(screen.getByRole('button', { name: 'Truncated cone' })).toBeOnTheScreen();
  expect(screen.queryByText('51 solvers')).not.toBeOnTheScreen();
});

test('pressing a result opens its solver', async () => {
  const { user } = await renderSearch('hcf');

  await user.press(screen.getByRole('button', { name: 'GCD and LCM' }));

  expect(screen.getByRole('heading', { name: 'GCD and LCM' })).toBeOnTheScreen();
});

test('a query without matches shows the empty state', async () => {
  await renderSearch('banana');

  expect(screen.getByText('No solver found')).toBeOnTheScreen();
});

test.each(['Clear search', 'Browse all topics'])('"%s" restores the sections', async (name) => {
  const { user } = await renderSearch('banana');

  await user.press(screen.getByRole('button', { name }));

  expect(screen.getByText('51 solvers')).toBeOnTheScreen();
});

test.each([
  ['2x + 3 = 7', 'Linear equation'],
  ['2x + 3 < 7', 'Linear inequality'],
  ['x² − 2x = 1', 'Quadratic equation'],
  ['x + y = 3; x − y = 1', 'Linear system'],
])('"%s" is offered to the solver %s', async (query, solverName) => {
  await renderSearch(query);

  expect(screen.getByRole('heading', { name: solverName })).toBeOnTheScreen();
});

test.each(['2x +', 'x^3 = 8'])(
  '"%s" shows what can be solved instead of an offer',
  async (query) => {
    await renderSearch(query);

    expect(screen.getByText(/Type a whole linear or quadratic equation/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Solve step by step' })).not.toBeOnTheScreen();
  }
);

test('solving a typed equation adds it to the history', async () => {
  const { user, storage } = await renderSearch('2x+3=7');

  await user.press(screen.getByRole('button', { name: 'Solve step by step' }));
  await advanceTimers(1000);

  expect(storage.readJson('records')).toMatchObject([
    { solverId: 'linear-equation', inputs: { text: '2x+3=7' }, saved: false },
  ]);
});

test('an unreadable equation is explained only once it is submitted', async () => {
  await renderSearch('2(x + 3 = 7');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();

  fireEvent(screen.getByRole('searchbox'), 'submitEditing');

  expect(screen.getByRole('alert')).toHaveTextContent(/is not closed/);
});

test('choosing the meaning of an ambiguous number rewrites the query', async () => {
  const { user } = await renderSearch('2x = 3,000');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');

  await user.press(screen.getByRole('button', { name: '3000' }));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('2x = 3000');
});

test('a complete equation that no solver takes is refused by name', async () => {
  await renderSearch('x^3=8');

  expect(screen.getByText(/This is of degree 3/)).toBeOnTheScreen();
});

test('a question about units opens the converter on those units', async () => {
  const { user } = await renderSearch('100 celsius to kelvin');

  await user.press(screen.getByRole('button', { name: /Convert units/ }));

  expect(screen.getByRole('button', { name: 'Copy result: 373.15' })).toBeOnTheScreen();
});
