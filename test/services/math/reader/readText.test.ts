import { canonicalizeText, localizeText } from '@/services/math/reader/canonicalText';
import { getReadIssue } from '@/services/math/reader/readError';
import { readEquation, readNumber } from '@/services/math/reader/readText';
import { ENGLISH, printExpr } from '@test/support/printing';

function captureIssue(read) {
  try {
    read();
  } catch (error) {
    return getReadIssue(error);
  }
  throw new Error('Expected the reader to throw');
}

describe('readNumber', () => {
  test.each([
    ['7,25', 7.25],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['.5', 0.5],
    ['7.', 7],
    ['  +007 ', 7],
    ['−3', -3],
    ['–3', -3],
    ['１２', 12],
    ['\u200e4\u200b', 4],
    ['1 250,5', 1250.5],
    ['1\u202f250', 1250],
    ["1'250.5", 1250.5],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['2,000,000', 2e6],
    ['0.000 125', 0.000125],
    ['2 3/4', 2.75],
    ['-2 3/4', -2.75],
    ['2¾', 2.75],
    ['1 250/5', 250],
    ['1 125/500', 1.25],
    ['1 125 / 500', 1.25],
    ['12 500 / 4', 3125],
    ['1 000/125', 8],
    ['1 000 000/125', 8000],
    ['5 808½', 5808.5],
    ['5 808 1/2', 5808.5],
    ['1,234,567¼', 1234567.25],
    ['1/2 ÷ 1/8', 4],
    ['2e3', 2000],
    ['2,5E−2', 0.025],
    ['4×10^-2', 0.04],
    ['10⁻²', 0.01],
    ['-3²', -9],
    ['2^3^2', 512],
    ['SQRT(16)', 4],
    ['√16/2', 2],
    ['∛-27', -3],
    ['2Pi', 2 * Math.PI],
    ['0e999999999', 0],
    ['0.(3)', 1 / 3],
    ['1,2(34)', 611 / 495],
    ['0.25(20)', 5],
  ])('reads %j as %d', (text, expected) => {
    expect(readNumber(text).value.double).toBe(expected);
  });

  test.each([
    ['', 'Enter a value.'],
    ['4+', 'Something is missing after “+” at the end.'],
    ['*4', 'Something is missing before “*” at position 1.'],
    ['4cm', 'This field takes a number. Remove “cm”.'],
    ['4$', '“$” at position 2 cannot be used here.'],
    ['1.2.3', '“1.2.3” is not a number. Check its commas and dots.'],
    ['4 5', 'A sign such as +, · or ^ is missing before “5” at position 3.'],
    ['2(4', 'The bracket “(” at position 2 is not closed.'],
    ['(4]', 'The bracket “(” at position 1 is not closed.'],
    ['4)', 'The bracket “)” at position 2 was never opened.'],
    ['cos 0', 'Functions such as “cos” cannot be used here.'],
    ['1/(2-2)', 'This divides by zero, which has no value.'],
    ['√(1-2)', 'A negative number has no real square root.'],
    ['2e308', 'A number here is too large. The limit is about 10^308.'],
    ['7^7^7', 'A number here is too large. The limit is about 10^308.'],
    ['1e-400', 'A number here is too close to zero. The limit is about 10^−308.'],
    ['0.5^5000', 'A number here is too close to zero. The limit is about 10^−308.'],
  ])('refuses %j', (text, expected) => {
    expect(ENGLISH.translate(captureIssue(() => readNumber(text)).message)).toBe(expected);
  });

  test.each([
    ['1/2 3/4', 'reader.missingOperator'],
    ['2.5½', 'reader.missingOperator'],
    ['12 500/125', 'reader.ambiguousNumber'],
    ['2=3', 'reader.unknownCharacter'],
    ['5, -3', 'reader.malformedNumber'],
    ['sqrt[3]{8}', 'reader.unsupportedFunction'],
    ['1.999999999999999999-∛2^3', 'reader.tooSmall'],
    ['1+10^300*√(10^-500)', 'reader.tooSmall'],
  ])('does not guess a value for %j', (text, expectedKey) => {
    expect(captureIssue(() => readNumber(text)).message.key).toBe(expectedKey);
  });

  test.each([
    ['.', '2+3,500', ['2+3500', '2+3.5']],
    [',', '3.500', ['3500', '3,5']],
  ])('with the decimal mark %j, offers both meanings of %j', (decimalMark, text, expected) => {
    const { interpretations } = captureIssue(() => readNumber(text, { decimalMark }));
    expect(interpretations.map((interpretation) => interpretation.text)).toEqual(expected);
  });

  test("reads the language's own mark before three digits as a decimal", () => {
    expect(readNumber('3,500', { decimalMark: ',' }).value.double).toBe(3.5);
  });
});

describe('readEquation', () => {
  test.each([
    ['1/2x=3', '(1/2)x = 3'],
    ['2[x-(1-x)]=4', '2[x − (1 − x)] = 4'],
    ['x*-2=8', 'x·(−2) = 8'],
    ['6x:2=>9', '6x/2 ≥ 9'],
    ['-3<=2x+1<7', '−3 ≤ 2x + 1 < 7'],
    ['x**2=x²', 'x² = x²'],
    ['2e+3=7', '2e + 3 = 7'],
    ['2t+T=3', '2t + t = 3'],
    ['sqrt(2)T=3', '√2T = 3'],
    ['2𝑥+3=7.', '2x + 3 = 7'],
  ])('reads %j', (text, expected) => {
    expect(printExpr(readEquation(text))).toBe(expected);
  });

  test.each([
    ['x2=4', 'reader.missingOperator'],
    ['(x+1)2=9', 'reader.missingOperator'],
    ['(3) 2x+3=7', 'reader.missingOperator'],
    ['2. (x+1)=4', 'reader.malformedNumber'],
  ])(
    'does not read the pasted exponent or exercise number in %j as a factor',
    (text, expectedKey) => {
      expect(captureIssue(() => readEquation(text)).message.key).toBe(expectedKey);
    }
  );
});

describe('limits', () => {
  const createNestedText = (depth) => `${'('.repeat(depth)}1${')'.repeat(depth)}`;

  test('reads 500 characters', () => {
    expect(readNumber(`${'1+'.repeat(249)}10`).value.double).toBe(259);
  });

  test.each([501, 5e6])('refuses %d characters', (length) => {
    expect(captureIssue(() => readNumber('1'.repeat(length))).message.key).toBe('reader.tooLong');
  });

  test('reads brackets 30 deep', () => {
    expect(readNumber(createNestedText(30)).value.double).toBe(1);
  });

  test.each([31, 249])('refuses brackets %d deep', (depth) => {
    expect(captureIssue(() => readNumber(createNestedText(depth))).message.key).toBe(
      'reader.tooDeep'
    );
  });
});

describe('canonical text', () => {
  test.each([
    [' 1 250,5 ', ',', '1250.5'],
    ['0,5x − 1,250 = 3', ',', '0.5x - 1.250 = 3'],
    ['2 1/2', '.', '2 1/2'],
    ['0,1(6)x', ',', '(1/6)x'],
  ])('%j with the mark %j becomes %j', (text, decimalMark, expected) => {
    expect(canonicalizeText(text, decimalMark)).toBe(expected);
  });

  test.each([
    ['1.250', 1.25],
    ['0.25(20)', 5],
  ])('localizing keeps the meaning of %j', (text, expected) => {
    expect(readNumber(localizeText(text, ','), { decimalMark: ',' }).value.double).toBe(expected);
  });
});
