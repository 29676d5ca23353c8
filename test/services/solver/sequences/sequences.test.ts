import { printSteps } from '@test/support/printing';
import { getAnswerDouble, printBranchAnswers, solveKnowns } from '@test/support/solveKnowns';

test.each([
  ['arithmetic-progression a1=1 d=1 n=100', 'sum', 'S₁₀₀ = 5050'],
  ['arithmetic-progression a1=0.1 d=0.2 an=0.7', 'n', 'n = 4'],
  ['arithmetic-progression m=9 am=2 n=4 an=17 k=20', 'ak', 'a₂₀ = −31'],
  ['arithmetic-progression a1=2 n=5 sum=40', 'd', 'd = 3'],
  ['arithmetic-progression terms=9;7;5 n=10', 'formula', 'a_n = −2n + 11'],
  ['arithmetic-progression a1=4 d=0 n=3', 'firstTerms', '4, 4, 4, 4, 4, …'],
  ['geometric-progression a1=5 q=1 n=4', 'sum', 'S₄ = 20'],
  ['geometric-progression a1=1 q=-2 n=4', 'formula', 'a_n = (−2)^(n − 1)'],
  ['geometric-progression a1=3 n=3 an=12', 'q', 'q = 2 or q = −2'],
  ['geometric-progression a1=3 n=3 an=3', 'sum', 'S₃ = 9 or S₃ = 3'],
  ['geometric-progression m=6 am=-96 n=3 an=12', 'q', 'q = −2'],
  ['geometric-progression a1=81 q=-1/3 an=-3', 'n', 'n = 4'],
  ['geometric-progression a1=2 q=-1 n=1000000001', 'sum', 'S_n = 2'],
  ['geometric-progression q=1 n=4 sum=12', 'a1', 'a₁ = 3'],
  ['geometric-series terms=0.9;0.09;0.009', 'sum', 'S = 1'],
  ['geometric-series a1=6 sum=4', 'q', 'q = −1/2 = −0.5'],
])('%s gives %s', (request, key, expected) => {
  expect(printBranchAnswers(solveKnowns(request), key)).toBe(expected);
});

test.each([
  ['a1=3 q=0.25 n=1000000000', 4],
  ['a1=1 q=1.000000000000001 n=100', 100],
  ['a1=1 q=-1.000000000000001 n=100', -5e-14],
])('the geometric sum for %s keeps its accuracy', (inputs, expected) => {
  expect(
    getAnswerDouble(solveKnowns(`geometric-progression ${inputs}`), 'sum') / expected
  ).toBeCloseTo(1, 9);
});

test.each([
  ['arithmetic-progression a1=1 d=2 n=-1', 'planner.error.count'],
  ['arithmetic-progression a1=1 d=2 n=1e16', 'sequences.error.positionLimit'],
  ['arithmetic-progression a1=1 d=0 an=1', 'sequences.error.repeatedTerm'],
  ['arithmetic-progression m=3 am=1 n=3 an=2', 'sequences.error.samePosition'],
  ['arithmetic-progression terms=1;3;6 n=4', 'sequences.error.notArithmetic'],
  ['geometric-progression a1=2 q=0 n=3', 'sequences.error.zero'],
  ['geometric-progression a1=2 q=3 an=0', 'sequences.error.zero'],
  ['geometric-progression a1=2 n=5 an=-32', 'sequences.error.noRatio'],
  ['geometric-progression a1=1 q=-1 an=-1', 'sequences.error.repeatedTerm'],
  ['geometric-progression q=-1 n=4 sum=3', 'sequences.error.cancellingTerms'],
  ['geometric-progression a1=1 q=2 n=1000000000', 'math.error.overflow'],
  ['geometric-progression terms=1;2;5 n=4', 'sequences.error.notGeometric'],
  ['geometric-series terms=0;3', 'sequences.error.zero'],
  ['geometric-series a1=2 sum=0', 'sequences.error.zeroSum'],
])('%s is refused with %s', (request, key) => {
  expect(solveKnowns(request)).toMatchObject({ status: 'invalid', message: { key } });
});

test.each([
  'arithmetic-progression a1=1 d=2 an=8',
  'arithmetic-progression a1=1 d=2 an=-1',
  'arithmetic-progression a1=1 d=0 an=2',
  'geometric-progression a1=1 q=-2 an=8',
  'geometric-progression a1=1 q=2 an=2^50+1',
])('%s has no position for the value', (request) => {
  expect(solveKnowns(request)).toMatchObject({
    status: 'noSolution',
    message: { key: 'sequences.error.notATerm' },
  });
});

test('the working shows the position that is not whole', () => {
  expect(solveKnowns('arithmetic-progression a1=5 d=3 an=100').steps[0].value.double).toBeCloseTo(
    98 / 3
  );
});

test.each(['a1=3 q=1', 'a1=3 q=-1.5', 'a1=3 sum=1', 'terms=1;3;9'])(
  'the series with %s diverges',
  (inputs) => {
    expect(solveKnowns(`geometric-series ${inputs}`)).toMatchObject({
      status: 'noSolution',
      message: { key: 'sequences.error.diverges' },
    });
  }
);

test('listed terms are checked, and the working ends with the general formula', () => {
  expect(printSteps(solveKnowns('arithmetic-progression terms=2;5;8 n=4'))).toEqual([
    'Each term differs from the one before it by the same amount, so the terms are arithmetic. | 5 − 2 = 8 − 5 = 3',
    'The difference is a term minus the one before it. | d = a₂ − a₁ = 5 − 2 = 3',
    'Each position after the first adds the difference once. | a_n = a₁ + (n − 1)d = 2 + (4 − 1)·3 = 2 + 3·3 = 2 + 9 = 11',
    'The sum is the number of terms times the mean of the first and the last. | S_n = n(a₁ + a_n)/2 = 4·(2 + 11)/2 = 4·13/2 = 52/2 = 26',
    'For the general formula, keep n as a letter. | a_n = a₁ + (n − 1)d = 2 + (n − 1)·3 = 3n − 1',
  ]);
});

test('the answers for the negative ratio point to the steps of their own branch', () => {
  const { steps, branches } = solveKnowns('geometric-progression a1=3 n=3 an=12');
  const indexes = branches[1].answers.flatMap(({ stepIndexes }) => stepIndexes);
  expect(new Set(indexes.map((index) => steps[index].branchIndex))).toEqual(new Set([1]));
});
