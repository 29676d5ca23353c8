import type { Box } from '@/services/drawing/box';
import { createAngle, createRelation, createValue, parseFormula, type Expr } from '@/services/math';
import type { SolverId } from '@/services/solver/catalog/sections';
import type { FigureQuantities } from '@/services/solver/core';
import { getQuantitySymbol } from '@/services/solver/planner/model/quantitySymbol';
import { getSceneBounds, type Mark, type Scene, type Sketch } from './scene';
import { getSketch } from './sketchCatalog';

export interface SketchRequest {
  readonly solverId: SolverId;
  /** The solved figure. Without it, the sketch has typical proportions and shows only symbols. */
  readonly figure?: FigureQuantities;
  /** The quantities to mark as given if there is no `figure`. */
  readonly knownKeys?: readonly string[];
  /** The quantity whose field is in use. */
  readonly activeKey?: string | null;
  /** Shows only the symbol of each found quantity. */
  readonly hidesFound?: boolean;
}

export type Emphasis = 'plain' | 'given' | 'active';

/** A quantity that the sketch shows. */
export interface Annotation {
  readonly key: string;
  readonly mark: Mark;
  readonly emphasis: Emphasis;
  /** Such as r = 3√2. */
  readonly label: Expr;
  /** The sides of `label`, if it gives a value. */
  readonly parts?: { readonly symbol: Expr; readonly value: Expr };
  /** Whether the figure makes room for its label. If not, it keeps its size as the focus moves. */
  readonly reservesSpace: boolean;
}

/** What a sketch shows, at any size and in any language. */
export interface SketchPlan {
  readonly solverId: SolverId;
  readonly scene: Scene;
  readonly annotations: readonly Annotation[];
  /** Around the scene and the marks of `annotations`, in model coordinates. */
  readonly bounds: Box;
  /** True if a solved figure was eased, or is not fixed by its knowns. */
  readonly isNotToScale: boolean;
}

/** The relative error in a length, and the error in degrees, that no reader can see. */
const LENGTH_TOLERANCE = 0.01;
const ANGLE_TOLERANCE = 0.5;

export function planSketch(request: SketchRequest): SketchPlan {
  const { solverId, figure, knownKeys = [], activeKey, hidesFound } = request;
  const sketch = getSketch(solverId);
  const scene = sketch.buildScene(figure ?? {});
  const givenKeys = figure ? Object.keys(figure).filter((key) => figure[key]?.isGiven) : knownKeys;
  // Labels are placed in this order. While the user types, the main ones must stay where they are.
  const keys = new Set(
    figure
      ? [...givenKeys, ...sketch.mainKeys]
      : [...sketch.mainKeys, ...(activeKey ? [activeKey] : []), ...givenKeys]
  );
  const annotations = [...keys]
    .filter((key) => key in scene.marks)
    .map((key): Annotation => {
      const isGiven = givenKeys.includes(key);
      const emphasis = isGiven ? 'given' : 'plain';
      const mark = scene.marks[key];
      const isDimensionLine = mark.kind === 'length' && mark.isDimensionLine === true;
      const labelFormula = sketch.labelFormulas?.[key];
      const symbol = labelFormula ? parseFormula(labelFormula) : getQuantitySymbol(key);
      const value = isGiven || !hidesFound ? figure?.[key]?.display : undefined;
      return {
        key,
        mark,
        emphasis: key === activeKey ? 'active' : emphasis,
        label: value ? createRelation(symbol, '=', value) : symbol,
        parts: value && { symbol, value },
        reservesSpace: figure !== undefined || sketch.mainKeys.includes(key) || isDimensionLine,
      };
    });
  annotations.push(...annotateFixedAngles(sketch, scene));
  const marks = annotations.map(({ mark }) => mark);
  return {
    solverId,
    scene,
    annotations,
    bounds: getSceneBounds(scene, marks),
    isNotToScale: figure !== undefined && !isToScale(sketch, scene, figure),
  };
}

function annotateFixedAngles({ fixedAngles = {} }: Sketch, scene: Scene): Annotation[] {
  return Object.entries(fixedAngles).map(([key, degrees]) => ({
    key,
    mark: scene.marks[key],
    emphasis: 'plain',
    label: createAngle(createValue(degrees), 'deg'),
    reservesSpace: false,
  }));
}

/** Measures the scene against the figure, so no builder has to report what it eased. */
function isToScale({ mainKeys }: Sketch, scene: Scene, figure: FigureQuantities): boolean {
  if (mainKeys.some((key) => figure[key] === undefined)) return false;
  const scales: number[] = [];
  for (const [key, mark] of Object.entries(scene.marks)) {
    const size = figure[key]?.size;
    if (size === undefined) continue;
    if (mark.kind === 'angle' && Math.abs(mark.degrees - size) > ANGLE_TOLERANCE) return false;
    if (mark.kind === 'length' && size > 0) scales.push(mark.length / size);
  }
  return scales.every((scale) => Math.abs(scale / scales[0] - 1) <= LENGTH_TOLERANCE);
}
