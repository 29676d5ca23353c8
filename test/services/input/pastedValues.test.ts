import { EMPTY_DRAFTS } from '@/services/input/drafts';
import { splitValues, spreadPastedValues } from '@/services/input/pastedValues';
import { COMMA_DEGREES, DOT_DEGREES } from '@test/support/forms';

describe('splitValues', () => {
  it.each([
    ['(1, 2)', ['1', '2']],
    ['(1,2)', ['1', '2']],
    ['(1,200)', ['1', '200']],
    ['(−1.5,2/3)', ['-1.5', '2/3']],
    ['A = (1, 2).', ['1', '2']],
    ['P(3|4)', ['3', '4']],
    ['A(1, 2) and B(3, 4)', ['1', '2', '3', '4']],
    ['[1, 2, 3]', ['1', '2', '3']],
    ['⟨1,2,3⟩', ['1', '2', '3']],
    ['(1/2), (3/4)', ['(1/2)', '(3/4)']],
    ['(√(2), 1 1/2)', ['√(2)', '1 1/2']],
    ['12 18 24', ['12', '18', '24']],
    ['12,18,24', ['12', '18', '24']],
    ['48\t180\n300\n', ['48', '180', '300']],
    ['2, 4, 8, …', ['2', '4', '8']],
    ['1,000, 2,500', ['1,000', '2,500']],
  ])('splits %p', (text, expected) => {
    expect(splitValues(text, DOT_DEGREES)).toEqual(expected);
  });

  it.each(['(1,5; 2)', '(1,5, 2)', '1,5 2'])('keeps the decimal comma of "%s"', (text) => {
    expect(splitValues(text, COMMA_DEGREES)).toEqual(['1,5', '2']);
  });

  it.each(['1,5', '3,000', '1 250,5', '1,234,567', '1 1/2', '(1 + 2)', '1 − √2', 'two words'])(
    'leaves "%s" whole',
    (text) => expect(splitValues(text, DOT_DEGREES)).toEqual([text])
  );
});

describe('spreadPastedValues', () => {
  it.each(['2,5', '2 250,5'])('keeps the decimal "%s" whole in a list of numbers', (text) => {
    const field = { key: 'terms', kind: 'list', itemKind: 'number', minCount: 2, maxCount: 10 };
    expect(spreadPastedValues(field, EMPTY_DRAFTS, 0, [text])).toBeNull();
  });
});
