import { solve } from '@/services/solver/solve';
import { printMessage } from '@test/support/printing';
import { solveSystem, solveText } from './support';

test.each([
  ['linear-equation', '2x+1', /needs an equals sign/],
  ['linear-equation', 'x=1=2', /one equals sign/],
  ['linear-equation', '1+1=2', /no unknown/],
  ['linear-equation', 'a+b+c=1', /several: a, b, c/],
  ['linear-equation', 'x^3=8', /degree 3/],
  ['linear-equation', '6/x=2', /denominator/],
  ['linear-inequality', '2x+1', /needs one of the signs/],
  ['linear-inequality', '1<x<2<3', /one or two of the signs/],
  ['quadratic-inequality', '1<x^2<4', /must be linear/],
  ['linear-parameter', 'ax+b=0', /x and one other letter/],
  ['linear-parameter', '(m^3+m+1)x=1', /degree 3 in the parameter/],
  ['quadratic-standard-form', 'y=x^3', /not a quadratic function/],
  ['linear-standard-form', 'xy=1', /not the equation of a line/],
])('%s refuses %s by name', (solverId, text, sentence) => {
  expect(printMessage(solveText(solverId, text))).toMatch(sentence);
});

test.each([
  ['linear-equation', 'x^2=4', 'quadratic-equation'],
  ['linear-equation', '2x<4', 'linear-inequality'],
  ['linear-equation', 'mx=4', 'linear-parameter'],
  ['linear-equation', 'x+y=4', 'linear-standard-form'],
  ['linear-inequality', 'x^2<4', 'quadratic-inequality'],
  ['quadratic-equation', 'x(x+1)=x^2', 'linear-equation'],
  ['quadratic-equation', 'y=x^2', 'quadratic-standard-form'],
  ['quadratic-inequality', 'x^2=4', 'quadratic-equation'],
  ['linear-parameter', 'mx^2=1', 'quadratic-parameter'],
  ['quadratic-parameter', 'x^2=1', 'quadratic-equation'],
  ['quadratic-standard-form', 'y=2x', 'linear-standard-form'],
])('%s redirects %s to %s', (solverId, text, targetId) => {
  expect(solveText(solverId, text).redirect).toMatchObject({
    solverId: targetId,
    inputs: { text },
  });
});

test.each([
  ['quadratic-equation', { a: 0, b: 2, c: 3 }, 'linear-equation', { a: 2, b: 3 }],
  [
    'quadratic-inequality',
    { a: 0, b: 2, c: 3, relation: '>' },
    'linear-inequality',
    { a: 2, b: 3, relation: '>' },
  ],
  ['quadratic-standard-form', { a: 0, b: 2, c: 3 }, 'linear-slope-intercept', { m: 2, b: 3 }],
  [
    'quadratic-parameter',
    { a1: 0, a0: 0, b1: 1, b0: 2, c1: 3, c0: 4 },
    'linear-parameter',
    { a1: 1, a0: 2, b1: 3, b0: 4 },
  ],
])('%s redirects %j to %s', (solverId, inputs, targetId, targetInputs) => {
  const { redirect } = solve(solverId, 'coefficients', null, inputs);
  expect(redirect).toEqual({
    solverId: targetId,
    mode: 'coefficients',
    method: null,
    inputs: targetInputs,
  });
});

test.each([
  ['x+y=1', 'xy=2', 'second'],
  ['1/x+y=1', 'x=2', 'first'],
  ['x+y=1', 'x-y', 'second'],
])('the system %s and %s is refused at the field %s', (first, second, fieldKey) => {
  expect(solveSystem(first, second).issues).toMatchObject([{ fieldKey }]);
});

test('a system names its three unknowns', () => {
  expect(printMessage(solveSystem('x+y=1', 'x+z=2'))).toMatch(/x, y, z/);
});
