import type { QuantityDeclaration, RuleDeclaration, SystemDeclaration } from '../planner';

const AUXILIARY_NUMBER: QuantityDeclaration = { domain: 'real', dimension: 0 };
const POSITION: QuantityDeclaration = {
  labelKey: 'sequences.position',
  domain: 'count',
  dimension: 0,
};
const TERM: QuantityDeclaration = { ...AUXILIARY_NUMBER, labelKey: 'sequences.term' };
const SUM: QuantityDeclaration = { ...AUXILIARY_NUMBER, labelKey: 'sequences.sum' };
const RATIO: QuantityDeclaration = {
  ...AUXILIARY_NUMBER,
  labelKey: 'sequences.ratio',
  failureKey: 'sequences.error.noRatio',
};

/** The `terms` mode gives these two from its list. */
const LEADING_TERMS: SystemDeclaration['quantities'] = {
  a1: { ...TERM, labelKey: 'sequences.firstTerm' },
  a2: AUXILIARY_NUMBER,
};

const PROGRESSION_QUANTITIES: SystemDeclaration['quantities'] = {
  ...LEADING_TERMS,
  m: POSITION,
  am: { ...TERM, symbol: 'a_m' },
  n: {
    ...POSITION,
    failureKey: 'sequences.error.noPosition',
    noSolutionKey: 'sequences.error.notATerm',
  },
  an: { ...TERM, symbol: 'a_n' },
  sum: { ...SUM, symbol: 'S_n' },
  k: { ...POSITION, labelKey: 'sequences.extraPosition' },
  ak: { ...TERM, symbol: 'a_k' },
};

/** Above this bound, a double no longer tells an even position from an odd one with a margin. */
const POSITION_RULES = ['m', 'n', 'k'].map((symbol): RuleDeclaration => [
  `${symbol} <= 10^15`,
  'sequences.error.positionLimit',
]);

function listNonZeroRules(symbols: readonly string[]): RuleDeclaration[] {
  return symbols.map((symbol) => [`${symbol} != 0`, 'sequences.error.zero']);
}

export const ARITHMETIC_PROGRESSION: SystemDeclaration = {
  quantities: {
    ...PROGRESSION_QUANTITIES,
    d: { ...AUXILIARY_NUMBER, labelKey: 'sequences.difference' },
  },
  mainKeys: ['a1', 'd', 'n', 'an', 'sum', 'ak'],
  relations: [
    ['d = a2 - a1', 'sequences.why.difference'],
    ['a_n = a1 + (n - 1) d', 'sequences.why.arithmeticTerm'],
    ['a_m = a1 + (m - 1) d', 'sequences.why.arithmeticTerm'],
    ['a_n = a_m + (n - m) d', 'sequences.why.arithmeticGap'],
    ['S_n = n (a1 + a_n) / 2', 'sequences.why.arithmeticSum'],
    ['a_k = a1 + (k - 1) d', 'sequences.why.arithmeticTerm'],
  ],
  rules: POSITION_RULES,
};

export const GEOMETRIC_PROGRESSION: SystemDeclaration = {
  quantities: { ...PROGRESSION_QUANTITIES, q: RATIO },
  mainKeys: ['a1', 'q', 'n', 'an', 'sum', 'ak'],
  relations: [
    ['q = a2 / a1', 'sequences.why.ratio'],
    ['a_n = a1 q^(n - 1)', 'sequences.why.geometricTerm'],
    ['a_m = a1 q^(m - 1)', 'sequences.why.geometricTerm'],
    ['a_n = a_m q^(n - m)', 'sequences.why.geometricGap', { condition: 'n > m' }],
    ['a_m = a_n q^(m - n)', 'sequences.why.geometricGap', { condition: 'n < m' }],
    ['S_n = a1 (1 - q^n) / (1 - q)', 'sequences.why.geometricSum', { condition: 'q != 1' }],
    ['S_n = n a1', 'sequences.why.constantSum', { condition: 'q = 1' }],
    ['a_k = a1 q^(k - 1)', 'sequences.why.geometricTerm'],
  ],
  rules: [...POSITION_RULES, ...listNonZeroRules(['a1', 'q', 'a_m', 'a_n'])],
};

export const GEOMETRIC_SERIES: SystemDeclaration = {
  quantities: { ...LEADING_TERMS, q: RATIO, sum: { ...SUM, symbol: 'S' } },
  mainKeys: ['sum', 'a1', 'q'],
  relations: [
    ['q = a2 / a1', 'sequences.why.ratio'],
    ['S = a1 / (1 - q)', 'sequences.why.seriesSum'],
  ],
  rules: [
    ...listNonZeroRules(['a1', 'q']),
    ['S != 0', 'sequences.error.zeroSum'],
    ['abs(q) < 1', 'sequences.error.diverges', { isNoSolution: true }],
  ],
};
