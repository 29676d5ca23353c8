import { checkAnswer } from '@/services/answerCheck/checkAnswer';
import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { solveRequest } from '@/services/solver/solve';
import { ENGLISH, printExpr } from '@test/support/printing';
import { createQuestion, getFeedback } from './questions';

describe('a number', () => {
  const question = createQuestion('equilateral-triangle', 'a', { a: 4 }, 'h');

  test.each([
    ['2√3', 'exact'],
    ['√12', 'exact'],
    ['h = 6/√3 cm', 'exact'],
    ['h^2 = 2√3', 'unsolved'],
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

describe('a unit', () => {
  test.each([
    ['h', '3.46 cm', 'rounded'],
    ['h', '34.6 mm', 'rounded'],
    ['h', 'h = 0.02√3 m = 2√3cm', 'exact'],
    ['h', '3.46 m', 'wrongUnit'],
    ['h', '3.46 cm²', 'wrongUnit'],
    ['h', '3.46°', 'wrongUnit'],
    ['h', '7 m', 'wrong'],
    ['area', '400√3 mm^2', 'exact'],
    ['area', '6.93 CM2', 'rounded'],
    ['area', '6.93 cm', 'wrongUnit'],
  ])('for %s in centimeters, %j is %s', (answerKey, text, expected) => {
    const question = createQuestion(
      'equilateral-triangle',
      'a',
      { a: 4, unit: 'centimeter' },
      answerKey
    );
    expect(getFeedback(question, text)).toBe(expected);
  });
});

describe('rounding a rational value', () => {
  test.each([
    ['2x=25', '13', 'overRounded'],
    ['2x=25', '12', 'nearMiss'],
    ['4x=49', '12.3', 'overRounded'],
    ['3x=38', '13', 'overRounded'],
    ['3x=38', '12.7', 'rounded'],
    ['16x=1', '0.063', 'rounded'],
  ])('for %s, %j is %s', (equation, text, expected) => {
    const question = createQuestion('linear-equation', 'text', { text: equation }, 'roots');
    expect(getFeedback(question, text)).toBe(expected);
  });

  test('rejects a rounded interval end', () => {
    const question = createQuestion('linear-inequality', 'text', { text: '2x<25' }, 'set');
    expect(getFeedback(question, 'x<13')).toBe('overRounded');
  });

  test('rejects rounded coordinates', () => {
    const question = createQuestion(
      'midpoint',
      'coordinates',
      { A: [0, 0], B: [21, 23] },
      'midpoint'
    );
    expect(getFeedback(question, '(11,12)')).toBe('overRounded');
  });
});

describe('the first unknown of a system', () => {
  test.each([
    ['x+y=3', 'x-y=1', 'x=2, y=1', 'exact'],
    ['x+y=3', 'x-y=1', 'y=1,x=2', 'exact'],
    ['x+y=3', 'x-y=1', '(2,1)', 'exact'],
    ['x+y=3', 'x-y=1', '(x, y) = (2, 1)', 'exact'],
    ['x+y=3', 'x-y=1', '(1,2)', 'swappedOrder'],
    ['x+y=3', 'x-y=1', 'x=2 and y=5', 'partlyRight'],
    ['x+y=3', 'x-y=1', 'y=1', 'exact'],
    ['x+y=3', 'x-y=1', 'y=2', 'wrong'],
    ['a+b=3', 'a-b=1', 'b=1 a=2', 'exact'],
    ['x+y=3', 'x+y=1', '∅', 'exact'],
    ['x+y=3', 'x+y=1', '(2,1)', 'wrong'],
    ['x+y=3', 'x+y=1', '', 'empty'],
    ['a+b=3', '2a+2b=6', 'b=3-a', 'exact'],
    ['a+b=3', '2a+2b=6', '(2,1)', 'wrong'],
  ])('for %s and %s, %j is %s', (first, second, text, expected) => {
    const question = createQuestion('linear-system', 'text', { first, second }, 'x');
    expect(getFeedback(question, text)).toBe(expected);
  });
});

describe('a required form', () => {
  test.each([
    ['vertexForm', 'y=x²-4x+3', 'wrongForm'],
    ['vertexForm', 'y=(x-1)(x-3)', 'wrongForm'],
    ['vertexForm', 'f(x)=-1+(x-2)²', 'exact'],
    ['vertexForm', '(x-2)^2+-1', 'exact'],
    ['factoredForm', 'y=x²-4x+3', 'wrongForm'],
    ['factoredForm', '1(x²-4x+3)', 'wrongForm'],
    ['factoredForm', '(x-3)(x-1)', 'exact'],
    ['standardForm', 'x(x-4)+3', 'wrongForm'],
    ['standardForm', 'x²-x-3x+3', 'wrongForm'],
    ['standardForm', '3-4x+x²', 'exact'],
  ])('for the %s of a parabola, %j is %s', (answerKey, text, expected) => {
    const question = createQuestion(
      'quadratic-standard-form',
      'text',
      { text: 'y=x^2-4x+3' },
      answerKey
    );
    expect(getFeedback(question, text)).toBe(expected);
  });

  test.each([
    ['general', '(x-1)²+y²=9', 'wrongForm'],
    ['general', 'x²-2x+y²-8=0', 'exact'],
    ['circle', 'x²-2x+y²-8=0', 'wrongForm'],
    ['circle', '3²=y²+(x-1)²', 'exact'],
  ])('for the answer %s of a circle equation, %j is %s', (answerKey, text, expected) => {
    const question = createQuestion(
      'circle-standard-form',
      'coordinates',
      { circle: [1, 0, 3] },
      answerKey
    );
    expect(getFeedback(question, text)).toBe(expected);
  });
});

test.each([
  ['yIntercept', '(0, -4)', 'exact'],
  ['xIntercept', '(2, 0)', 'exact'],
  ['xIntercept', '(0, 2)', 'swappedOrder'],
])('%s given as the point %j is %s', (answerKey, text, expected) => {
  const question = createQuestion(
    'linear-slope-intercept',
    'coefficients',
    { m: 2, b: -4 },
    answerKey
  );
  expect(getFeedback(question, text)).toBe(expected);
});

test.each([
  ['infinite', 'correct'],
  ['noSolution', 'incorrect'],
])('for the common points of identical circles, the claim %s is %s', (kind, expected) => {
  const inputs = { first: [0, 0, 1], second: [0, 0, 1] };
  const question = createQuestion('two-circles-position', 'coordinates', inputs, 'points');
  expect(checkAnswer(question, { kind }, ENGLISH).kind).toBe(expected);
});

describe('an angle', () => {
  const question = createQuestion('right-triangle', 'a+b', { a: 2, b: 2 }, 'alpha');

  test.each([
    ['45', 'exact'],
    ['45°', 'exact'],
    ['π/4', 'exact'],
    ['0.79 rad', 'rounded'],
    ['0.79°', 'wrongUnit'],
    ['45 rad', 'wrongUnit'],
    ['45 cm', 'wrongUnit'],
    ['α = 45 degrees', 'exact'],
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
    ['x=2.41or x=-0.41', 'rounded'],
    ['1+√2', 'missingItem'],
    ['1±√2; 0', 'extraItem'],
    ['-1±√2', 'wrongSign'],
    ['1+√2; 7', 'partlyRight'],
    ['2x = 1±√2', 'unsolved'],
    ['x-1 = ±√2', 'unsolved'],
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
    ['y = 4, x = 1.5', 'exact'],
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
    ['x^2>=4', 'x ≥ 2', 'partlyRight'],
    ['x^2>4', 'x>2 or x<-3', 'partlyRight'],
    ['x^2>4', 'x>-2', 'wrong'],
    ['x^2>4', 'x<-2 and x>2', 'wrongConjunction'],
    ['x^2>4', '(-∞,-2) and (2,∞)', 'exact'],
    ['x^2>4', '2<x<-2', 'endOrder'],
    ['x^2>4', '(∞,-2)∪(2,∞)', 'endOrder'],
    ['x^2>=4', '(-∞,-2]∪[2,∞]', 'closedInfinity'],
    ['x^2-4x+3<0', 'x>1 and x<3', 'exact'],
    ['x^2-4x+3<0', 'x>1, x<3', 'exact'],
    ['x^2-4x+3<0', 'x≥1 and x<3', 'wrongEnds'],
    ['x^2-4x+3<0', '(1,∞) ∩ (-∞,3)', 'exact'],
    ['x^2-4x+3<0', 'x>1 or x<3', 'wrongConjunction'],
    ['x^2<0', '(3,1)', 'endOrder'],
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
    ['3.14', '153.9', 'rounded'],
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
  const question = createQuestion('linear-equation', 'text', { text }, 'roots');
  expect(checkAnswer(question, { kind }, ENGLISH).kind).toBe(expected);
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
