import fc from 'fast-check';
import { solve } from '@/services/solver/solve';
import {
  coordinateArbitrary,
  expectClose,
  getAnswer,
  pointArbitrary,
} from '@test/support/coordinates';

// Each run works a whole problem in exact arithmetic, so the default of 100 runs is slow.
fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: 30 });

const radiusArbitrary = fc.integer({ min: 1, max: 200 }).map((tenths) => tenths / 10);
const circleArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary, radiusArbitrary);
const lineArbitrary = fc
  .tuple(coordinateArbitrary, coordinateArbitrary, coordinateArbitrary)
  .filter(([a, b]) => a !== 0 || b !== 0);

/** Solves in the default mode, and discards a run whose inputs have no solution. */
function solveOrDiscard(solverId, inputs) {
  const solution = solve(solverId, null, null, inputs);
  expect(solution.message?.key).not.toBe('solve.internalError');
  fc.pre(solution.status === 'ok');
  return solution;
}

function getBranchAnswers(solution, key) {
  return solution.branches.map((_, branchIndex) => getAnswer(solution, key, branchIndex));
}

function computeDistance([x1, y1], [x2, y2]) {
  return Math.hypot(x2 - x1, y2 - y1);
}

function computeSignedDistance([x, y], [a, b, c]) {
  return (a * x + b * y + c) / Math.hypot(a, b);
}

function projectOnLine([x, y], [a, b, c]) {
  const offset = (a * x + b * y + c) / (a * a + b * b);
  return [x - a * offset, y - b * offset];
}

function expectOnLine(point, line) {
  expectClose(projectOnLine(point, line), point);
}

function expectOnCircle(point, [a, b, radius]) {
  expectClose(computeDistance(point, [a, b]), radius);
}

test('the line through two points contains both', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (A, B) => {
      const line = getAnswer(solveOrDiscard('line-through-points', { A, B }), 'line');
      [A, B].forEach((point) => expectOnLine(point, line));
    })
  );
});

test('the intersection lies on both lines', () => {
  fc.assert(
    fc.property(lineArbitrary, lineArbitrary, (k, l) => {
      const point = getAnswer(solveOrDiscard('intersection-point', { k, l }), 'point');
      [k, l].forEach((line) => expectOnLine(point, line));
    })
  );
});

test('the distance to a line is the distance to the foot', () => {
  fc.assert(
    fc.property(lineArbitrary, pointArbitrary, (k, P) => {
      const solution = solveOrDiscard('point-line-distance', { k, P });
      expectClose(getAnswer(solution, 'distance'), computeDistance(P, getAnswer(solution, 'foot')));
    })
  );
});

test('reflecting twice over a line gives the start', () => {
  fc.assert(
    fc.property(lineArbitrary, pointArbitrary, (k, P) => {
      const image = getAnswer(solveOrDiscard('axial-symmetry', { k, P }), 'image');
      expectClose(getAnswer(solveOrDiscard('axial-symmetry', { k, P: image }), 'image'), P);
    })
  );
});

test('reflecting a circle twice over a point gives the start', () => {
  fc.assert(
    fc.property(circleArbitrary, pointArbitrary, (circle, S) => {
      const reflectCircle = (original) =>
        getAnswer(solveOrDiscard('circle-point-reflection', { circle: original, S }), 'circle');
      expectClose(reflectCircle(reflectCircle(circle)), circle);
    })
  );
});

test('the perpendicular bisector reflects one end onto the other', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (A, B) => {
      const k = getAnswer(solveOrDiscard('perpendicular-bisector', { A, B }), 'line');
      expectClose(getAnswer(solveOrDiscard('axial-symmetry', { k, P: A }), 'image'), B);
    })
  );
});

test('the arms of an angle leave its bisector at opposite angles', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, pointArbitrary, (A, B, C) => {
      const line = getAnswer(solveOrDiscard('angle-bisector', { A, B, C }), 'line');
      const computeSine = (end) => computeSignedDistance(end, line) / computeDistance(B, end);
      expectClose(computeSine(A), -computeSine(C));
    })
  );
});

test('a point of a bisector of two lines is equally far from both', () => {
  fc.assert(
    fc.property(lineArbitrary, lineArbitrary, pointArbitrary, (k, l, anyPoint) => {
      const solution = solveOrDiscard('line-angle-bisectors', { k, l });
      for (const bisector of getBranchAnswers(solution, 'line')) {
        const point = projectOnLine(anyPoint, bisector);
        const distances = [k, l].map((line) => Math.abs(computeSignedDistance(point, line)));
        expectClose(distances[0], distances[1]);
      }
    })
  );
});

test('the circle through three points passes through them', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, pointArbitrary, (A, B, C) => {
      const circle = getAnswer(solveOrDiscard('circle-three-points', { A, B, C }), 'circle');
      [A, B, C].forEach((point) => expectOnCircle(point, circle));
    })
  );
});

test('each circle from a radius and two points passes through them', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, radiusArbitrary, (A, B, r) => {
      const solution = solveOrDiscard('circle-radius-two-points', { A, B, r });
      for (const circle of getBranchAnswers(solution, 'circle')) {
        [A, B].forEach((point) => expectOnCircle(point, circle));
      }
    })
  );
});

test('the common points of a circle and a line lie on both', () => {
  fc.assert(
    fc.property(circleArbitrary, lineArbitrary, (circle, k) => {
      const points = getAnswer(solveOrDiscard('circle-line-position', { circle, k }), 'points');
      fc.pre(points.length > 0);
      points.forEach((point) => expectOnCircle(point, circle));
      points.forEach((point) => expectOnLine(point, k));
    })
  );
});

test('the common points of two circles lie on both', () => {
  fc.assert(
    fc.property(circleArbitrary, circleArbitrary, (first, second) => {
      const points = getAnswer(solveOrDiscard('two-circles-position', { first, second }), 'points');
      fc.pre(points?.length > 0);
      points.forEach((point) => expectOnCircle(point, first));
      points.forEach((point) => expectOnCircle(point, second));
    })
  );
});

test('a tangent lies at distance r from the center', () => {
  fc.assert(
    fc.property(circleArbitrary, pointArbitrary, (circle, P) => {
      const [a, b, radius] = circle;
      const solution = solveOrDiscard('circle-tangent', { circle, P });
      for (const tangent of getBranchAnswers(solution, 'line')) {
        expectClose(Math.abs(computeSignedDistance([a, b], tangent)), radius);
      }
    })
  );
});

test('a tangent passes through the given point and its point of contact', () => {
  fc.assert(
    fc.property(circleArbitrary, pointArbitrary, (circle, P) => {
      const solution = solveOrDiscard('circle-tangent', { circle, P });
      getBranchAnswers(solution, 'line').forEach((tangent, branchIndex) => {
        expectOnLine(P, tangent);
        expectOnLine(getAnswer(solution, 'point', branchIndex), tangent);
      });
    })
  );
});

test('completing the squares undoes multiplying them out', () => {
  fc.assert(
    fc.property(circleArbitrary, (circle) => {
      const [D, E, F] = getAnswer(solveOrDiscard('circle-standard-form', { circle }), 'general');
      expectClose(getAnswer(solveOrDiscard('circle-general-form', { D, E, F }), 'circle'), circle);
    })
  );
});
