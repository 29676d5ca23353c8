import fc from 'fast-check';
import { solve } from '@/services/solver/solve';
import {
  coordinateArbitrary,
  expectClose,
  getAnswer,
  listGraphObjects,
  pointArbitrary,
} from '@test/support/coordinates';
import { printAnswer, printMessage, printSteps } from '@test/support/printing';

const RADIANS = { angleUnit: 'rad', pi: 'exact' };

const isNonZero = (vector) => vector.some((component) => component !== 0);
const spatialVectorArbitrary = fc.tuple(
  coordinateArbitrary,
  coordinateArbitrary,
  coordinateArbitrary
);

function solveVectors(solverId, inputs, settings) {
  const dimension = (inputs.u ?? inputs.A)?.length ?? 2;
  return solve(solverId, `${dimension}d`, null, inputs, settings);
}

function computeDotProduct(first, second) {
  return first.reduce((sum, component, index) => sum + component * second[index], 0);
}

describe('answers', () => {
  // prettier-ignore
  test.each([
    ['vector-length', { u: [4, -8] }, 'length', '|u| = 4√5 ≈ 8.9443'],
    ['vector-length', { u: ['1/2', '√3/2'] }, 'length', '|u| = 1'],
    ['vector-length', { u: [0.003, 0.004] }, 'length', '|u| = 0.005'],
    ['vector-length', { u: [0, 0, -5] }, 'unit', 'e = (0, 0, −1)'],
    ['vector-addition', { u: [1, 2], v: [3, -4] }, 'sum', 'u + v = (4, −2)'],
    ['vector-addition', { u: [1, 2], v: [3, -4], s: 2, t: -1 }, 'sum', '2u − v = (−1, 8)'],
    ['vector-addition', { u: [1, 2], v: [3, -4], s: 0 }, 'sum', '0u + v = (3, −4)'],
    ['vector-subtraction', { u: [0.3, 1], v: [0.1, 1] }, 'difference', 'u − v = (0.2, 0)'],
    ['dot-product', { u: [1, 3], v: [4, 2] }, 'projection', 'p = (2, 1)'],
    ['dot-product', { u: [0, 0], v: [4, 2] }, 'projection', 'p = (0, 0)'],
    ['dot-product', { u: [0.1, 0.7], v: [-0.3, -2.1] }, 'angle', 'φ = 180°'],
    ['dot-product', { u: ['1+√2', 1], v: [1, 0] }, 'angle', 'φ = 22.5°'],
    ['vector-from-points', { A: [1, -2, 3], B: [3, 1, 9] }, 'length', '|AB| = 7'],
    ['vector-from-direction', { length: 2, direction: -90 }, 'vector', 'v = (0, −2)'],
    ['vector-from-direction', { length: '√2', direction: 495 }, 'vector', 'v = (−1, 1)'],
  ])('%s %j has the %s %s', (solverId, inputs, key, expected) => {
    expect(printAnswer(solveVectors(solverId, inputs), key)).toBe(expected);
  });

  test.each([
    [[2, 0], 0],
    [[2, 2], 45],
    [[0, 2], 90],
    [[-2, 2], 135],
    [[-2, 0], 180],
    [[-2, -2], 225],
    [[0, -2], 270],
    [[2, -2], 315],
  ])('%j has the direction %d°', (u, expected) => {
    expect(getAnswer(solveVectors('vector-length', { u }), 'direction')).toBe(expected);
  });

  test.each([
    ['vector-length', { u: [-1, -1] }, 'direction', 'θ = 5π/4 ≈ 3.9270 rad'],
    ['dot-product', { u: [1, 0], v: [0, 3] }, 'angle', 'φ = π/2 ≈ 1.5708 rad'],
    ['vector-from-direction', { length: 3, direction: 180 }, 'vector', 'v = (−3, 0)'],
  ])('%s %j follows the radian setting', (solverId, inputs, key, expected) => {
    expect(printAnswer(solveVectors(solverId, inputs, RADIANS), key)).toBe(expected);
  });

  test('the angle of nearly parallel vectors keeps its accuracy', () => {
    const solution = solveVectors('dot-product', { u: [100000, 0.001], v: [100000, 0.002] });
    expectClose(getAnswer(solution, 'angle') * 1e8, 180 / Math.PI);
  });

  test.each([
    ['vector-length', { u: [0, 0] }, 'unit'],
    ['vector-length', { u: [0, 0] }, 'direction'],
    ['dot-product', { u: [0, 0], v: [1, 2] }, 'angle'],
    ['vector-operations', { u: [1, 2, 3], v: [0, 0, 0] }, 'projection'],
  ])('%s %j says that there is no %s', (solverId, inputs, key) => {
    expect(printAnswer(solveVectors(solverId, inputs), key)).toBe(
      'None: the zero vector has no direction'
    );
  });

  test('a length that is not positive is refused at its field', () => {
    const solution = solveVectors('vector-from-direction', { length: -2, direction: 30 });
    expect([solution.issues[0].fieldKey, printMessage(solution)]).toEqual([
      'length',
      'The length must be greater than zero.',
    ]);
  });
});

