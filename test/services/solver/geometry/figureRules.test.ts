import { printMessage } from '@test/support/printing';
import { solveKnowns } from '@test/support/solveKnowns';

test.each([
  ['square a=-2', 'Enter a value greater than 0.'],
  ['spherical-cap a=0 h=2', 'Enter a value greater than 0.'],
  ['right-triangle a=2 alpha=95', 'Enter an angle greater than 0° and less than 90°.'],
  ['triangle a=0.1 b=0.2 c=0.3', 'These lengths cannot form a triangle.'],
  [
    'triangle a=2 alpha=100 beta=80',
    'Two angles of a triangle must add up to less than a straight angle.',
  ],
  ['triangle a=3 b=4 ha=5', 'A height cannot be longer than a side that it starts from.'],
  [
    'triangle a=3 b=4 area=7',
    'These values give sin γ = 7/6, but no angle has a sine or cosine above 1 or below −1.',
  ],
  [
    'triangle perimeter=10 area=9',
    'The triangle’s area is too large. Even an equilateral triangle with its perimeter has less.',
  ],
  ['right-triangle a=5 c=4', 'The hypotenuse must be longer than each leg.'],
  ['rectangle a=6 perimeter=10', 'The perimeter is too short for the other lengths.'],
  [
    'rectangle perimeter=20 area=26',
    'The area is too large. Even a square with the other value has less.',
  ],
  ['parallelogram a=5 b=3 e=8', 'This diagonal cannot form a triangle with the two sides.'],
  [
    'kite a=3 b=10 beta=30',
    'With these values the diagonals do not cross inside the figure, so it is not a kite.',
  ],
  [
    'trapezoid a=4 b=4 h=1',
    'The bases of a trapezoid must differ. With equal bases, use Parallelogram.',
  ],
  [
    'trapezoid a=9 b=4 c=2 d=3',
    'The legs are too short to bridge the difference between the bases.',
  ],
  [
    'right-trapezoid a=4 b=6 alpha=60',
    'The angle must be acute at the longer base and obtuse at the shorter one. Try swapping the bases.',
  ],
  [
    'right-trapezoid a=9 h=2 area=6',
    'No such figure exists. These values give b = −3, but that must be greater than 0.',
  ],
  ['regular-polygon n=0 a=1', 'A polygon has at least 3 sides.'],
  [
    'regular-polygon a=2 perimeter=9',
    'No such figure exists. These values give n = 4.5, but that must be a whole number.',
  ],
  [
    'regular-polygon r=9.9 R=10',
    'No such figure exists. These values give n ≈ 22.1959, but that must be a whole number.',
  ],
  ['circle-sector r=1 alpha=360', 'Enter an angle greater than 0° and less than 360°.'],
  ['circle-sector r=1 arc=7', 'The arc must be shorter than the whole circle.'],
  ['circle-sector arc=3 chord=4', 'The chord must be shorter than its arc.'],
  ['ellipse a=2 eccentricity=1', 'The eccentricity of an ellipse must be less than 1.'],
  ['annulus R=2 r=3', 'The inner radius must be smaller than the outer radius.'],
  ['cylinder r=3 surface=10', 'The surface area must be more than twice the area of the base.'],
  ['cone r=5 l=4', 'The slant height must be longer than the radius.'],
  [
    'cone l=1 volume=100',
    'No such figure exists. With these values, no possible r satisfies l² = r² + h².',
  ],
  ['truncated-cone R=2 r=3 h=1', 'The top radius must be smaller than the bottom radius.'],
  [
    'spherical-wedge lateral=8 surface=10',
    'No such figure exists. These values give α ≈ 360.0000°, but that angle must lie between 0° and 360°.',
  ],
  ['spherical-cap R=2 h=5', 'The height cannot be more than the diameter of the sphere.'],
  [
    'square-pyramid a=10 l=4',
    'The face height is too short for the faces to meet above this base.',
  ],
  ['cube a=1e150', 'A number here is too large. The limit is about 10^308.'],
  ['cube a=1e-150', 'A number here is too close to zero. The limit is about 10^−308.'],
  ['triangle a=3', 'Not enough is known. Fill in more of the values.'],
  ['triangle a=5 b=6', 'Not enough is known. Add one of these: c, α, β, γ, P, A.'],
  ['rectangle a=3', 'Not enough is known. Add one of these: b, d, P, A, R.'],
  ['hexagon', 'Not enough is known. Add one of these: a, P, A, r, R, d.'],
  [
    'cone r=3 h=4 volume=37.8',
    'This does not agree with the other values, which give V = 12π ≈ 37.6991.',
  ],
])('%s is refused', (request, expected) => {
  const solution = solveKnowns(request);
  expect([solution.status, printMessage(solution)]).toEqual(['invalid', expected]);
});

test.each([
  ['triangle a=1 b=5 c=0', 'c'],
  ['regular-polygon n=2 a=1', 'n'],
  ['cone r=3 h=4 volume=50', 'volume'],
  ['right-triangle a=4 b=5 c=6', 'c'],
  ['square a=1 d=1', 'd'],
  ['triangle a=1 b=2 c=7', undefined],
])('the issue of %s is at the field %s', (request, expected) => {
  expect(solveKnowns(request).issues[0].fieldKey).toBe(expected);
});

test.each([
  ['truncated-cone R=3 r=3 l=4 unit=meter', 'cylinder', { r: '3', h: '4', unit: 'meter' }],
  ['trapezoid a=5 b=5 h=2', 'parallelogram', { a: '5', ha: '2' }],
  ['isosceles-trapezoid a=5 b=5 c=2', 'rectangle', { a: '5', b: '2' }],
])('%s redirects to %s', (request, solverId, inputs) => {
  expect(solveKnowns(request).redirect).toEqual({ solverId, mode: 'any', method: null, inputs });
});

test.each([
  'triangle a=3 b=8 alpha=30',
  'triangle b=4 c=5 beta=130',
  'law-of-sines a=4 b=4 alpha=90',
])('%s has no solution', (request) => {
  expect(solveKnowns(request).status).toBe('noSolution');
});
