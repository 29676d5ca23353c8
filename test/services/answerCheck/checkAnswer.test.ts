import { checkAnswer } from '@/services/answerCheck/checkAnswer';
import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { DEFAULT_MATH_SETTINGS, solveRequest } from '@/services/solver/solve';
import { ENGLISH, printExpr } from '@test/support/printing';

function createQuestion(solverId, mode, inputs, answerKey, settings = {}) {
  return {
    request: { solverId, mode, method: null, inputs },
    answerKey,
    settings: { ...DEFAULT_MATH_SETTINGS, ...settings },
  };
}

/** The last segment of the key of each message of the verdict. */
function getFeedback(question, text, options = ENGLISH) {
  const verdict = checkAnswer(question, { kind: 'text', text }, options);
  const messages = verdict.messages ?? [verdict.issue.message];
  return messages.map(({ key }) => key.split('.').pop()).join(' ');
}

describe('a number', () => {
  const question = createQuestion('equilateral-triangle', 'a', { a: 4 }, 'h');

  test.each([
    ['2√3', 'exact'],
    ['√12', 'exact'],
    ['h = 6/√3 cm', 'exact'],
    ['3.46', 'rounded'],
    ['3,5', 'rounded'],
    ['3.47', 'roundingError'],
    ['3.50', 'wrong'],
    ['3', 'wrong'],
    ['−2√3', 'wrongSign'],
    ['2√', 'missingAfter'],
    ['', 'empty'],
  ])('%j is %s', (text, expected) => {
    expect(getFeedback(question, text)).toBe(expected);
  });
});

describe('an angle', () => {
  const question = createQuestion('right-triangle', 'a+b', { a: 2, b: 2 }, 'alpha');

  test.each([
    ['45', 'exact'],
    ['45°', 'exact'],
    ['π/4', 'exact'],
    ['0.79 rad', 'rounded'],
    ['0.79°', 'wrong'],
  ])('%j is %s', (text, expected) => {
    expect(getFeedback(question, text)).toBe(expected);
  });
});

describe('roots', () => {
  const question = createQuestion('quadratic-equation', 'text', { text: 'x^2-2x-1=0' }, 'roots');

  test.each([
    ['1+√2; 1-√2', 'exact'],
    ['x = 1 ± √2', 'exact'],
    ['(2±√8)/2', 'exact'],
    ['{-0.41, 2.41}', 'rounded'],
    ['x1=2.41 or x2=-0.41', 'rounded'],
    ['1+√2', 'missingItem'],
    ['1±√2; 0', 'extraItem'],
    ['-1±√2', 'wrongSign'],
    ['1+√2; 7', 'partlyRight'],
  ])('%j is %s', (text, expected) => {
    expect(getFeedback(question, text)).toBe(expected);
  });

  test('reads a bare comma as a separator in English', () => {
    expect(
      getFeedback(
        createQuestion('quadratic-equation', 'text', { text: 'x^2-3x+2=0' }, 'roots'),
        '2,1'
      )
    ).toBe('exact');
  });

  test('reads a comma as the decimal mark where it is one', () => {
    expect(getFeedback(question, '2,414; -0,414', { ...ENGLISH, decimalMark: ',' })).toBe(
      'rounded'
    );
  });
});

describe('a point', () => {
  const question = createQuestion('midpoint', 'coordinates', { A: [0, 0], B: [3, 8] }, 'midpoint');

  test.each([
    ['(3/2, 4)', 'exact'],
    ['M = (1.5; 4)', 'exact'],
    ['(4, 1.5)', 'swappedOrder'],
    ['(1.5, -4)', 'wrongSign'],
    ['(1.5, 9)', 'partlyRight'],
  ])('%j is %s', (text, expected) => {
    expect(getFeedback(question, text)).toBe(expected);
  });
});

describe('a line', () => {
  const question = createQuestion(
    'line-through-points',
    'coordinates',
    { A: [0, 1], B: [3, 2] },
    'line'
  );

  test.each([
    ['y=x/3+1', 'exact'],
    ['2X-6Y=-6', 'exact'],
    ['y-2=(x-3)/3', 'exact'],
    ['y=0.33x+1', 'rounded'],
    ['y=-x/3+1', 'wrongSign'],
    ['y=x/3+5', 'parallelLine'],
    ['y=x^2+x/3+1', 'wrong'],
    ['x=x', 'wrong'],
  ])('%j is %s', (text, expected) => {
    expect(getFeedback(question, text)).toBe(expected);
  });
});

describe('a circle', () => {
  const question = createQuestion(
    'circle-center-radius',
    'coordinates',
    { S: [1, -2], r: 3 },
    'circle'
  );

  test.each([
    ['(x-1)²+(y+2)²=9', 'exact'],
    ['2x²+2y²-4x+8y=8', 'exact'],
    ['(x-1)²+(y+2)²=3', 'wrongRadius'],
    ['(x+1)²+(y-2)²=9', 'wrongSign'],
  ])('%j is %s', (text, expected) => {
    expect(getFeedback(question, text)).toBe(expected);
  });
});

describe('a set', () => {
  test.each([
    ['x^2>=4', '(-∞, -2] ∪ [2, ∞)', 'exact'],
    ['x^2>=4', 'x ∈ [2;+∞[ ∪ ]-∞;-2]', 'exact'],
    ['x^2>=4', 'x <= -2 or 2 <= x', 'exact'],
    ['x^2>=4', 'x<-2; x>2', 'wrongEnds'],
    ['x^2>=4', '-2 ≤ x ≤ 2', 'oppositeSet'],
    ['x^2>=4', 'x ≥ 2', 'wrong'],
    ['x^2<2', '(-1.41, 1.41)', 'rounded'],
    ['x^2>0', 'x ≠ 0', 'exact'],
    ['x^2>0', 'R \\ {0}', 'exact'],
    ['x^2<=0', '{0}', 'exact'],
    ['x^2>=0', 'ℝ', 'exact'],
    ['x^2<0', '∅', 'exact'],
    ['x^2<4', '2x < 4', 'set'],
  ])('for %s, %j is %s', (inequality, text, expected) => {
    expect(
      getFeedback(createQuestion('quadratic-inequality', 'text', { text: inequality }, 'set'), text)
    ).toBe(expected);
  });
});

