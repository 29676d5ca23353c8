import { solve } from '@/services/solver/solve';
import { printExpr } from '@test/support/printing';

test.each([
  ['linear-inequality', { text: '2n<6' }, ['n']],
  ['quadratic-equation', { text: 't^2=4' }, ['t']],
  ['quadratic-inequality', { text: 't^2<4' }, ['t']],
  ['linear-system', { first: 'a+b=3', second: 'a-b=1' }, ['a', 'b']],
  ['linear-standard-form', { text: 's=2t+1' }, ['t', 's']],
  ['quadratic-standard-form', { text: 'h=20t-5t^2' }, ['t', 'h']],
])('the graph of %s %j has the axes %j', (solverId, inputs, expected) => {
  const { graph } = solve(solverId, 'text', null, inputs);
  expect(graph.axisSymbols.map((symbol) => printExpr(symbol))).toEqual(expected);
});
