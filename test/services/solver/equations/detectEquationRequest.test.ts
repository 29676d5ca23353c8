import { detectEquationRequest } from '@/services/solver/equations/detectEquationRequest';

test.each([
  ['2t+3=7', 'linear-equation'],
  ['x² = 2x', 'quadratic-equation'],
  ['-1 < 2x ≤ 5', 'linear-inequality'],
  ['x^2>1', 'quadratic-inequality'],
  ['mx+1=m', 'linear-parameter'],
  ['x^2+kx+1=0', 'quadratic-parameter'],
  ['y=2x+1', 'linear-standard-form'],
  ['f(x)=2x+1', 'linear-standard-form'],
  ['f(x)=x^2-1', 'quadratic-standard-form'],
  ['h=20t-5t^2', 'quadratic-standard-form'],
  ['(x-1)^2+y^2=4', 'circle-general-form'],
  ['x+y=3; x-y=1', 'linear-system'],
  ['a+b=3, a-b=1', 'linear-system'],
])('%s goes to %s', (text, solverId) => {
  expect(detectEquationRequest(text, '.').solverId).toBe(solverId);
});

test.each([
  '',
  'cone',
  '2x+1',
  '2x+=',
  'x^3=1',
  '1/x=2',
  'x/0=1',
  'x^2+2y^2=1',
  'area=12',
  'x^2=y; x=y',
  'x=1; y=2; z=3',
])('"%s" goes to no solver', (text) => {
  expect(detectEquationRequest(text, '.')).toBeNull();
});

test('a decimal comma does not separate equations', () => {
  expect(detectEquationRequest('0,5x+y=1, x=2,5', ',').inputs).toEqual({
    first: '0.5x+y=1',
    second: 'x=2.5',
  });
});
