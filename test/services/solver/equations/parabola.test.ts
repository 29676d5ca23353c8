import { solve } from '@/services/solver/solve';
import { printAnswer, printSteps } from '@test/support/printing';
import { solveText } from './support';

describe.each([
  ['quadratic-standard-form', 'coefficients', { a: -2, b: 4, c: 6 }],
  ['quadratic-standard-form', 'text', { text: 'g(x)=6+4x-2x^2' }],
  ['quadratic-standard-form', 'text', { text: '(6-2x)(x+1)' }],
  ['quadratic-standard-form', 'text', { text: 'Y-8=-2(X-1)^2' }],
  ['quadratic-vertex-form', 'coefficients', { a: -2, p: 1, q: 8 }],
  ['quadratic-factored-form', 'coefficients', { a: -2, x1: 3, x2: -1 }],
  ['parabola-from-points', 'vertex-point', { V: [1, 8], P: [2, 6] }],
  ['parabola-from-points', 'three-points', { A: [0, 6], B: [3, 0], C: [4, -10] }],
])('%s, %s %j', (solverId, mode, inputs) => {
  test('gives the whole study of y = −2x² + 4x + 6', () => {
    const solution = solve(solverId, mode, null, inputs);
    const texts = solution.branches[0].answers.map(({ key }) => [key, printAnswer(solution, key)]);
    expect(Object.fromEntries(texts)).toEqual({
      roots: 'x₁ = −1; x₂ = 3',
      vertex: '(1, 8)',
      standardForm: 'y = −2x² + 4x + 6',
      vertexForm: 'y = −2(x − 1)² + 8',
      factoredForm: 'y = −2(x + 1)(x − 3)',
      discriminant: 'Δ = 64',
      yIntercept: '6',
      increasing: 'x ∈ (−∞, 1]',
      decreasing: 'x ∈ [1, ∞)',
      positive: 'x ∈ (−1, 3)',
      negative: 'x ∈ (−∞, −1) ∪ (3, ∞)',
      range: 'y ∈ (−∞, 8]',
      a: 'a = −2',
      b: 'b = 4',
      c: 'c = 6',
    });
  });
});

test('a function without roots is ok', () => {
  expect(solveText('quadratic-standard-form', 'y=x^2+1').status).toBe('ok');
});

test('a function keeps its own letters', () => {
  const solution = solveText('quadratic-standard-form', 'h=20t-5t^2');
  expect(printAnswer(solution, 'vertexForm')).toBe('h = −5(t − 2)² + 20');
});

test.each([
  ['y=2(x-1)^2+3', /read off its vertex/],
  ['y=2(x-1)(x+3)', /factored form shows them/],
])('the given form of %s is used', (text, sentence) => {
  expect(printSteps(solveText('quadratic-standard-form', text)).join()).toMatch(sentence);
});

test.each([
  ['three-points', { A: [0, 0.1], B: [1, 0.2], C: [2, 0.3] }, 'noSolution'],
  ['three-points', { A: [0, 1], B: [1, 2], C: [0, 3] }, 'invalid'],
  ['vertex-point', { V: [1, 2], P: [3, 2] }, 'noSolution'],
  ['vertex-point', { V: [1, 2], P: [1, 5] }, 'invalid'],
])('%s %j has the status %s', (mode, inputs, status) => {
  expect(solve('parabola-from-points', mode, null, inputs).status).toBe(status);
});

test('an inexact vertex form far from the y-axis keeps its vertex', () => {
  const solution = solve('quadratic-vertex-form', null, null, { a: '√π', p: 2e7, q: 5 });
  const vertex = solution.branches[0].answers.find(({ key }) => key === 'vertex');
  expect(vertex.data.values[1].double).toBeCloseTo(5, 12);
});
