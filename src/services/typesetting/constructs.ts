/** Fractions, scripts, roots and accents, by the rules in appendix G of The TeXbook. */
import {
  AXIS_HEIGHT,
  createRule,
  getHeight,
  groupBoxes,
  RULE_THICKNESS,
  type Box,
  type PlacedBox,
} from './box';
import { layoutCharacters } from './characters';
import { stretchGlyph } from './delimiters';
import type { MathStyle } from './style';

const X_HEIGHT = 431;

const DISPLAY_FRACTION = { numeratorRise: 677, denominatorDrop: 686, clearance: 140 };
const TEXT_FRACTION = { numeratorRise: 394, denominatorDrop: 345, clearance: 70 };
const FRACTION_MARGIN = 100;
const FRACTION_BAR_OVERHANG = 70;

const SUPERSCRIPT = { rise: 363, crampedRise: 289, maxDropFromTop: 460 };
const SUBSCRIPT = { drop: 150, stackedDrop: 247 };
const MIN_SCRIPT_GAP = 160;
const SPACE_AFTER_SCRIPT = 50;

const ROOT = { displayClearance: 130, textClearance: 70, barOverlap: 40, margin: 50 };
const ROOT_DEGREE = { widthShare: 0.55, heightShare: 0.6 };

/** The arrow glyph is drawn at the height of an accent on a lowercase letter. */
const ARROW = { shaftRise: 595, shaftThickness: 40, shaftOverlap: 100, slantOffset: 70 };

export function layoutFraction(numerator: Box, denominator: Box, { level, scale }: MathStyle): Box {
  const { numeratorRise, denominatorDrop, clearance } =
    level === 'display' ? DISPLAY_FRACTION : TEXT_FRACTION;
  const axisHeight = AXIS_HEIGHT * scale;
  const gap = clearance * scale + RULE_THICKNESS / 2;
  const rise = Math.max(numeratorRise * scale, axisHeight + gap + numerator.descent);
  const drop = Math.max(denominatorDrop * scale, denominator.ascent + gap - axisHeight);
  const barWidth = Math.max(numerator.width, denominator.width) + 2 * FRACTION_BAR_OVERHANG * scale;
  const margin = FRACTION_MARGIN * scale;
  return groupBoxes(
    [
      { box: numerator, x: margin + (barWidth - numerator.width) / 2, y: -rise },
      { box: createRule(barWidth, RULE_THICKNESS), x: margin, y: RULE_THICKNESS / 2 - axisHeight },
      { box: denominator, x: margin + (barWidth - denominator.width) / 2, y: drop },
    ],
    margin
  );
}

export function attachScripts(
  base: Box,
  { superscript, subscript }: { superscript?: Box; subscript?: Box },
  { scale, isCramped }: MathStyle
): Box {
  const children: PlacedBox[] = [{ box: base, x: 0, y: 0 }];
  let maxSubscriptTop = 0.8 * X_HEIGHT * scale;
  if (superscript) {
    const rise = Math.max(
      (isCramped ? SUPERSCRIPT.crampedRise : SUPERSCRIPT.rise) * scale,
      base.ascent - SUPERSCRIPT.maxDropFromTop * scale,
      superscript.descent + 0.25 * X_HEIGHT * scale
    );
    children.push({ box: superscript, x: base.width, y: -rise });
    maxSubscriptTop = rise - superscript.descent - MIN_SCRIPT_GAP * scale;
  }
  if (subscript) {
    const drop = Math.max(
      (superscript ? SUBSCRIPT.stackedDrop : SUBSCRIPT.drop) * scale,
      subscript.ascent - maxSubscriptTop
    );
    children.push({ box: subscript, x: base.width - (base.italicCorrection ?? 0), y: drop });
  }
  return groupBoxes(children, SPACE_AFTER_SCRIPT * scale);
}

export function layoutRoot(radicand: Box, degree: Box | undefined, style: MathStyle): Box {
  const { level, scale } = style;
  const minClearance = (level === 'display' ? ROOT.displayClearance : ROOT.textClearance) * scale;
  const minHeight = getHeight(radicand) + minClearance + RULE_THICKNESS;
  const sign = stretchGlyph('√', minHeight, scale);
  const barRise = radicand.ascent + minClearance + (getHeight(sign) - minHeight) / 2;
  const signTop = -barRise - RULE_THICKNESS;

  const degreeOverlap = ROOT_DEGREE.widthShare * sign.width;
  const signX = Math.max(0, (degree?.width ?? 0) - degreeOverlap);
  const signRight = signX + sign.width;
  const barWidth = radicand.width + (ROOT.barOverlap + 2 * ROOT.margin) * scale;
  const bar = createRule(barWidth, RULE_THICKNESS);
  const children: PlacedBox[] = [
    { box: sign, x: signX, y: signTop + sign.ascent },
    { box: bar, x: signRight - ROOT.barOverlap * scale, y: -barRise },
    { box: radicand, x: signRight + ROOT.margin * scale, y: 0 },
  ];
  if (degree) {
    const bottom = signTop + (1 - ROOT_DEGREE.heightShare) * getHeight(sign);
    const x = signX + degreeOverlap - degree.width;
    children.push({ box: degree, x, y: bottom - degree.descent });
  }
  return groupBoxes(children);
}

/** A vector arrow, with its shaft extended to the width of `body`. */
export function addArrow(body: Box, { scale }: MathStyle): Box {
  const head = layoutCharacters('→', 'upright', scale);
  const rise = Math.max(0, body.ascent - X_HEIGHT * scale);
  const left = ARROW.slantOffset * scale;
  const headX = Math.max(left, body.width - head.width);
  const shaftWidth = headX - left + ARROW.shaftOverlap * scale;
  const shaft = createRule(shaftWidth, ARROW.shaftThickness * scale);
  return groupBoxes([
    { box: body, x: 0, y: 0 },
    { box: shaft, x: left, y: -rise - ARROW.shaftRise * scale },
    { box: head, x: headX, y: -rise },
  ]);
}
