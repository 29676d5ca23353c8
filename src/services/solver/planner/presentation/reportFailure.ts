import {
  createMessage,
  substituteSymbols,
  type Expr,
  type RelationOperator,
} from '@/services/math';
import { createStep, InputError, type Inputs, type SolveRequest, type Working } from '../../core';
import { isBlank } from '../../core/readFields';
import { VIOLATION_KINDS } from '../constraints/violations';
import type { Rule } from '../model/model';
import type { Failure } from '../search/searchSolutions';
import { createScope } from '../state/scope';
import { getKnown, listRequiredSymbols } from '../state/state';

const NEGATED_OPERATORS: Partial<Record<RelationOperator, RelationOperator>> = {
  '<': '≥',
  '≤': '>',
  '>': '≤',
  '≥': '<',
  '≠': '=',
};

/** Reports the failure that names the cause best: as `noSolution`, or by throwing InputError. */
export function reportFailure(failures: readonly Failure[], inputs: Inputs): Working {
  const getRank = ({ violation }: Failure): number => VIOLATION_KINDS.indexOf(violation.kind);
  const [failure] = [...failures].sort((left, right) => getRank(left) - getRank(right));
  const { state, violation, failedMove } = failure;
  const { rule, message } = violation;
  const knowns = listRequiredSymbols(state, violation.symbols).map((symbol) =>
    getKnown(state, symbol)
  );
  const moves = [failedMove, ...knowns.map(({ move }) => move)].flatMap((move) => move ?? []);
  // A derived value that breaks a rule, such as a size limit, does exist.
  const quantities = rule ? [] : moves.map(({ symbol }) => state.model.quantities[symbol]);
  const [noSolutionKey] = [...moves, ...quantities].flatMap((source) => source.noSolutionKey ?? []);
  if (!noSolutionKey && !rule?.isNoSolution) throw createInputError(failure, inputs);

  const negation = rule ? negateRule(rule) : null;
  const { substitutions } = createScope(state, violation);
  return {
    status: 'noSolution',
    message: noSolutionKey ? createMessage(noSolutionKey) : message,
    steps: [
      ...new Set(knowns.flatMap((known) => known.getSteps())),
      ...(failedMove?.explainFailure().steps ?? []),
      createStep(message, negation, negation && substituteSymbols(negation, substitutions)),
    ],
    branches: [],
  };
}

function negateRule({ expr }: Rule): Expr {
  return { ...expr, operators: [NEGATED_OPERATORS[expr.operators[0]] ?? '≠'] };
}

function createInputError({ state, violation }: Failure, inputs: Inputs): InputError {
  const { kind, message, symbols, rule } = violation;
  const keys = symbols.map((symbol) => state.model.quantities[symbol].key);
  const isAboutOneField = kind !== 'noRoot' && keys.length === 1 && !isBlank(inputs[keys[0]]);
  const fieldKey = isAboutOneField ? keys[0] : undefined;
  return new InputError({ message, fieldKey }, rule ? createRedirect(rule, inputs) : null);
}

function createRedirect({ redirect }: Rule, inputs: Inputs): SolveRequest | null {
  if (!redirect) return null;
  const entries = Object.entries({ ...redirect.keys, unit: 'unit' })
    .filter(([key]) => !isBlank(inputs[key]))
    .map(([key, targetKey]) => [targetKey, inputs[key]]);
  const { solverId } = redirect;
  return { solverId, mode: 'any', method: null, inputs: Object.fromEntries(entries) };
}
