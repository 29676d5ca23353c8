import { createI18n } from '@/i18n/createI18n';
import { LANGUAGE_CODES } from '@/i18n/languages';
import { isEquationQuery, readRequestEquations } from '@/services/search/equationQuery';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { printExpr } from '@test/support/printing';

test.each(['2x=4', 'x ≤ 3', '2x +', 'x²', 'x/2'])('"%s" is an equation query', (query) => {
  expect(isEquationQuery(query)).toBe(true);
});

test.each(LANGUAGE_CODES)('no solver name in %s is an equation query', (language) => {
  const { t } = createI18n(language);
  const names = SOLVER_IDS.map((solverId) => t(`solver.${solverId}`));

  expect(names.filter(isEquationQuery)).toEqual([]);
});

test('one input is read as an equation', () => {
  expect(printExpr(readRequestEquations({ inputs: { text: '2x+3=7' } }))).toBe('2x + 3 = 7');
});

test('two inputs are read as a system', () => {
  const expr = readRequestEquations({ inputs: { first: 'x+y=3', second: 'x-y=1' } });

  expect(expr.style).toBe('system');
  expect(expr.items.map((item) => printExpr(item))).toEqual(['x + y = 3', 'x − y = 1']);
});
