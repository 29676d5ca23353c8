import { appendListItem, removeListItem, setEquationEntry } from '@/services/input/drafts';
import {
  clearForm,
  createForm,
  createRequest,
  fillExample,
  listKnownKeys,
  loadContent,
  selectMode,
  setConventions,
  spreadTypedValues,
} from '@/services/input/form';
import { getSolver } from '@/services/solver/catalog/registry';
import {
  COMMA_RADIANS,
  createFilledForm,
  DOT_DEGREES,
  fillForm,
  getField,
  getTexts,
} from '@test/support/forms';

function restoreForm(solverId, content) {
  return createForm(getSolver(solverId), content, DOT_DEGREES);
}

describe('createForm', () => {
  it('falls back to the default for an unknown mode and method', () => {
    const form = restoreForm('linear-system', { mode: 'matrix', method: 'guessing' });
    expect(createRequest(form)).toMatchObject({ mode: 'coefficients', method: 'substitution' });
  });

  it.each([
    ['cone', 'r+h', { r: '3/', unit: 'centimeter' }],
    ['segment-length', 'coordinates', { A: [1, ''] }],
    ['intersection-point', 'points', { k: [0, 0, 1, 1], l: 'y=2x+1' }],
    ['linear-inequality', 'coefficients', { a: 2, relation: '>=' }],
    ['gcd-lcm', 'numbers', { numbers: [12, 18, 24, 30] }],
  ])('restores the inputs of %s', (solverId, mode, inputs) => {
    expect(createRequest(restoreForm(solverId, { mode, inputs })).inputs).toEqual(inputs);
  });
});

describe('createRequest', () => {
  it('takes the first option of an untouched choice', () => {
    const form = createFilledForm('linear-inequality', 'coefficients');
    expect(createRequest(form).inputs).toEqual({ relation: '<' });
  });

  it('leaves out the blank items of a list', () => {
    const form = createFilledForm('gcd-lcm', 'numbers', { 'numbers.1': '12' });
    expect(createRequest(form).inputs).toEqual({ numbers: [12] });
  });
});

describe('selectMode', () => {
  it('keeps x and y from 2D in 3D', () => {
    const form = createFilledForm('vector-length', '2d', { 'u.x': '1', 'u.y': '2' });
    expect(getTexts(selectMode(form, '3d'), 'u')).toEqual(['1', '2', '']);
  });

  it('keeps z while 2D hides it', () => {
    const form = selectMode(createFilledForm('vector-length', '3d', { 'u.z': '3' }), '2d');
    expect(getTexts(selectMode(fillForm(form, { 'u.x': '1' }), '3d'), 'u')).toEqual(['1', '', '3']);
  });

  it('keeps a quantity that both modes have', () => {
    const form = createFilledForm('cone', 'r+h', { r: '3', h: '4' });
    expect(createRequest(selectMode(form, 'r+l')).inputs).toEqual({ r: 3 });
  });

  it('does not take the A and B of a line as its slope and intercept', () => {
    const form = createFilledForm('parallel-line', 'general', { 'k.A': '2', 'k.B': '3' });
    expect(getTexts(selectMode(form, 'slope'), 'k')).toEqual(['', '']);
  });
});

describe('enterText', () => {
  it.each(['A.x', 'A.y'])('spreads a point that is pasted into %s', (cellId) => {
    const form = createFilledForm('segment-length', 'coordinates', { [cellId]: '(1, 2)' });
    expect(getTexts(form, 'A')).toEqual(['1', '2']);
  });

  it('keeps a pasted point with too many coordinates as text', () => {
    const form = createFilledForm('segment-length', 'coordinates', { 'A.x': '(1, 2, 3)' });
    expect(getTexts(form, 'A')).toEqual(['(1, 2, 3)', '']);
  });

  it.each([
    ['120 180 240', ['120', '180', '240']],
    ['100,200,300', ['100', '200', '300']],
    ['120,180', ['120', '180']],
    ['48 180', ['48', '180']],
    ['12,18', ['12', '18']],
    ['12 000', ['12 000', '']],
    ['1,234,567', ['1,234,567', '']],
  ])('reads "%s" pasted into an empty list of integers as %j', (text, expected) => {
    const form = createFilledForm('gcd-lcm', 'numbers', { 'numbers.0': text });
    expect(getTexts(form, 'numbers')).toEqual(expected);
  });

  it('keeps a grouped number whole beside another item', () => {
    const form = createFilledForm('gcd-lcm', 'numbers', {
      'numbers.0': '9',
      'numbers.1': '48 180',
    });
    expect(getTexts(form, 'numbers')).toEqual(['9', '48 180']);
  });

  it('inserts a pasted list without overwriting later items', () => {
    const form = createFilledForm('gcd-lcm', 'numbers', { 'numbers.1': '9', 'numbers.0': '4, 6' });
    expect(getTexts(form, 'numbers')).toEqual(['4', '6', '9']);
  });
});

