import { createMessage, createTable, formula, type Expr } from '@/services/math';
import { createStep, type Step } from '../core';
import { GCD_SYMBOL } from './integerExpressions';

/** The Euclidean algorithm over positive integers: one step for each number after the first. */
export function createEuclideanSteps([first, ...others]: readonly number[]): Step[] {
  const steps: Step[] = [];
  let runningGcd = first;
  for (const integer of others) {
    const larger = Math.max(runningGcd, integer);
    const smaller = Math.min(runningGcd, integer);
    const { divisions, gcd } = divideRepeatedly(larger, smaller);
    const key = steps.length === 0 ? 'algebra.euclid.start' : 'algebra.euclid.continue';
    const table = createTable(
      'lines',
      divisions.map((division) => [division])
    );
    steps.push(
      createStep(createMessage(key, { larger, smaller }), table, formula`${GCD_SYMBOL} = ${gcd}`)
    );
    runningGcd = gcd;
    // No further number can make the GCD smaller than 1.
    if (gcd === 1) break;
  }
  return steps;
}

function divideRepeatedly(dividend: number, divisor: number): { divisions: Expr[]; gcd: number } {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  if (remainder === 0)
    return { divisions: [formula`${dividend} = ${quotient} * ${divisor}`], gcd: divisor };
  const { divisions, gcd } = divideRepeatedly(divisor, remainder);
  return {
    divisions: [formula`${dividend} = ${quotient} * ${divisor} + ${remainder}`, ...divisions],
    gcd,
  };
}
