import { screen, within } from '@testing-library/react-native';
import { Modal, ScrollView } from 'react-native';
import Svg from 'react-native-svg';
import { SectionBadge } from '@/components/topics/SectionBadge';
import { setWindowMetrics } from '@test/support/device';
import { getRequestPath } from '@test/support/paths';
import { renderApp } from '@test/support/renderApp';

describe('at a system font size of 200%', () => {
  beforeEach(() => setWindowMetrics({ fontScale: 2 }));

  test('the title of a screen grows by a quarter at most', async () => {
    await renderApp();
    expect(screen.getByRole('heading', { name: 'Chalkstep' })).toHaveProp(
      'maxFontSizeMultiplier',
      1.25
    );
  });

  test('the search placeholder grows by a fifth at most', async () => {
    await renderApp();
    expect(screen.getByRole('searchbox')).toHaveProp('maxFontSizeMultiplier', 1.2);
  });

  test('the banner of a form takes half of the height at most', async () => {
    await renderApp({ path: '/solver/triangle?mode=any' });
    const banner = screen
      .UNSAFE_getAllByType(ScrollView)
      .find((scrollView) => within(scrollView).queryByText(/^Fill in all/));
    expect(banner.props.style.maxHeight).toBe('50%');
  });

  test('a row omits its decorative icon', async () => {
    await renderApp();
    const row = screen.getByRole('button', { name: 'Vectors' });
    expect(within(row).UNSAFE_queryByType(SectionBadge)).toBeNull();
  });

  test('a labelled button omits its icon', async () => {
    const request = { solverId: 'cone', mode: 'r+h', inputs: { r: 3, h: 4 } };
    await renderApp({ path: getRequestPath('solution', request) });
    const button = screen.getByRole('button', { name: 'Save' });
    expect(within(button).UNSAFE_queryByType(Svg)).toBeNull();
  });
});

test.each([
  [{ width: 360, height: 740 }, false],
  [{ width: 740, height: 360 }, true],
])('in a window of %j, the unit search scrolls with its list: %s', async (size, expected) => {
  setWindowMetrics(size);
  const { user } = await renderApp({ path: '/units' });
  await user.press(screen.getByRole('button', { name: /^Convert from/ }));
  const scrollView = screen.UNSAFE_getByType(Modal).findByType(ScrollView);
  expect(within(scrollView).queryByRole('searchbox') !== null).toBe(expected);
});
