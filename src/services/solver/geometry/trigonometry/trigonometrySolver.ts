import {
  convertToDegrees,
  createAngle,
  createList,
  createMessage,
  createSymbol,
  normalizeDegrees,
  type AngleUnit,
} from '@/services/math';
import {
  createAngleAnswer,
  createGraph,
  createNumberAnswer,
  createUndefinedAnswer,
  getChoiceInput,
  getNumberInput,
  type Answer,
  type AnswerHeading,
  type Field,
  type GraphObject,
  type GraphRole,
  type GraphSpec,
  type Inputs,
  type Mode,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import { deriveFromAngle } from './deriveFromAngle';
import { deriveFromLegs } from './deriveFromLegs';
import { deriveFromRatio } from './deriveFromRatio';
import {
  createRatio,
  QUADRANTS,
  RATIO_NAMES,
  type AngleDerivation,
  type AngleValues,
  type RatioName,
} from './ratios';

const ANGLE_HEADING: AnswerHeading = {
  key: 'alpha',
  label: createMessage('quantity.angle'),
  symbol: createSymbol('alpha'),
};

const QUADRANT_FIELD: Field = {
  key: 'quadrant',
  kind: 'choice',
  label: createMessage('trigonometry.quadrant'),
  options: QUADRANTS.map(({ numeral }, index) => ({
    id: String(index + 1),
    label: createMessage('trigonometry.quadrantName', { numeral }),
    symbol: numeral,
  })),
};

function createRatioHeading(name: RatioName): AnswerHeading {
  return {
    key: name,
    label: createMessage(`trigonometry.ratio.${name}`),
    symbol: createRatio(name),
  };
}

function createRatioMode(name: RatioName, example: Inputs): Mode {
  const heading = createRatioHeading(name);
  return {
    id: name,
    label: heading.label,
    fields: [{ ...heading, kind: 'number' }, QUADRANT_FIELD],
    example,
  };
}

export const TRIGONOMETRY_SOLVER: Solver = {
  id: 'trigonometry',
  modes: [
    {
      id: 'alpha',
      label: ANGLE_HEADING.label,
      fields: [{ ...ANGLE_HEADING, kind: 'angle' }],
      example: { alpha: 150 },
    },
    createRatioMode('sin', { sin: '3/5', quadrant: '2' }),
    createRatioMode('cos', { cos: '-1/2', quadrant: '3' }),
    createRatioMode('tan', { tan: 2, quadrant: '1' }),
    createRatioMode('cot', { cot: '-√3', quadrant: '4' }),
    {
      id: 'a+b',
      label: createMessage('trigonometry.legs'),
      fields: [
        {
          key: 'a',
          kind: 'number',
          label: createMessage('trigonometry.oppositeLeg'),
          symbol: createSymbol('a'),
        },
        {
          key: 'b',
          kind: 'number',
          label: createMessage('trigonometry.adjacentLeg'),
          symbol: createSymbol('b'),
        },
      ],
      example: { a: 3, b: 4 },
    },
  ],
  solveProblem: solveTrigonometry,
};

function solveTrigonometry(problem: Problem): Working {
  const { angleUnit } = problem.settings;
  const { result, steps, routes } = deriveAngleValues(problem);
  const answers = [
    ...RATIO_NAMES.map((name) => createRatioAnswer(name, result)),
    createAngleAnswer(ANGLE_HEADING, result.alpha, angleUnit),
  ]
    .filter(({ key }) => key !== problem.mode.id)
    .map((answer) => ({
      ...answer,
      stepIndexes: routes[answer.key].map((step) => steps.indexOf(step)),
    }));
  const angleRole = problem.mode.id === 'alpha' ? 'given' : 'found';
  return { steps, branches: [{ answers }], graph: createUnitCircle(result, angleUnit, angleRole) };
}

function deriveAngleValues(problem: Problem): AngleDerivation {
  const { angleUnit } = problem.settings;
  const name = RATIO_NAMES.find((candidate) => candidate === problem.mode.id);
  if (name) {
    const quadrant = QUADRANTS[Number(getChoiceInput(problem, 'quadrant')) - 1];
    return deriveFromRatio(name, getNumberInput(problem, name), quadrant, angleUnit);
  }
  return problem.mode.id === 'alpha'
    ? deriveFromAngle(getNumberInput(problem, 'alpha'), angleUnit)
    : deriveFromLegs(getNumberInput(problem, 'a'), getNumberInput(problem, 'b'), angleUnit);
}

function createRatioAnswer(name: RatioName, values: AngleValues): Answer {
  const value = values[name];
  return value === null
    ? createUndefinedAnswer(createRatioHeading(name), createMessage('trigonometry.undefined'))
    : createNumberAnswer(createRatioHeading(name), value);
}

function createUnitCircle(
  { alpha, sin, cos }: AngleValues,
  angleUnit: AngleUnit,
  angleRole: GraphRole
): GraphSpec {
  const [x, y] = [cos.double, sin.double];
  const sweep = normalizeDegrees(convertToDegrees(alpha, angleUnit)).double;
  const objects: GraphObject[] = [
    { type: 'circle', params: [0, 0, 1], role: 'given' },
    { type: 'segment', params: [0, 0, x, y], role: angleRole },
    {
      type: 'point',
      params: [x, y],
      role: 'found',
      name: createSymbol('P'),
      caption: createList('point', [cos, sin]),
    },
  ];
  if (x !== 0 && y !== 0)
    objects.push({ type: 'segment', params: [x, 0, x, y], role: 'construction' });
  if (sweep > 0) {
    objects.push({
      type: 'angle',
      params: [0, 0, 0, sweep],
      role: angleRole,
      name: createSymbol('alpha'),
      caption: createAngle(alpha, angleUnit),
    });
  }
  return createGraph(objects);
}
