import { render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ContentWidthContext } from '@/components/formula/contentWidth';
import { Formula } from '@/components/formula/Formula';
import { Sentence } from '@/components/formula/Sentence';
import { PrintOptionsContext } from '@/hooks/usePrintOptions';
import { createMessage, createValue, formula, substituteSymbols } from '@/services/math';
import { ColorSchemeContext, PALETTES } from '@/theme';
import { ENGLISH } from '@test/support/printing';

/** Cannot break, and is 90 dp wide at the default size. An image adds 1 dp on each side. */
const TEN_DIGITS = formula`1234567890`;

function renderElement(element, { width = 300, fontScale = 1, colorScheme = 'light' } = {}) {
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale } });
  render(
    <PrintOptionsContext value={ENGLISH}>
      <ColorSchemeContext value={colorScheme}>
        <ContentWidthContext value={width}>{element}</ContentWidthContext>
      </ColorSchemeContext>
    </PrintOptionsContext>
  );
}

const getImageWidth = () => screen.UNSAFE_getByType(Svg).props.width;

describe('Formula', () => {
  test('is an image named by its speech', () => {
    renderElement(<Formula expr={formula`x^2 = 9`} />);
    expect(screen.getByRole('img', { name: 'x squared equals 9' })).toBeVisible();
  });

  test.each([
    [1, 92],
    [2, 182],
  ])('at a system font scale of %i is %i dp wide', (fontScale, expectedWidth) => {
    renderElement(<Formula expr={TEN_DIGITS} />, { fontScale });
    expect(getImageWidth()).toBe(expectedWidth);
  });

  test.each(['light', 'dark'])('draws one path for each color of the %s theme', (colorScheme) => {
    const expr = substituteSymbols(formula`2 r + r`, { r: createValue(3) });
    renderElement(<Formula expr={expr} />, { colorScheme });
    const { text, primary } = PALETTES[colorScheme];
    expect(screen.UNSAFE_getAllByType(Path).map((path) => path.props.fill)).toEqual([
      text,
      primary,
    ]);
  });

  test('shrinks if it is slightly too wide', () => {
    renderElement(<Formula expr={TEN_DIGITS} />, { width: 82 });
    expect(getImageWidth()).toBe(82);
  });

  test('scrolls if it is much too wide', () => {
    renderElement(<Formula expr={TEN_DIGITS} />, { width: 50 });
    expect(screen.UNSAFE_getByType(ScrollView).props.horizontal).toBe(true);
  });
});

test('a Sentence is named with its formulas in words', () => {
  const message = createMessage('solve.branchHeading', { number: formula`sqrt(2)` });
  renderElement(<Sentence message={message} />);
  expect(screen.getByLabelText('Solution the square root of 2')).toBeVisible();
});