describe('steps', () => {
  test('the cross product is worked as a determinant', () => {
    expect(printSteps(solveVectors('cross-product', { u: [1, 2, 2], v: [4, -1, 1] }))).toEqual([
      'Write the cross product as a determinant: the unit vectors of the axes, then a row for each vector. | u×v = |i j k; u_x u_y u_z; v_x v_y v_z| = |i j k; 1 2 2; 4 −1 1|',
      'Cover the row and the column of i. The determinant that is left gives its component. | x = |u_y u_z; v_y v_z| = u_yv_z − u_zv_y = 2·1 − 2·(−1) = 2 + 2 = 4',
      'Cover the row and the column of j. The signs alternate, so this determinant takes a minus. | y = −|u_x u_z; v_x v_z| = −(u_xv_z − u_zv_x) = −(1·1 − 2·4) = −(1 − 8) = 7',
      'Cover the row and the column of k. The determinant that is left gives its component. | z = |u_x u_y; v_x v_y| = u_xv_y − u_yv_x = 1·(−1) − 2·4 = −1 − 8 = −9',
      'Put the three components together. The result is perpendicular to both vectors. | u×v = 4i + 7j − 9k = (4, 7, −9)',
    ]);
  });

  test('only a vector with a multiple is scaled before the sum', () => {
    expect(printSteps(solveVectors('vector-addition', { u: [1, 2], v: [3, 4], t: 2 }))).toEqual([
      'To scale v, multiply each of its components by t. | b = tv = (tv_x, tv_y) = (2·3, 2·4) = (6, 8)',
      'To add two vectors, add their matching components. | u + b = (u_x + b_x, u_y + b_y) = (1 + 6, 2 + 8) = (7, 10)',
    ]);
  });
});

describe('graphs', () => {
  test('a sum is drawn tip to tail', () => {
    const { graph } = solveVectors('vector-addition', { u: [1, 3], v: [4, 2] });
    expect(graph.objects.map(({ role, params }) => [role, params])).toEqual([
      ['given', [0, 0, 1, 3]],
      ['given', [0, 0, 4, 2]],
      ['construction', [1, 3, 5, 5]],
      ['found', [0, 0, 5, 5]],
    ]);
  });

  test('the zero vector is a point', () => {
    expect(listGraphObjects(solveVectors('vector-length', { u: [0, 0] }))).toEqual(['given point']);
  });

  test('a 3D problem has no graph', () => {
    expect(solveVectors('vector-length', { u: [1, 2, 3] }).graph).toBeNull();
  });
});

describe('properties', () => {
  test('the cross product is perpendicular to both vectors', () => {
    fc.assert(
      fc.property(spatialVectorArbitrary, spatialVectorArbitrary, (u, v) => {
        const cross = getAnswer(solveVectors('cross-product', { u, v }), 'cross');
        expectClose([computeDotProduct(cross, u), computeDotProduct(cross, v)], [0, 0]);
      })
    );
  });

  test('u minus its projection on v is perpendicular to v', () => {
    fc.assert(
      fc.property(spatialVectorArbitrary, spatialVectorArbitrary.filter(isNonZero), (u, v) => {
        const projection = getAnswer(solveVectors('dot-product', { u, v }), 'projection');
        const rejection = u.map((component, index) => component - projection[index]);
        expectClose(computeDotProduct(rejection, v), 0);
      })
    );
  });

  test('the angle has the cosine that the dot product gives', () => {
    const nonZeroArbitrary = spatialVectorArbitrary.filter(isNonZero);
    fc.assert(
      fc.property(nonZeroArbitrary, nonZeroArbitrary, (u, v) => {
        const degrees = getAnswer(solveVectors('dot-product', { u, v }), 'angle');
        const cosine = computeDotProduct(u, v) / (Math.hypot(...u) * Math.hypot(...v));
        expectClose(Math.cos((degrees * Math.PI) / 180), cosine);
      })
    );
  });

  test('the length and the direction give the vector back', () => {
    fc.assert(
      fc.property(pointArbitrary.filter(isNonZero), (u) => {
        const polar = solveVectors('vector-length', { u });
        const inputs = {
          length: getAnswer(polar, 'length'),
          direction: getAnswer(polar, 'direction'),
        };
        expectClose(getAnswer(solveVectors('vector-from-direction', inputs), 'vector'), u);
      })
    );
  });
});
