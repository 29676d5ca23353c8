import {
  createChain,
  createLinearCombination,
  createList,
  createMessage,
  createTable,
  formula,
} from '@/services/math';
import { createStep, type Derivation } from '../core';
import {
  collectSteps,
  createTuple,
  deriveQuantity,
  isZeroVector,
  nameVectorExpression,
  substituteValues,
  type Tuple,
} from '../core/coordinates';

/** Expands the determinant of two 3D vectors along its row of unit vectors. */
export function deriveCrossProduct(first: Tuple, second: Tuple): Derivation<Tuple> {
  const symbol = createList('cross', [first.symbol, second.symbol]);
  const basis = [formula`vec i`, formula`vec j`, formula`vec k`];
  const determinant = createTable('determinant', [basis, first.components, second.components]);
  const setupStep = createStep(
    createMessage('vectors.step.determinant'),
    createChain([symbol, determinant, substituteValues(determinant)])
  );

  const cofactors = [formula`x`, formula`y`, formula`z`].map((axis, columnIndex) => {
    const rows = [first, second].map(({ components }) =>
      components.filter((_, index) => index !== columnIndex)
    );
    const [[a, b], [c, d]] = rows;
    const minor = createTable('determinant', rows);
    const params = { unit: basis[columnIndex] };
    return columnIndex === 1
      ? deriveQuantity(
          createMessage('vectors.step.negatedMinor', params),
          formula`${axis} = -${minor} = -(${a} ${d} - ${b} ${c})`
        )
      : deriveQuantity(
          createMessage('vectors.step.minor', params),
          formula`${axis} = ${minor} = ${a} ${d} - ${b} ${c}`
        );
  });

  const values = cofactors.map((cofactor) => cofactor.result.value);
  const product = createTuple(nameVectorExpression(symbol), values);
  const combination = createLinearCombination(values.map((value, index) => [value, basis[index]]));
  const resultStep = isZeroVector(product)
    ? createStep(
        createMessage('vectors.step.zeroCrossProduct'),
        createChain([symbol, createList('vector', values)])
      )
    : createStep(
        createMessage('vectors.step.crossProduct'),
        createChain([symbol, combination, createList('vector', values)])
      );
  return { result: product, steps: [setupStep, ...collectSteps(...cofactors), resultStep] };
}
