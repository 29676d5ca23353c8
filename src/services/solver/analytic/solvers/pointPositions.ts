import {
  compareValues,
  createLinearCombination,
  createMessage,
  createTable,
  formula,
} from '@/services/math';
import {
  createStep,
  type Answer,
  type Coordinates,
  type Derivation,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import {
  assembleWorking,
  collectSteps,
  createHeading,
  createPlaneGraph,
  createPointField,
  createQuantity,
  deriveQuantity,
  plotSegment,
  prependDerivations,
  presentQuantity,
  readPoint,
  stateQuantity,
  type Quantity,
  type Tuple,
} from '../../core/coordinates';
import { getIntercept } from '../constructions/lineForms';
import { deriveAreaDeterminant } from '../constructions/points';
import type { GivenLine } from '../inputs/givenLine';
import { readLineAndPoint } from '../inputs/givens';
import { createCoordinatesMode, createLineModes } from '../inputs/modes';
import { plotTriangle } from '../plot';
import { concludeCollinearity, concludeFromSign, presentPosition } from '../position';

/** The position of a point, and the point of the line that it was compared with. */
interface ComparedPoint {
  readonly answer: Derivation<Answer>;
  readonly reference: Coordinates;
}

export const POINT_POSITION_SOLVERS: readonly Solver[] = [
  {
    id: 'point-line-position',
    modes: createLineModes(['k'], [createPointField('P')], { P: [3, 2] }),
    solveProblem: solvePointLinePosition,
  },
  {
    id: 'three-points-position',
    modes: [
      createCoordinatesMode(
        formula`W = ${createTable('determinant', [
          [formula`x_B - x_A`, formula`y_B - y_A`],
          [formula`x_C - x_A`, formula`y_C - y_A`],
        ])}`,
        [createPointField('A'), createPointField('B'), createPointField('C')],
        { A: [-2, 1], B: [4, -1], C: [1, 5] }
      ),
    ],
    solveProblem: solveThreePointsPosition,
  },
];

function solvePointLinePosition(problem: Problem): Working {
  const { line, point, statement, objects } = readLineAndPoint(problem);
  const slope = line.slope.result;
  const { answer, reference } =
    slope === null ? compareHorizontally(point, line) : compareVertically(point, line, slope);
  const offsetSegment = plotSegment(point, { values: reference }, 'construction');
  return {
    ...assembleWorking([answer]),
    statement,
    graph: createPlaneGraph([offsetSegment, ...objects]),
  };
}

function compareVertically(point: Tuple, line: GivenLine, slope: Quantity): ComparedPoint {
  const lineY = deriveQuantity(
    createMessage('analytic.step.heightOfLine', { line: line.symbol, point: point.symbol }),
    formula`y_k = ${createLinearCombination([[slope.value, point.x], [getIntercept(line)]])}`
  );
  const conclusion = concludeFromSign(
    ['pointLine.below', 'pointLine.on', 'pointLine.above'],
    point.y,
    compareValues(point.y.value, lineY.result.value),
    lineY.result
  );
  return {
    answer: presentPosition(collectSteps(line.slopeForm, lineY), conclusion),
    reference: [point.x.value, lineY.result.value],
  };
}

function compareHorizontally(point: Tuple, verticalLine: GivenLine): ComparedPoint {
  const lineX = createQuantity('x_k', getIntercept(verticalLine));
  const conclusion = concludeFromSign(
    ['pointLine.left', 'pointLine.on', 'pointLine.right'],
    point.x,
    compareValues(point.x.value, lineX.value),
    lineX
  );
  const verticalStep = createStep(
    createMessage('analytic.step.constantX', { line: verticalLine.symbol }),
    stateQuantity(lineX)
  );
  return {
    answer: presentPosition([...verticalLine.slopeForm.steps, verticalStep], conclusion),
    reference: [lineX.value, point.y.value],
  };
}

function solveThreePointsPosition(problem: Problem): Working {
  const [a, b, c] = ['A', 'B', 'C'].map((key) => readPoint(problem, key));
  const determinant = deriveAreaDeterminant(a, b, c);
  const area = deriveQuantity(
    createMessage('analytic.step.triangleArea'),
    formula`S = abs(${determinant.result}) / 2`
  );
  return {
    ...assembleWorking([
      presentPosition(determinant.steps, concludeCollinearity(determinant.result)),
      presentQuantity(
        createHeading('area', 'analytic.label.area'),
        prependDerivations([determinant], area)
      ),
    ]),
    graph: createPlaneGraph(plotTriangle(a, b, c)),
  };
}
