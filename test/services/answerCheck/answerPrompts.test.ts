import { listAnswerPrompts } from '@/services/answerCheck/answerPrompts';
import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { DEFAULT_MATH_SETTINGS, solveRequest } from '@/services/solver/solve';

function listPrompts(solverId, mode, inputs) {
  const request = { solverId, mode, method: null, inputs };
  return listAnswerPrompts(
    request,
    solveRequest(request, DEFAULT_MATH_SETTINGS),
    DEFAULT_MATH_SETTINGS
  );
}

test.each([
  ['linear-system', 'text', { first: 'a+b=1', second: 'a+b=2' }, { first: 'a+b=1', second: 'a=b' }],
  ['linear-system', 'text', { first: 'x+y=1', second: 'y=1-x' }, { first: 'x+y=1', second: 'x=y' }],
  ['linear-equation', 'text', { text: 't=t' }, { text: '2t=1' }],
  ['quadratic-equation', 'text', { text: 'x^2=-1' }, { text: 'x^2=1' }],
  ['intersection-point', 'text', { k: 'y=x', l: 'y=x+1' }, { k: 'y=x', l: 'y=-x' }],
  ['law-of-sines', 'a+b+alpha', { a: 1, b: 8, alpha: 30 }, { a: 9, b: 8, alpha: 30 }],
])('%s in mode %s asks %j like a solvable problem', (solverId, mode, inputs, solvableInputs) => {
  expect(listPrompts(solverId, mode, inputs)).toEqual(listPrompts(solverId, mode, solvableInputs));
});

test('a factored form that does not exist is asked like one that does', () => {
  const findPrompt = (text) =>
    listPrompts('quadratic-standard-form', 'text', { text }).find(
      ({ key }) => key === 'factoredForm'
    );
  expect(findPrompt('y=x^2+1')).toEqual(findPrompt('y=x^2-1'));
});

test.each([
  ['linear-equation', '2x=1', 'check.format.number'],
  ['quadratic-equation', 'x^2=0', 'check.format.roots'],
])('%s describes the answer of %s with %s', (solverId, text, expected) => {
  expect(listPrompts(solverId, 'text', { text })[0].format.key).toBe(expected);
});

test.each([
  ['linear-equation', 'text', { text: '2t=1' }, 'roots', ['t']],
  ['linear-parameter', 'text', { text: 'mx=1' }, 'one', ['m']],
  ['linear-system', 'text', { first: 'a+b=1', second: 'a=b' }, 'x', ['a', 'b']],
  ['arithmetic-progression', 'a1+d+n', { a1: 1, d: 2, n: 5 }, 'formula', ['n']],
  ['circle-center-radius', 'coordinates', { S: [1, 2], r: 3 }, 'circle', ['x', 'y']],
  ['circle', 'r', { r: 1 }, 'area', []],
])('%s in mode %s with %j writes %s in %j', (solverId, mode, inputs, answerKey, expected) => {
  const prompt = listPrompts(solverId, mode, inputs).find(({ key }) => key === answerKey);
  expect(prompt.letters).toEqual(expected);
});

test('the name of a sum does not reveal the number of terms', () => {
  const prompts = listPrompts('arithmetic-progression', 'a1+d+an', { a1: 1, d: 2, an: 9 });
  expect(prompts.find(({ key }) => key === 'sum').name.params?.symbol).toBeUndefined();
});

test.each(SOLVER_IDS)('%s has a prompt in every mode', (solverId) => {
  const modesWithoutPrompts = getSolver(solverId).modes.filter(
    ({ id, example }) => listPrompts(solverId, id, example).length === 0
  );
  expect(modesWithoutPrompts).toEqual([]);
});
