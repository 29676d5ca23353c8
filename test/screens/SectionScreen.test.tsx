import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { renderApp } from '@test/support/renderApp';

const SECTION_PATH = '/section/equations';

function getStar() {
  return screen.getByRole('checkbox', { name: 'Favorite: Linear equation' });
}

test('the solvers are listed under their group headings', async () => {
  await renderApp({ path: SECTION_PATH });

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Equations & Inequalities',
    'First degree',
    'Second degree',
    'With a parameter',
  ]);
});

test('a starred solver appears on Topics', async () => {
  const { user } = await renderApp({ path: SECTION_PATH });

  await user.press(getStar());
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('heading', { name: 'Favorites' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Linear equation' })).toBeOnTheScreen();
});

test('pressing the star of a stored favorite unchecks it', async () => {
  const favorites = [{ solverId: 'linear-equation', addedAt: '2027-01-05T10:00:00.000Z' }];
  const { user } = await renderApp({
    path: SECTION_PATH,
    storage: createMemoryStorage({ favorites }),
  });
  expect(getStar()).toBeChecked();

  await user.press(getStar());

  expect(getStar()).not.toBeChecked();
});