describe('a factorization', () => {
  const question = createQuestion('prime-factorization', 'n', { n: 60 }, 'factors');

  test.each([
    ['2²·3·5', 'exact'],
    ['5x2x3x2', 'exact'],
    ['4·3·5', 'notPrime'],
    ['2·3·5', 'wrong'],
  ])('%j is %s', (text, expected) => {
    expect(getFeedback(question, text)).toBe(expected);
  });
});

describe('the value of π', () => {
  test.each([
    ['exact', '153.86', 'otherPi'],
    ['exact', '153.94', 'rounded'],
    ['exact', '154.00', 'otherPi'],
    ['exact', '154', 'otherPi'],
    ['3.14', '153.86', 'exact'],
    ['3.14', '49π', 'otherPi'],
  ])('with π set to %s, %j is %s', (pi, text, expected) => {
    expect(getFeedback(createQuestion('circle', 'r', { r: 7 }, 'area', { pi }), text)).toBe(
      expected
    );
  });
});

test('an ambiguous number offers the whole text in each meaning', () => {
  const question = createQuestion('square', 'a', { a: 50 }, 'area');
  const { issue } = checkAnswer(question, { kind: 'text', text: 'A = 2,500' }, ENGLISH);
  expect(issue.interpretations.map(({ text }) => text)).toEqual(['A = 2500', 'A = 2.5']);
});

test('an answer from one of two triangles mentions the other', () => {
  const question = createQuestion('triangle', 'a+b+alpha', { a: 6, b: 8, alpha: 30 }, 'beta');
  expect(getFeedback(question, '138.2')).toBe('rounded otherSolution');
});

test.each([
  ['x+1=x', 'noSolution', 'correct'],
  ['x+1=x', 'infinite', 'incorrect'],
  ['x+1=1+x', 'infinite', 'correct'],
  ['x+1=1+x', 'noSolution', 'incorrect'],
  ['x+1=2', 'noSolution', 'incorrect'],
])('for %s, the claim %s is %s', (text, kind, expected) => {
  const question = createQuestion('linear-equation', 'text', { text }, null);
  const answerKey =
    solveRequest(question.request, question.settings).branches[0]?.answers[0]?.key ?? null;
  expect(checkAnswer({ ...question, answerKey }, { kind }, ENGLISH).kind).toBe(expected);
});

test.each(SOLVER_IDS)('%s accepts each of its own answers as it prints them', (solverId) => {
  const [mode] = getSolver(solverId).modes;
  const question = createQuestion(solverId, mode.id, mode.example, null);
  const typedAnswers = solveRequest(question.request, question.settings).branches[0].answers.filter(
    ({ data }) => data.kind !== 'choice' && data.kind !== 'undefined'
  );
  const rejectedTexts = typedAnswers.flatMap(({ key, data, lines }) => {
    const exactTexts = lines.map((line) => printExpr(line).replace(/(=.+) ≈ .*/, '$1'));
    const text =
      data.kind === 'roots' || data.kind === 'points' ? exactTexts.join('; ') : exactTexts[0];
    return checkAnswer({ ...question, answerKey: key }, { kind: 'text', text }, ENGLISH).kind ===
      'correct'
      ? []
      : [text];
  });
  expect(rejectedTexts).toEqual([]);
});

describe('rounded numbers within a formula', () => {
  const circle = createQuestion(
    'circle-center-radius',
    'coordinates',
    { S: ['20/3', '1/7'], r: 5 },
    'circle'
  );
  const vertexForm = createQuestion(
    'quadratic-standard-form',
    'coefficients',
    { a: 3, b: -2, c: -1 },
    'vertexForm'
  );

  test.each([
    ['(x − 6.67)² + (y − 0.14)² ≈ 25', 'rounded', circle],
    ['(x − 20/3)² + (y − 1/7)² = 24.5', 'wrongRadius', circle],
    ['y = 3(x − 0.33)² − 1.33', 'rounded', vertexForm],
    ['y = 3(x − 0.33)² − 1.35', 'wrong', vertexForm],
    ['y = 3(x + 0.33)² − 1.33', 'wrong', vertexForm],
  ])('%j is %s', (text, expected, question) => {
    expect(getFeedback(question, text)).toBe(expected);
  });
});

describe('an answer written as the app shows it', () => {
  test('reads a set followed by its decimal form', () => {
    const question = createQuestion('linear-inequality', 'text', { text: '3x<1' }, 'set');
    expect(getFeedback(question, 'x ∈ (−∞, 1/3) ≈ (−∞, 0.3333)')).toBe('rounded');
  });

  test.each([
    ['P₁ ≈ (−0.71, −0.71); P₂ ≈ (0.71, 0.71)', 'rounded'],
    ['(-√(2)/2, -√(2)/2), (√(2)/2, √(2)/2)', 'exact'],
  ])('reads the points %j', (text, expected) => {
    const inputs = { circle: [0, 0, 1], k: [1, -1, 0] };
    const question = createQuestion('circle-line-position', 'general', inputs, 'points');
    expect(getFeedback(question, text)).toBe(expected);
  });
});