describe('values that are typed key by key', () => {
  function typeText(form, cellId, text) {
    return [...text].reduce(
      (result, _, index) => fillForm(result, { [cellId]: text.slice(0, index + 1) }),
      form
    );
  }

  it('stay in their cell, so that a mixed number can be typed', () => {
    const form = typeText(createFilledForm('vector-length', '2d'), 'u.x', '1 1/2');
    expect(getTexts(form, 'u')).toEqual(['1 1/2', '']);
  });

  it.each([
    ['vector-length', 'u', 'u.x', '(1, 2)', ['1', '2']],
    ['vector-length', 'u', 'u.x', '(1,5)', ['(1,5)', '']],
    ['gcd-lcm', 'numbers', 'numbers.0', '12, 18, 24', ['12', '18', '24']],
    ['gcd-lcm', 'numbers', 'numbers.0', '48 180', ['48', '180']],
  ])(
    'in %s (%s, %s) turn "%s" into %j on submission',
    (solverId, fieldKey, cellId, text, expected) => {
      const form = typeText(createFilledForm(solverId), cellId, text);
      expect(getTexts(spreadTypedValues(form), fieldKey)).toEqual(expected);
    }
  );
});

describe('drafts', () => {
  const listForm = createFilledForm('gcd-lcm', 'numbers', { 'numbers.0': '4, 6, 9' });
  const list = getField(listForm, 'numbers');

  it('closes the gap of a removed list item', () => {
    const drafts = removeListItem(list, listForm.drafts, 1);
    expect(getTexts({ ...listForm, drafts }, 'numbers')).toEqual(['4', '9']);
  });

  it('appends an empty item after one was removed', () => {
    const drafts = appendListItem(list, removeListItem(list, listForm.drafts, 0));
    expect(getTexts({ ...listForm, drafts }, 'numbers')).toEqual(['6', '9', '']);
  });

  it('keeps the numbers of a line while it is typed as an equation', () => {
    const form = createFilledForm('parallel-line', 'slope', { 'k.m': '2', 'k.b': '1' });
    const typed = fillForm(
      { ...form, drafts: setEquationEntry(form.drafts, 'k', true) },
      { k: 'x=4' }
    );
    const drafts = setEquationEntry(typed.drafts, 'k', false);
    expect(getTexts({ ...form, drafts }, 'k')).toEqual(['2', '1']);
  });
});

describe('the length unit', () => {
  const form = restoreForm('cone', { mode: 'r+h', inputs: { r: 9, unit: 'meter' } });

  it('stays after Clear', () => {
    expect(createRequest(clearForm(form)).inputs).toEqual({ unit: 'meter' });
  });

  it('stays after Example', () => {
    expect(createRequest(fillExample(form)).inputs).toEqual({
      ...form.mode.example,
      unit: 'meter',
    });
  });
});

describe('fillExample', () => {
  it('empties the optional fields that the example does not have', () => {
    const form = createFilledForm('cone', 'any', { lateral: '1' });
    expect(createRequest(fillExample(form)).inputs).toEqual(form.mode.example);
  });
});

describe('loadContent', () => {
  it('keeps the spelling of a form that holds the same problem', () => {
    const form = createFilledForm('cone', 'r+h', { r: '1 250,5' });
    expect(getTexts(loadContent(form, createRequest(form)), 'r')).toEqual(['1 250,5']);
  });
});

describe('setConventions', () => {
  it('rewrites decimals and angles', () => {
    const typed = createFilledForm('triangle', 'a+b+gamma', { a: '1.250', gamma: '30' });
    const form = setConventions(typed, COMMA_RADIANS);
    expect([getTexts(form, 'a'), getTexts(form, 'gamma')]).toEqual([['1,250'], ['π/6']]);
  });
});

describe('listKnownKeys', () => {
  it.each([
    ['r+h', ['r', 'h']],
    ['any', ['h']],
  ])('lists the knowns of mode %s', (mode, expected) => {
    expect(listKnownKeys(createFilledForm('cone', mode, { h: '4' }))).toEqual(expected);
  });
});
