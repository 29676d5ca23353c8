import {
  createChain,
  createMessage,
  createSymbol,
  createTable,
  evaluateExpr,
  formula,
  isZero,
  substituteSymbols,
  traceArithmetic,
  type Expr,
  type Message,
  type Value,
} from '@/services/math';
import { computeStep, createStep, type ComputedStep, type Derivation } from '../../core';
import { getRightConstant } from '../moves/isolation';
import { prependSteps } from '../moves/rewriting';
import { concludeSystem, deriveRows, listColumn, type System, type SystemOutcome } from './system';

/** Each equation must contain an unknown: W = Wx = Wy = 0 also holds for 0 = 1 and 0 = 2. */
export function solveByDeterminants(system: System): Derivation<SystemOutcome> {
  const { result: rows, steps: rowSteps } = deriveRows(system);
  const [x, y] = system.axes;
  const [xColumn, yColumn] = system.axes.map((letter) => listColumn(rows, letter));
  const constants = rows.map(getRightConstant);

  const main = computeDeterminant(
    createMessage('equations.determinants.main'),
    formula`W`,
    xColumn,
    yColumn
  );
  const forX = computeReplacedDeterminant(x, constants, yColumn);
  const forY = computeReplacedDeterminant(y, xColumn, constants);
  const steps = [...rowSteps, ...main.steps, ...forX.steps, ...forY.steps];
  if (isZero(main.result)) {
    const conclusion =
      isZero(forX.result) && isZero(forY.result)
        ? concludeSystem('infinite', 'equations.determinants.allZero')
        : concludeSystem('none', 'equations.determinants.onlyMainZero');
    return prependSteps(steps, conclusion);
  }
  const xStep = applyCramersRule(x, forX.result, main.result);
  const yStep = applyCramersRule(y, forY.result, main.result);
  return {
    result: { kind: 'unique', point: [xStep.value, yStep.value] },
    steps: [...steps, xStep, yStep],
  };
}

function computeReplacedDeterminant(
  letter: string,
  left: readonly Value[],
  right: readonly Value[]
): Derivation<Value> {
  const explanation = createMessage('equations.determinants.replace', {
    unknown: createSymbol(letter),
  });
  return computeDeterminant(explanation, createSymbol(`W_${letter}`), left, right);
}

/** The arguments after `symbol` are the left and the right column. */
function computeDeterminant(
  explanation: Message,
  symbol: Expr,
  [a, c]: readonly Value[],
  [b, d]: readonly Value[]
): Derivation<Value> {
  const table = createTable('determinant', [
    [a, b],
    [c, d],
  ]);
  const products = substituteSymbols(formula`a d - c b`, { a, b, c, d });
  const value = evaluateExpr(products);
  const line = createChain([symbol, table, products, ...traceArithmetic(products), value]);
  return { result: value, steps: [createStep(explanation, line)] };
}

function applyCramersRule(letter: string, replaced: Value, main: Value): ComputedStep {
  const unknown = createSymbol(letter);
  const symbol = createSymbol(`W_${letter}`);
  return computeStep(
    createMessage('equations.determinants.divide', { unknown }),
    formula`${unknown} = ${symbol} / W`,
    { [symbol.name]: replaced, W: main }
  );
}
