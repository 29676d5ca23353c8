import { render, screen } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ContentWidthContext } from '@/components/formula/contentWidth';
import { Formula } from '@/components/formula/Formula';
import { Sentence } from '@/components/formula/Sentence';
import { PrintOptionsContext } from '@/hooks/usePrintOptions';
import { WindowMetricsContext } from '@/hooks/useWindowMetrics';
import { createMessage, createValue, formula, substituteSymbols } from '@/services/math';
import { ColorSchemeContext, PALETTES } from '@/theme';
import { ENGLISH } from '@test/support/printing';

/** Cannot break, and is 90 dp wide at the default size. An image adds 1 dp on each side. */
const TEN_DIGITS = formula`1234567890`;

function renderElement(element, { width = 300, fontScale = 1, colorScheme = 'light' } = {}) {
  render(
    <PrintOptionsContext value={ENGLISH}>
      <ColorSchemeContext value={colorScheme}>
        <WindowMetricsContext value={{ width: 360, height: 740, scale: 2, fontScale }}>
          <ContentWidthContext value={width}>{element}</ContentWidthContext>
        </WindowMetricsContext>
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

describe('Sentence', () => {
  function renderSentence(expr, options) {
    const message = createMessage('solve.branchHeading', { number: expr });
    renderElement(<Sentence message={message} />, options);
  }

  test('is named with its formulas in words', () => {
    renderSentence(formula`sqrt(2)`);
    expect(screen.getByLabelText('Solution the square root of 2')).toBeVisible();
  });

  test('does not expose a formula as a second element', () => {
    renderSentence(formula`sqrt(2)`);
    expect(screen.queryByLabelText('the square root of 2')).toBeNull();
  });

  test('does not clip the descent of a formula', () => {
    renderSentence(formula`x/y`);
    expect(screen.getByLabelText(/^Solution/)).toHaveStyle({ overflow: 'visible' });
  });

  // The formula x is 10.3 dp wide at a font scale of 1.
  test.each([
    [33, 2, { android: 10.3, ios: 20.6 }],
    [34, 2, { android: 20.6, ios: 20.6 }],
    [34, 0.8, { android: 10.3, ios: 8.24 }],
  ])(
    'on version %i at a font scale of %d, a frame has the widths %j',
    (version, fontScale, expectedWidths) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
      renderSentence(formula`x`, { fontScale });
      const frame = screen.getByLabelText('x', { includeHiddenElements: true });
      expect(frame.props.style.width).toBeCloseTo(Platform.select(expectedWidths), 1);
    }
  );
});
