import { solve } from '@/services/solver/solve';
import { expectClose, getAnswer } from '@test/support/coordinates';

// These inputs give radicands that are too large for an exact form, so the results are doubles.

function getSlope(solution, branchIndex = 0) {
  const [a, b] = getAnswer(solution, 'line', branchIndex);
  return -a / b;
}

test('circles whose common chord is nearly vertical', () => {
  const inputs = { first: [100000.017, 0.003, 50000.014], second: [-0.008, 0.007, 50000.014] };
  const points = getAnswer(solve('two-circles-position', null, null, inputs), 'points');
  expectClose(
    points.map(([, y]) => y),
    [-12.242450173403432, 12.252450173403432]
  );
});

test('the point of contact of a tiny, distant circle', () => {
  const inputs = { circle: [100000.017, 0.003, 0.001], P: [-0.008, 0.007] };
  expectClose(getAnswer(solve('circle-tangent', null, null, inputs), 'point'), [100000.017, 0.002]);
});

test('the slope of a tangent to a tiny, distant circle', () => {
  const inputs = { circle: [77179, 75627, 0.001], P: [71462, -30377] };
  const halfOpening = Math.asin(0.001 / Math.hypot(5717, 106004));
  const expected = Math.tan(Math.atan2(106004, 5717) + halfOpening);
  expectClose(getSlope(solve('circle-tangent', null, null, inputs)), expected);
});

test('the bisector of a nearly straight angle', () => {
  const inputs = { A: [-0.004, 21109.153], B: [0, 0], C: [0.017, -67028.652] };
  const expected = (0.004 / 21109.153 + 0.017 / 67028.652) / 2;
  expectClose(getSlope(solve('angle-bisector', null, null, inputs)) / expected, 1);
});

test('the bisectors of nearly parallel lines are perpendicular', () => {
  const inputs = { k: [100000.014, 100000.015, 0], l: [100000.01, 100000.005, 0] };
  const solution = solve('line-angle-bisectors', null, null, inputs);
  expectClose(getSlope(solution, 0) * getSlope(solution, 1), -1);
});

test('a tiny angle between inexact arms keeps its digits', () => {
  const inputs = { A: ['∛2', 0], B: [0, 0], C: ['∛2', '1e-9∛2'] };
  const [angle] = solve('angle-three-points', null, null, inputs).branches[0].answers;
  expect(angle.data.value.double / 5.729577951308232e-8).toBeCloseTo(1, 12);
});
