import { createMessage, createSymbol, type Expr, type MessageKey } from '@/services/math';
import type { ComputeOptions, Step } from '../../core';
import { isAngle, type Relation } from '../model/model';
import { getUnitLabel } from '../state/display';
import type { FailureExplanation, State } from '../state/state';

export function explainMissingRoot(symbol: string, { expr }: Relation): FailureExplanation {
  const params = { symbol: createSymbol(symbol), formula: expr };
  return { message: createMessage('planner.error.noRoot', params), steps: [] };
}

export function getComputeOptions({ model, unitSymbol }: State, symbol: string): ComputeOptions {
  const quantity = model.quantities[symbol];
  return {
    angleUnit: model.angleUnit,
    isAngle: isAngle(quantity),
    unit: getUnitLabel(quantity, unitSymbol),
  };
}

/** The parts of a step that show `relation` before it is solved for `subject`, if it has to be. */
export function describeRearrangement(
  relation: Relation,
  subject: Expr,
  sentenceKey: MessageKey = 'planner.step.solveFor'
): Pick<Step, 'premise' | 'rearrangement'> {
  const isSubject = (side: Expr): boolean =>
    side.kind === 'symbol' && subject.kind === 'symbol'
      ? side.name === subject.name
      : side === subject;
  if (relation.expr.operands.some(isSubject)) return {};
  return { premise: relation.expr, rearrangement: createMessage(sentenceKey, { symbol: subject }) };
}
