import { getGraphHeight } from '@/services/drawing/graph/graphView';
import { getSketchHeight } from '@/services/sketch/layoutSketch';
import { planSketch } from '@/services/sketch/planSketch';
import { getSolver } from '@/services/solver/catalog/registry';
import type { SolverId } from '@/services/solver/catalog/sections';
import { getStepLines, type Branch, type Solution, type Step } from '@/services/solver/core';
import { SIZE, SPACING } from '@/theme';

interface SolutionView {
  readonly solverId: SolverId;
  readonly solution: Solution;
  readonly hasSelectableAnswers: boolean;
  readonly hasTwoColumns: boolean;
  readonly frameWidth: number;
  readonly windowHeight: number;
}

/** Lower bounds in dp, each with its gap. Wrapping and large text only add to them. */
const MIN_HEIGHTS = {
  headerAndPaddings: 76,
  statement: 33,
  answerBoxFrame: 28,
  plainAnswer: 37,
  sketchFrame: 12,
  graphFrame: 52,
  methodSwitch: 60,
  filterHint: 28,
  stepExplanation: 46,
  stepLine: 28,
};

/** An upper bound of the number of steps in the first screenful, found without a layout pass. */
export function countVisibleSteps(view: SolutionView): number {
  const { steps } = view.solution;
  let top = MIN_HEIGHTS.headerAndPaddings;
  if (!view.hasTwoColumns) top += getMinAnswersHeight(view) + getMinDrawingsHeight(view);
  if (getSolver(view.solverId).methods) top += MIN_HEIGHTS.methodSwitch;
  if (view.hasSelectableAnswers) top += MIN_HEIGHTS.filterHint;

  let stepCount = 0;
  while (stepCount < steps.length && top < view.windowHeight) {
    top += getMinStepHeight(steps[stepCount]);
    stepCount++;
  }
  return stepCount;
}

function getMinAnswersHeight({ solution, hasSelectableAnswers }: SolutionView): number {
  const rowHeight = hasSelectableAnswers ? SIZE.touchTarget : MIN_HEIGHTS.plainAnswer;
  const boxesHeight = solution.branches.reduce(
    (height, branch) => height + MIN_HEIGHTS.answerBoxFrame + countAnswerRows(branch) * rowHeight,
    0
  );
  return (solution.statement ? MIN_HEIGHTS.statement : 0) + boxesHeight;
}

/** The secondary answers take at least the row of their toggle. */
function countAnswerRows({ answers }: Branch): number {
  const mainCount = answers.filter(({ isSecondary }) => !isSecondary).length;
  return Math.min(answers.length, mainCount + 1);
}

function getMinDrawingsHeight({ solverId, solution, frameWidth }: SolutionView): number {
  const cardWidth = frameWidth - 2 * SPACING.md;
  if (solution.graph) {
    return MIN_HEIGHTS.graphFrame + getGraphHeight(solution.graph, cardWidth - 2 * SPACING.sm);
  }
  const figures = solution.branches.flatMap(({ figure }) => (figure ? [figure] : []));
  return figures.reduce(
    (height, figure) =>
      height +
      MIN_HEIGHTS.sketchFrame +
      getSketchHeight(planSketch({ solverId, figure }), cardWidth),
    0
  );
}

function getMinStepHeight(step: Step): number {
  const lines = [step.premise, step.rearrangement, ...getStepLines(step)].filter(Boolean);
  return MIN_HEIGHTS.stepExplanation + lines.length * MIN_HEIGHTS.stepLine;
}
