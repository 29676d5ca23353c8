import {
  createChain,
  createMessage,
  createRelation,
  createSymbol,
  divideValues,
  evaluateExpr,
  formula,
  isZero,
  negateValue,
  type Expr,
  type Message,
  type MessageKey,
  type Operand,
  type RelationExpr,
  type Value,
} from '@/services/math';
import { convertTermsToExpr, createPolynomial, type Polynomial } from '@/services/math/polynomial';
import { createStep, type Answer, type Interval, type Step } from '../../core';
import { isLoneLetter } from '../moves/isolation';
import { joinWithConjunction } from '../shared/conjunction';
import { ALL_REALS, createMembership, createSetAnswer } from '../shared/sets';

export type SolutionCount = 'two' | 'one' | 'none' | 'infinite';

/** What the equation is for one value of the parameter at which it has no x² term. */
interface LinearCase {
  readonly value: Value;
  readonly count: SolutionCount;
  readonly step: Step;
  /** Gives x, if there is exactly one. */
  readonly solutionLines: readonly RelationExpr[];
}

/** Solves `coefficient` · x = `right` for one `value` of the parameter. */
export function deriveLinearCase(
  coefficient: Polynomial,
  right: Polynomial,
  parameter: string,
  value: Value
): LinearCase {
  const [factor, constant] = [coefficient, right].map((polynomial) =>
    evaluateExpr(convertTermsToExpr(polynomial), { [parameter]: value })
  );
  const condition = createParameterCondition(parameter, value);
  if (isZero(factor)) {
    const count = isZero(constant) ? 'infinite' : 'none';
    const explanation = createMessage(`equations.parameter.linearCase.${count}`, {
      condition,
      x: formula`x`,
    });
    return {
      value,
      count,
      step: createStep(explanation, formula`0 * x = ${constant}`),
      solutionLines: [],
    };
  }
  const root = divideValues(constant, factor);
  const step = createStep(
    createMessage('equations.parameter.linearCase.one', { condition }),
    createRelation(
      convertTermsToExpr(createPolynomial('x', [factor, negateValue(constant)])),
      '=',
      0
    ),
    createChain([formula`x`, root])
  );
  return { value, count: 'one', step, solutionLines: [createCaseLine(condition, root)] };
}

/** m = 2 ⇒ x = 3. */
export function createCaseLine(condition: Expr, root: Operand): RelationExpr {
  return createRelation(condition, '⇒', formula`x = ${root}`);
}

export function createParameterMessage(key: MessageKey, parameter: string): Message {
  return createMessage(key, {
    parameter: createSymbol(parameter),
    x: formula`x`,
    square: formula`x^2`,
  });
}

/** m = 2. */
export function createParameterCondition(parameter: string, value: Value): Expr {
  return createRelation(createSymbol(parameter), '=', value);
}

/** Shows `polynomial` = 0 and its solutions `zeros`. */
export function createZerosStep(
  explanationKey: MessageKey,
  polynomial: Polynomial,
  parameter: string,
  zeros: readonly Value[]
): Step {
  const conditions = zeros.map((zero) => createParameterCondition(parameter, zero));
  const solutions =
    zeros.length > 0 ? joinWithConjunction(conditions, 'or') : createMembership(parameter, []);
  return createStep(
    createParameterMessage(explanationKey, parameter),
    createRelation(convertTermsToExpr(polynomial), '=', 0),
    isLoneLetter(polynomial, parameter) ? null : solutions
  );
}

/** The values of the parameter that give `count` solutions, followed by the lines that give x. */
export function createCaseAnswer(
  count: SolutionCount,
  parameter: string,
  intervals: readonly Interval[],
  solutionLines: readonly Expr[] = [createMembership('x', count === 'none' ? [] : ALL_REALS)]
): Answer {
  const isImpossible = intervals.length === 0;
  const label = createMessage(`equations.case.${count}`);
  const answer = createSetAnswer(
    { key: count, label, isSecondary: isImpossible },
    parameter,
    intervals
  );
  return isImpossible ? answer : { ...answer, lines: [...answer.lines, ...solutionLines] };
}

/** The cases that occur come first. */
export function sortCaseAnswers(answers: readonly Answer[]): Answer[] {
  return [
    ...answers.filter((answer) => !answer.isSecondary),
    ...answers.filter((answer) => answer.isSecondary),
  ];
}
