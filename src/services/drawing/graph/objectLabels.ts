import type { Expr } from '@/services/math';
import type { GraphObject } from '@/services/solver/core';
import type { LabelPlacer, LabelRequest } from '../labels/labelPlacer';
import { createDecimalForm, createLabelText, type LabelSettings } from '../labels/labelText';
import { getFullLabel, isCurve } from './objects';
import type { ObjectDrawing } from './objectShapes';
import { ROLE_STROKES } from './roleStyles';

const FONT_SIZE = 14.5;
const MAX_CAPTION_LEADER_LENGTH = 74;

/** Labels are placed in this order, so those with the fewest possible positions choose first. */
const LABEL_PRIORITY: readonly GraphObject['type'][] = [
  'angle',
  'point',
  'segment',
  'arrow',
  'interval',
  'line',
  'parabola',
  'circle',
];

export function placeObjectLabels(
  placer: LabelPlacer,
  drawings: readonly ObjectDrawing[],
  settings: LabelSettings
): void {
  const getPriority = ({ object }: ObjectDrawing): number => LABEL_PRIORITY.indexOf(object.type);
  const ordered = [...drawings].sort((left, right) => getPriority(left) - getPriority(right));
  for (const drawing of ordered) placeObjectLabel(placer, drawing, settings);
}

/** Tries the full label, then its decimal form, and last the name alone. */
function placeObjectLabel(
  placer: LabelPlacer,
  { object, generateAnchors }: ObjectDrawing,
  settings: LabelSettings
): boolean {
  const style = { color: ROLE_STROKES[object.role].color };
  function placeExpr(
    expr: Expr | undefined,
    maxLeaderLength: number,
    interrupts: LabelRequest['interrupts']
  ): boolean {
    if (expr === undefined) return false;
    const text = createLabelText(expr, FONT_SIZE, settings);
    return placer.placeLabel({
      text,
      style,
      anchors: generateAnchors(text),
      maxLeaderLength,
      interrupts,
    });
  }

  // The equation of a curve is also in the problem or the answers, so it is not worth a leader.
  const leaderLength = isCurve(object) ? 0 : MAX_CAPTION_LEADER_LENGTH;
  const interrupts = getInterruptibleLines(object);
  const fullLabel = object.caption && getFullLabel(object);
  return (
    placeExpr(fullLabel, leaderLength, interrupts) ||
    placeExpr(fullLabel && createDecimalForm(fullLabel), leaderLength, interrupts) ||
    placeExpr(object.name, Infinity, 'minorLines')
  );
}

/** A point's coordinates, and a caption with no name to fall back on, are worth a gap in a line. */
function getInterruptibleLines({ type, name }: GraphObject): LabelRequest['interrupts'] {
  if (type === 'point') return 'minorLines';
  return name ? 'noLines' : 'oneMinorLine';
}
