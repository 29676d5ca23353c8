import { appendListItem } from '@/services/input/drafts';
import { createRequest, fillExample, selectMode } from '@/services/input/form';
import { keepUnresolvedIssues, validateForm } from '@/services/input/formValidation';
import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { DEFAULT_MATH_SETTINGS, solveRequest } from '@/services/solver/solve';
import {
  COMMA_RADIANS,
  createFilledForm,
  DOT_DEGREES,
  fillForm,
  getField,
} from '@test/support/forms';

function getIssues(form) {
  return validateForm(form, () => solveRequest(createRequest(form), DEFAULT_MATH_SETTINGS));
}

function summarizeIssues(issues) {
  return issues.map(({ cellIds, message }) => `${cellIds} ${message.key}`);
}

describe('validateForm', () => {
  it.each([
    ['cone', 'r+h', {}, ['r reader.empty', 'h reader.empty']],
    ['cone', 'r+h', { r: '3,000', h: '4' }, ['r reader.ambiguousNumber']],
    ['cone', 'any', { r: '1/0' }, ['r math.error.divisionByZero']],
    ['vector-length', '2d', { 'u.x': '1' }, ['u.y reader.empty']],
    ['vector-length', '2d', { 'u.x': '(1, 2, 3)', 'u.y': '2' }, ['u.x field.wrongCount']],
    ['gcd-lcm', 'numbers', { 'numbers.0': '4' }, ['numbers.0,numbers.1 field.listLength']],
    ['gcd-lcm', 'numbers', { 'numbers.0': '4, '.repeat(11) }, ['numbers.0 field.listLength']],
    ['prime-factorization', 'n', { n: '2.5' }, ['n field.notInteger']],
  ])('refuses %s in mode %s with %j', (solverId, mode, texts, expected) => {
    expect(summarizeIssues(getIssues(createFilledForm(solverId, mode, texts)))).toEqual(expected);
  });

  it('locates a fault in the text as it was typed', () => {
    const [issue] = getIssues(
      createFilledForm('linear-equation', 'text', { text: '1 000x + (2 = 5' })
    );
    expect(issue.text.slice(issue.range.start, issue.range.end)).toBe('(');
  });

  it('points at the faulty list item after a blank one', () => {
    const empty = createFilledForm('gcd-lcm', 'numbers');
    const drafts = appendListItem(getField(empty, 'numbers'), empty.drafts);
    const form = fillForm({ ...empty, drafts }, { 'numbers.1': '4', 'numbers.2': '2.5' });
    expect(summarizeIssues(getIssues(form))).toEqual(['numbers.2 field.notInteger']);
  });

  it('passes on the redirect of the solver', () => {
    const form = createFilledForm('quadratic-equation', 'coefficients', { a: '0', b: '2', c: '4' });
    expect(getIssues(form)[0].redirect.solverId).toBe('linear-equation');
  });

  it.each(SOLVER_IDS)('accepts each example of %s under all conventions', (solverId) => {
    const forms = getSolver(solverId).modes.flatMap((mode) =>
      [DOT_DEGREES, COMMA_RADIANS].map((conventions) =>
        fillExample(createFilledForm(solverId, mode.id, {}, conventions))
      )
    );
    expect(summarizeIssues(forms.flatMap(getIssues))).toEqual([]);
  });
});

describe('keepUnresolvedIssues', () => {
  function getRemainingIssues(form, editedForm) {
    return summarizeIssues(keepUnresolvedIssues(getIssues(form), form, editedForm));
  }

  it('keeps the reader issue of a cell that was not edited', () => {
    const form = createFilledForm('cone', 'r+h');
    expect(getRemainingIssues(form, fillForm(form, { r: '3' }))).toEqual(['h reader.empty']);
  });

  it('drops a solver issue when any cell is edited', () => {
    const form = createFilledForm('right-triangle', 'a+c', { a: '5', c: '3' });
    expect(getRemainingIssues(form, fillForm(form, { a: '2' }))).toEqual([]);
  });

  it('drops all issues when the mode changes', () => {
    const form = createFilledForm('cone', 'r+h');
    expect(getRemainingIssues(form, selectMode(form, 'any'))).toEqual([]);
  });
});
