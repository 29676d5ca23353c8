import {
  areValuesEqual,
  convertFromDegrees,
  createMessage,
  createSum,
  createWeightedTerm,
  formula,
  getSign,
  ONE,
  type Expr,
} from '@/services/math';
import {
  getNumberInput,
  hasInput,
  InputError,
  type Derivation,
  type GraphObject,
  type Problem,
  type Working,
} from '../core';
import {
  assemblePlottedWorking,
  assembleWorking,
  collectSteps,
  createHeading,
  createQuantity,
  createTuple,
  deriveQuantity,
  labelAngleMark,
  nameVector,
  plotArrow,
  plotComponents,
  plotDirectionMark,
  plotPoint,
  plotVector,
  prependDerivations,
  presentQuantity,
  presentTuple,
  readPoint,
  readVector,
  type PlottedAnswer,
  type Tuple,
} from '../core/coordinates';
import { measureVectorPair } from './angles';
import {
  answerAngle,
  answerCrossProduct,
  answerDifference,
  answerDirection,
  answerProjection,
  answerSum,
  answerUnitVector,
} from './answers';
import { deriveLength, deriveMultiple, deriveVectorBetween } from './arithmetic';

/** One of the two vectors that are added, after it was multiplied by its optional factor. */
interface Summand extends Derivation<Tuple> {
  /** The summand in terms of the given vector, such as 3u. */
  readonly term: Expr;
  readonly objects: readonly GraphObject[];
}

export function solveVectorOperations(problem: Problem): Working {
  const [u, v] = readVectorPair(problem);
  const pair = measureVectorPair(u, v);
  const answers: PlottedAnswer[] = [
    presentQuantity(createHeading('uLength', 'vectors.label.length'), pair.firstLength),
    presentQuantity(createHeading('vLength', 'vectors.label.length'), pair.secondLength),
    answerSum(u, v),
    answerDifference(u, v),
    presentQuantity(createHeading('dot', 'solver.dot-product'), pair.dotProduct),
    answerAngle(pair, problem.settings.angleUnit),
    // A fifth arrow, which would lie on v, makes the graph unreadable.
    { ...answerProjection(pair), objects: [] },
    ...(isPlanar(problem) ? [] : [answerCrossProduct(u, v)]),
  ];
  return createWorking(problem, plotGivenVectors(u, v), answers);
}

export function solveVectorLength(problem: Problem): Working {
  const u = readVector(problem, 'u');
  const length = deriveLength(u);
  const answers = [
    presentQuantity(createHeading('length', 'vectors.label.length'), length),
    answerUnitVector(u, length),
    ...(isPlanar(problem) ? [answerDirection(u, problem.settings.angleUnit)] : []),
  ];
  return createWorking(problem, [...plotComponents(u), plotVector(u, 'given')], answers);
}

export function solveVectorAddition(problem: Problem): Working {
  const [u, v] = readVectorPair(problem);
  const first = deriveSummand(problem, 's', u, 'a');
  const second = deriveSummand(problem, 't', v, 'b');
  const sum = answerSum(first.result, second.result, createSum([first.term, second.term]));
  return createWorking(
    problem,
    [...first.objects, ...second.objects, ...plotGivenVectors(u, v)],
    [{ ...sum, steps: collectSteps(first, second, sum) }]
  );
}

export function solveVectorSubtraction(problem: Problem): Working {
  const [u, v] = readVectorPair(problem);
  return createWorking(problem, plotGivenVectors(u, v), [answerDifference(u, v)]);
}

export function solveDotProduct(problem: Problem): Working {
  const [u, v] = readVectorPair(problem);
  const pair = measureVectorPair(u, v);
  return createWorking(problem, plotGivenVectors(u, v), [
    presentQuantity(createHeading('dot', 'solver.dot-product'), pair.dotProduct),
    answerAngle(pair, problem.settings.angleUnit),
    answerProjection(pair),
  ]);
}

export function solveCrossProduct(problem: Problem): Working {
  return assembleWorking([answerCrossProduct(...readVectorPair(problem))]);
}

export function solveVectorFromPoints(problem: Problem): Working {
  const start = readPoint(problem, 'A');
  const end = readPoint(problem, 'B');
  const vector = deriveVectorBetween(start, end);
  const length = prependDerivations([vector], deriveLength(vector.result));
  const objects = [
    plotArrow(start, end, 'found', vector.result),
    plotPoint(start, 'given'),
    plotPoint(end, 'given'),
  ];
  return createWorking(problem, objects, [
    presentTuple(createHeading('vector', 'vectors.label.vector'), vector),
    presentQuantity(createHeading('length', 'vectors.label.length'), length),
  ]);
}

export function solveVectorFromDirection(problem: Problem): Working {
  const { angleUnit } = problem.settings;
  const length = createQuantity(formula`abs(vec v)`, getNumberInput(problem, 'length'));
  if (getSign(length.value) <= 0) {
    const message = createMessage('vectors.error.lengthNotPositive');
    throw new InputError({ message, fieldKey: 'length' });
  }
  const angle = convertFromDegrees(getNumberInput(problem, 'direction'), angleUnit);
  const theta = { ...createQuantity('theta', angle), hasDegreeSign: angleUnit === 'deg' };
  const x = deriveQuantity(
    createMessage('vectors.step.horizontalComponent'),
    formula`v_x = ${length} cos ${theta}`,
    { angleUnit }
  );
  const y = deriveQuantity(
    createMessage('vectors.step.verticalComponent'),
    formula`v_y = ${length} sin ${theta}`,
    { angleUnit }
  );
  const vector = createTuple(nameVector('v'), [x.result.value, y.result.value]);
  const objects = [
    ...plotComponents(vector),
    labelAngleMark(plotDirectionMark(vector.values), theta, angleUnit, 'given'),
    plotVector(vector, 'found'),
  ];
  const derivation = { result: vector, steps: collectSteps(x, y) };
  return createWorking(problem, objects, [
    presentTuple(createHeading('vector', 'vectors.label.vector'), derivation),
  ]);
}

function readVectorPair(problem: Problem): [u: Tuple, v: Tuple] {
  return [readVector(problem, 'u'), readVector(problem, 'v')];
}

function deriveSummand(
  problem: Problem,
  factorKey: string,
  vector: Tuple,
  multipleName: string
): Summand {
  const factorValue = hasInput(problem, factorKey) ? getNumberInput(problem, factorKey) : ONE;
  const term = createWeightedTerm([factorValue, vector.symbol]);
  if (areValuesEqual(factorValue, ONE)) return { result: vector, steps: [], term, objects: [] };
  const factor = createQuantity(factorKey, factorValue);
  const explanation = createMessage('vectors.step.multiple', { vector: vector.symbol, factor });
  const multiple = deriveMultiple(explanation, multipleName, factor, vector);
  const arrow = { ...plotVector(multiple.result, 'construction'), name: term, caption: undefined };
  return { ...multiple, term, objects: [arrow] };
}

function plotGivenVectors(...vectors: readonly Tuple[]): GraphObject[] {
  return vectors.map((vector) => plotVector(vector, 'given'));
}

function isPlanar(problem: Problem): boolean {
  return problem.mode.id === '2d';
}

/** Only a 2D problem has a graph. */
function createWorking(
  problem: Problem,
  baseObjects: readonly GraphObject[],
  answers: readonly PlottedAnswer[]
): Working {
  return isPlanar(problem)
    ? assemblePlottedWorking(baseObjects, answers)
    : assembleWorking(answers);
}
