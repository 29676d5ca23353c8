import { createMessage, formula, parseFormula } from '@/services/math';
import { typesetFormula, typesetSentence } from '@/services/typesetting';
import { ENGLISH } from '@test/support/printing';

/** The parts of "This field takes a number. Remove “{{text}}”.", with each formula as its speech. */
function listParts(text) {
  return typesetSentence(createMessage('reader.lettersInNumber', { text }), ENGLISH).map((part) =>
    typeof part === 'string' ? part : { speech: part.speech }
  );
}

const OPENING = 'This field takes a number. Remove “';

test('a formula stands between the words around it', () => {
  expect(listParts(formula`alpha`)).toEqual([OPENING, { speech: 'alpha' }, '”.']);
});

test('a plain number stays in the text', () => {
  expect(listParts(formula`-2.5`)).toEqual([`${OPENING}−2.5”.`]);
});

test('a formula in a nested message is typeset', () => {
  const nested = createMessage('solve.branchHeading', { number: formula`pi` });
  expect(listParts(nested)).toEqual([`${OPENING}Solution `, { speech: 'pi' }, '”.']);
});

test('text that looks like a placeholder stays text', () => {
  expect(listParts('\ufffc0\ufffc')).toEqual([`${OPENING}\ufffc0\ufffc”.`]);
});

test('a long formula is split into parts and spoken once', () => {
  expect(listParts(formula`1111 + 2222 = 3000 + 333`).slice(1, -1)).toEqual([
    { speech: '1111 plus 2222 equals 3000 plus 333' },
    ' ',
    { speech: '' },
  ]);
});

test('a fraction in a sentence is lower than a displayed one', () => {
  const number = parseFormula('1/x');
  const [, inline] = typesetSentence(createMessage('solve.branchHeading', { number }), ENGLISH);
  expect(inline.ascent).toBeLessThan(typesetFormula(number, ENGLISH).ascent);
});
