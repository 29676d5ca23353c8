/** TeX's four styles. `text` is that of a formula in a sentence, or in a displayed fraction. */
type StyleLevel = 'display' | 'text' | 'script' | 'scriptScript';

export interface MathStyle {
  readonly level: StyleLevel;
  readonly scale: number;
  /** Under a bar, where superscripts are set lower. */
  readonly isCramped: boolean;
  /** The width of a line. The rows of a table and very long operands wrap within it. */
  readonly maxWidth: number;
}

/** TeX's smallest scale is 0.5, which is not legible on a phone. */
const SCALES: Readonly<Record<StyleLevel, number>> = {
  display: 1,
  text: 1,
  script: 0.7,
  scriptScript: 0.6,
};

export function createStyle(level: StyleLevel, maxWidth: number = Infinity): MathStyle {
  return { level, scale: SCALES[level], isCramped: false, maxWidth };
}

export function isScriptStyle({ level }: MathStyle): boolean {
  return level === 'script' || level === 'scriptScript';
}

export function getScriptStyle(style: MathStyle): MathStyle {
  return createStyle(isScriptStyle(style) ? 'scriptScript' : 'script');
}

/** The style of the numerator and the denominator of a fraction that is set in `style`. */
export function getFractionPartStyle(style: MathStyle): MathStyle {
  return style.level === 'display' ? createStyle('text', style.maxWidth) : getScriptStyle(style);
}

export function getCrampedStyle(style: MathStyle): MathStyle {
  return { ...style, isCramped: true };
}
