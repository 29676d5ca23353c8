import {
  createMessage,
  createNumber,
  createSymbol,
  divideValues,
  getInteger,
  isZero,
  type Expr,
} from '@/services/math';
import { convertTermsToExpr, getDegree } from '@/services/math/polynomial';
import { computeStep, createStep, type Derivation } from '../../core';
import { convertEquationToLine } from '../line/lineForms';
import {
  containsUnknown,
  getRightConstant,
  isLoneLetter,
  isolateUnknown,
} from '../moves/isolation';
import { convertRelationToExpr, type Relation } from '../moves/relation';
import { createRewriting, prependSteps } from '../moves/rewriting';
import { expandSides, simplifyRelation } from '../moves/simplification';
import type { Axes } from '../shared/axes';
import { findSecondUnknown, selectStableEquation, substituteAndSolve } from './backSubstitution';
import {
  concludeFromStatement,
  createUniqueOutcome,
  getOtherLetter,
  labelEquationSteps,
  type System,
  type SystemOutcome,
} from './system';

/** An unknown that one of the equations can be solved for. */
interface Pivot {
  readonly equationIndex: number;
  readonly letter: string;
  readonly effort: number;
}

const EFFORT = { alreadyAlone: 0, onlyUnknown: 1, noDivision: 2, wholeQuotients: 3, fractions: 4 };

/** `omitsAlreadySolvedStep` is for a working that has just isolated the unknown itself. */
export function solveBySubstitution(
  { equations, axes }: System,
  { omitsAlreadySolvedStep = false } = {}
): Derivation<SystemOutcome> {
  // Clearing the fractions of y = x/2 + 1 would undo the form that this method needs.
  const prepared = equations.map((equation) =>
    axes.some((letter) => isSolvedFor(equation.result, letter))
      ? expandSides(equation)
      : simplifyRelation(equation)
  );
  const relations = prepared.map(({ result }) => result);
  const { equationIndex, letter, effort } = findEasiestPivot(relations, axes);
  const otherIndex = 1 - equationIndex;
  const unknown = getOtherLetter(axes, letter);

  const isolated = isolateUnknown(createRewriting(relations[equationIndex]), letter);
  const replacement = { letter, expr: createReplacementExpr(isolated.result) };
  const solved = substituteAndSolve(relations[otherIndex], otherIndex, replacement, unknown);
  const choice = createStep(
    createMessage(
      effort === EFFORT.alreadyAlone
        ? 'equations.move.alreadySolved'
        : 'equations.substitution.choose',
      { unknown: createSymbol(letter) }
    ),
    convertRelationToExpr(relations[equationIndex])
  );
  const omitsChoice = omitsAlreadySolvedStep && effort === EFFORT.alreadyAlone;
  const steps = [
    ...prepared.flatMap((equation, index) => labelEquationSteps(equation.steps, index)),
    ...labelEquationSteps(omitsChoice ? [] : [choice], equationIndex),
    ...isolated.steps,
    ...solved.steps,
  ];
  if (!containsUnknown(solved.result, unknown)) {
    return prependSteps(steps, concludeFromStatement(solved.result));
  }
  const value = getRightConstant(solved.result);
  const stableIndex = selectStableEquation(relations, equationIndex, [unknown, letter], value);
  return prependSteps(
    steps,
    stableIndex === equationIndex
      ? substituteBack(isolated.result, solved.result, letter, axes)
      : findSecondUnknown(createRewriting(solved.result), unknown, relations, stableIndex, axes)
  );
}

function isSolvedFor({ sides }: Relation, letter: string): boolean {
  return sides.some(
    (side, index) => isLoneLetter(side, letter) && getDegree(sides[1 - index], letter) === 0
  );
}

function findEasiestPivot(relations: readonly Relation[], axes: Axes): Pivot {
  return relations
    .flatMap((relation, equationIndex) =>
      axes.map((letter) => ({ equationIndex, letter, effort: rateEffort(relation, letter, axes) }))
    )
    .reduce((easiest, pivot) => (pivot.effort < easiest.effort ? pivot : easiest));
}

function rateEffort(relation: Relation, letter: string, axes: Axes): number {
  const line = convertEquationToLine(relation, axes);
  const letterIndex = axes.indexOf(letter);
  const coefficient = line[letterIndex];
  if (isZero(coefficient)) return Infinity;
  if (isSolvedFor(relation, letter)) return EFFORT.alreadyAlone;
  if (isZero(line[1 - letterIndex])) return EFFORT.onlyUnknown;
  const magnitude = Math.abs(coefficient.double);
  if (magnitude === 1) return EFFORT.noDivision;
  const dividesAll = line.every((value) => getInteger(divideValues(value, coefficient)) !== null);
  return dividesAll ? EFFORT.wholeQuotients : EFFORT.fractions + magnitude;
}

/** The right side of `isolated`, in brackets unless it is a number. */
function createReplacementExpr({ sides: [, right] }: Relation): Expr {
  const operand = convertTermsToExpr(right);
  return operand.kind === 'number' ? operand : { kind: 'group', operand };
}

/** `isolated` gives `letter` in terms of the other unknown, whose value `solved` gives. */
function substituteBack(
  isolated: Relation,
  solved: Relation,
  letter: string,
  axes: Axes
): Derivation<SystemOutcome> {
  const unknown = getOtherLetter(axes, letter);
  const value = getRightConstant(solved);
  const explanation = createMessage('equations.substitution.putBack', {
    value: createNumber(value),
    unknown: createSymbol(unknown),
    letter: createSymbol(letter),
  });
  const step = computeStep(explanation, convertRelationToExpr(isolated), { [unknown]: value });
  return {
    result: createUniqueOutcome(axes, { [unknown]: value, [letter]: step.value }),
    steps: containsUnknown(isolated, unknown) ? [step] : [],
  };
}
