import { frameGraph } from '@/services/drawing/graph/graphView';
import { createTickExpr, getTicks } from '@/services/drawing/graph/ticks';
import { createGraph } from '@/services/solver/core';
import { LABEL_SETTINGS } from '@test/support/drawings';
import { printExpr } from '@test/support/printing';

test.each([
  [0, '0'],
  [-2, '−2'],
  [0.0005, '0.0005'],
  [100000.25, '100000.25'],
  [5e7, '5·10⁷'],
  [2e-12, '2·10^(−12)'],
])('the tick %d is written %s even with 0 decimal places set', (value, expected) => {
  expect(printExpr(createTickExpr(value), { decimals: 0 })).toBe(expected);
});

test("a tick has the language's decimal mark", () => {
  expect(printExpr(createTickExpr(-1.5), { decimalMark: ',' })).toBe('−1,5');
});

test.each([
  [[0, 0, 3], '-4 -3 -2 -1 0 1 2 3 4'],
  [[0, 0, 0.002], '-0.002 -0.001 0 0.001 0.002'],
  [[0, 0, 0.3], '-0.4 -0.3 -0.2 -0.1 0 0.1 0.2 0.3 0.4'],
  [[100000, 0, 2], '99998 99999 100000 100001 100002'],
])('the circle %j gets the ticks %s', (params, expected) => {
  const graph = createGraph([{ type: 'circle', params, role: 'given' }]);
  const { xTicks } = getTicks(
    frameGraph(graph, { width: 360, height: 360 }),
    'equal',
    LABEL_SETTINGS
  );
  expect(xTicks.map(({ value }) => value).join(' ')).toBe(expected);
});
