import {
  areValuesEqual,
  computeRoot,
  createChain,
  createList,
  createMessage,
  createNumber,
  divideValues,
  formula,
  getSign,
  isZero,
  ONE,
  type Expr,
  type MessageKey,
} from '@/services/math';
import { getCoefficient, getDegree } from '@/services/math/polynomial';
import {
  createStep,
  getEquationInput,
  getNumberInput,
  getNumbersInput,
  isEquationInput,
  type Derivation,
  type Problem,
  type Step,
} from '../../core';
import {
  createQuantity,
  createTuple,
  stateQuantity,
  stateTuple,
  type Quantity,
} from '../../core/coordinates';
import { expandPlaneEquation } from '../../equations/input/planeEquation';
import {
  createCircle,
  createCircleGeneralForm,
  createStandardForm,
  nameCenter,
  type Circle,
} from '../constructions/circleForms';
import {
  completeSquares,
  createGroupedForm,
  createGroupingStep,
  type CompletedSquares,
} from '../constructions/completingSquares';
import { hasBracket, isInGroupedForm, isInStandardForm } from './equationShape';
import { createFieldError, validateRadius } from './validation';

/** A circle input, with the working that gives its center and its radius. */
interface GivenCircle extends Derivation<Circle> {
  readonly statement: Expr;
}

interface CircleNaming {
  readonly centerLetter?: string;
  /** A digit that tells two circles apart. */
  readonly suffix?: string;
}

const RADIUS_ITEM_INDEX = 2;

/** Throws InputError if the input is no circle. */
export function readCircle(problem: Problem, key: string, naming: CircleNaming = {}): GivenCircle {
  if (isEquationInput(problem, key)) {
    const squares = readCircleEquation(problem, key);
    const faultKey = findDegenerateCircleKey(squares.result);
    if (faultKey) throw createFieldError(key, faultKey);
    return { ...readOffCircle(squares, naming), statement: getEquationInput(problem, key) };
  }
  const [a, b, r] = getNumbersInput(problem, key);
  validateRadius(r, key, RADIUS_ITEM_INDEX);
  const { centerLetter, suffix = '' } = naming;
  const center = createTuple(nameCenter(centerLetter, suffix), [a, b]);
  const circle = createCircle(center, createQuantity(`r${suffix}`, r));
  const statement = createStandardForm(circle);
  const step = createStep(
    createMessage('analytic.step.readCircle'),
    statement,
    createList('plain', [stateTuple(center), stateQuantity(circle.radius)])
  );
  return { result: circle, steps: [step], statement };
}

/** The input `r`. Throws InputError unless it is positive. */
export function readRadius(problem: Problem): Quantity {
  const radius = getNumberInput(problem, 'r');
  validateRadius(radius, 'r');
  return createQuantity('r', radius);
}

/** Brings a typed equation to a sum of two squares. Throws InputError if it has no such form. */
export function readCircleEquation(problem: Problem, key: string): Derivation<CompletedSquares> {
  const polynomial = expandPlaneEquation(problem, key);
  const [leading, ySquared, mixed, d, e, f] = ['xx', 'yy', 'xy', 'x', 'y', ''].map((monomial) =>
    getCoefficient(polynomial, monomial)
  );
  if (getDegree(polynomial) !== 2 || isZero(leading) || isZero(ySquared))
    throw createFieldError(key, 'analytic.error.noSquares');
  if (!isZero(mixed)) throw createFieldError(key, 'analytic.error.mixedTerm');
  if (!areValuesEqual(leading, ySquared))
    throw createFieldError(key, 'analytic.error.unequalSquares');

  const coefficients = [
    divideValues(d, leading),
    divideValues(e, leading),
    divideValues(f, leading),
  ] as const;
  const squares = completeSquares(coefficients);
  const equation = getEquationInput(problem, key);
  const isMonic = areValuesEqual(leading, ONE);
  if (isMonic && isInStandardForm(equation)) return { result: squares.result, steps: [] };

  const steps: Step[] = [];
  if (hasBracket(equation)) {
    const expanded = createCircleGeneralForm([d, e, f], leading);
    steps.push(createStep(createMessage('analytic.step.collectTerms'), expanded));
  }
  if (!isInGroupedForm(equation)) steps.push(createGroupingStep([d, e, f], leading));
  if (!isMonic) {
    const params = { divisor: createNumber(leading) };
    const explanation = createMessage('analytic.step.divideCircle', params);
    steps.push(createStep(explanation, createGroupedForm(coefficients)));
  }
  return { result: squares.result, steps: [...steps, ...squares.steps] };
}

/** The key of the sentence that says why `squares` is no circle, or null if it is one. */
export function findDegenerateCircleKey({ rightSide }: CompletedSquares): MessageKey | null {
  if (getSign(rightSide) > 0) return null;
  return isZero(rightSide) ? 'analytic.error.singlePoint' : 'analytic.error.noPoints';
}

/** The circle of `squares`, whose right side is positive. */
export function readOffCircle(
  squares: Derivation<CompletedSquares>,
  { centerLetter, suffix = '' }: CircleNaming = {}
): Derivation<Circle> {
  const radiusSquared = squares.result.rightSide;
  const center = createTuple(nameCenter(centerLetter, suffix), squares.result.center);
  const radius = createQuantity(`r${suffix}`, computeRoot(radiusSquared));
  const step = createStep(
    createMessage('analytic.step.readCircle'),
    stateTuple(center),
    createChain([radius, formula`sqrt(${radiusSquared})`, radius.value])
  );
  return { result: { center, radius, radiusSquared }, steps: [...squares.steps, step] };
}
