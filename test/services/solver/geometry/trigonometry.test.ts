import { getStepLines } from '@/services/solver/core';
import { printAnswer, printExpr, printMessage } from '@test/support/printing';
import { getAnswerDouble, solveKnowns } from '@test/support/solveKnowns';

test.each([
  ['alpha=210', 'sin', 'sin α = −1/2 = −0.5'],
  ['alpha=-45', 'cos', 'cos α = √2/2 ≈ 0.7071'],
  ['alpha=375', 'tan', 'tan α = 2 − √3 ≈ 0.2679'],
  ['alpha=90', 'tan', 'not defined'],
  ['alpha=540', 'cot', 'not defined'],
  ['sin=5/13 quadrant=2', 'cos', 'cos α = −12/13 ≈ −0.9231'],
  ['cos=1/2 quadrant=4', 'alpha', 'α = 300°'],
  ['tan=1 quadrant=3', 'sin', 'sin α = −√2/2 ≈ −0.7071'],
  ['cot=0 quadrant=3', 'alpha', 'α = 270°'],
  ['a=√3 b=1', 'alpha', 'α = 60°'],
])('%s gives %s', (inputs, key, expected) => {
  expect(printAnswer(solveKnowns(`trigonometry ${inputs}`), key)).toBe(expected);
});

test.each(['sin', 'cos', 'tan', 'cot'])('%s and the quadrant lead back to the angle', (name) => {
  const angles = [20, 110, 200, 290];
  const recovered = angles.map((angle, index) => {
    const ratio = getAnswerDouble(solveKnowns(`trigonometry alpha=${angle}`), name);
    return getAnswerDouble(
      solveKnowns(`trigonometry ${name}=${ratio} quadrant=${index + 1}`),
      'alpha'
    );
  });
  expect(recovered).toEqual(angles.map((angle) => expect.closeTo(angle, 9)));
});

test('an angle is reduced by whole turns and then to its reference angle', () => {
  const { steps } = solveKnowns('trigonometry alpha=600');
  expect(
    steps
      .slice(0, 2)
      .flatMap(getStepLines)
      .map((line) => printExpr(line))
  ).toEqual(['θ = α − 360° = 600° − 360° = 240°', 'φ = θ − 180° = 240° − 180° = 60°']);
});

test('the angle follows the radian setting', () => {
  const solution = solveKnowns('trigonometry sin=1/2 quadrant=2', { angleUnit: 'rad' });
  expect(printAnswer(solution, 'alpha')).toBe('α = 5π/6 ≈ 2.6180 rad');
});

test('the graph marks the point of the angle on the unit circle', () => {
  const { objects } = solveKnowns('trigonometry sin=0.6 quadrant=2').graph;
  expect(objects.find(({ type }) => type === 'point').params).toEqual([-0.8, 0.6]);
});

test.each([
  ['cos=-1.2 quadrant=2', 'A sine or cosine must lie between −1 and 1.'],
  ['tan=2 quadrant=4', 'In quadrant IV, tan α cannot be positive.'],
  ['sin=-0.5 quadrant=1', 'In quadrant I, sin α cannot be negative.'],
  ['a=0 b=2', 'Enter a value greater than 0.'],
])('%s is refused', (inputs, expected) => {
  expect(printMessage(solveKnowns(`trigonometry ${inputs}`))).toBe(expected);
});

test.each([
  ['alpha=150', 'cos', [0, 2]],
  ['sin=0.6 quadrant=2', 'alpha', [3, 4]],
  ['a=3 b=4', 'alpha', [3, 5]],
])('with %s, %s is reached by the steps %j', (inputs, key, expected) => {
  const { answers } = solveKnowns(`trigonometry ${inputs}`).branches[0];
  expect(answers.find((answer) => answer.key === key).stepIndexes).toEqual(expected);
});

test('a typed angle is drawn as given', () => {
  const { objects } = solveKnowns('trigonometry alpha=40').graph;
  expect(objects.find(({ type }) => type === 'angle').role).toBe('given');
});
