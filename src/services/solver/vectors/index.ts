import { createList, createMessage, createTable, formula } from '@/services/math';
import type { Field, Mode, Solver } from '../core';
import { createPointField, createVectorField, type Dimension } from '../core/coordinates';
import { createNumberField } from '../equations/input/fields';
import {
  solveCrossProduct,
  solveDotProduct,
  solveVectorAddition,
  solveVectorFromDirection,
  solveVectorFromPoints,
  solveVectorLength,
  solveVectorOperations,
  solveVectorSubtraction,
} from './solvers';

type ModeContent = Omit<Mode, 'id' | 'label'>;

const DIMENSIONS: readonly Dimension[] = [2, 3];

const MULTIPLIER_FIELDS: readonly Field[] = ['s', 't'].map((key) => ({
  ...createNumberField(key, 'vectors.label.multiplier'),
  isOptional: true,
}));

function createMode(dimension: Dimension, content: ModeContent): Mode {
  return { id: `${dimension}d`, label: createMessage(`vectors.mode.${dimension}d`), ...content };
}

/** A mode that takes the vectors u and v. */
function createPairMode(dimension: Dimension, template: Mode['template']): Mode {
  return createMode(dimension, {
    template,
    fields: [createVectorField('u', dimension), createVectorField('v', dimension)],
    example: dimension === 2 ? { u: [1, 3], v: [4, 2] } : { u: [1, 2, 2], v: [4, -1, 1] },
  });
}

function createAdditionMode(dimension: Dimension): Mode {
  const mode = createPairMode(dimension, formula`s vec u + t vec v`);
  const example = { ...mode.example, s: 2, t: 3 };
  return { ...mode, fields: [...mode.fields, ...MULTIPLIER_FIELDS], example };
}

function createEndpointFields(dimension: Dimension): Field[] {
  return [
    createPointField('A', 'vectors.label.startPoint', dimension),
    createPointField('B', 'vectors.label.endPoint', dimension),
  ];
}

const CROSS_PRODUCT_SYMBOL = createList('cross', [formula`vec u`, formula`vec v`]);
const PLANAR_OPERATIONS = [formula`vec u + vec v`, formula`vec u - vec v`, formula`vec u * vec v`];
const CROSS_PRODUCT_DETERMINANT = createTable('determinant', [
  [formula`vec i`, formula`vec j`, formula`vec k`],
  [formula`u_x`, formula`u_y`, formula`u_z`],
  [formula`v_x`, formula`v_y`, formula`v_z`],
]);

export const VECTOR_SOLVERS: readonly Solver[] = [
  {
    id: 'vector-operations',
    modes: [
      createPairMode(2, createList('plain', PLANAR_OPERATIONS)),
      createPairMode(3, createList('plain', [...PLANAR_OPERATIONS, CROSS_PRODUCT_SYMBOL])),
    ],
    solveProblem: solveVectorOperations,
  },
  {
    id: 'vector-length',
    modes: [
      createMode(2, {
        template: formula`abs(vec u) = sqrt(u_x^2 + u_y^2)`,
        fields: [createVectorField('u', 2)],
        example: { u: [3, 4] },
      }),
      createMode(3, {
        template: formula`abs(vec u) = sqrt(u_x^2 + u_y^2 + u_z^2)`,
        fields: [createVectorField('u', 3)],
        example: { u: [2, -3, 6] },
      }),
    ],
    solveProblem: solveVectorLength,
  },
  {
    id: 'vector-addition',
    modes: DIMENSIONS.map(createAdditionMode),
    solveProblem: solveVectorAddition,
  },
  {
    id: 'vector-subtraction',
    modes: DIMENSIONS.map((dimension) => createPairMode(dimension, formula`vec u - vec v`)),
    solveProblem: solveVectorSubtraction,
  },
  {
    id: 'dot-product',
    modes: [
      createPairMode(2, formula`vec u * vec v = u_x v_x + u_y v_y`),
      createPairMode(3, formula`vec u * vec v = u_x v_x + u_y v_y + u_z v_z`),
    ],
    solveProblem: solveDotProduct,
  },
  {
    id: 'cross-product',
    modes: [createPairMode(3, formula`${CROSS_PRODUCT_SYMBOL} = ${CROSS_PRODUCT_DETERMINANT}`)],
    solveProblem: solveCrossProduct,
  },
  {
    id: 'vector-from-points',
    modes: DIMENSIONS.map((dimension) =>
      createMode(dimension, {
        template: formula`vec(A B) = B - A`,
        fields: createEndpointFields(dimension),
        example: dimension === 2 ? { A: [-1, 2], B: [3, 5] } : { A: [1, -2, 3], B: [3, 1, 9] },
      })
    ),
    solveProblem: solveVectorFromPoints,
  },
  {
    id: 'vector-from-direction',
    modes: [
      createMode(2, {
        template: createList('plain', [
          formula`v_x = abs(vec v) cos theta`,
          formula`v_y = abs(vec v) sin theta`,
        ]),
        fields: [
          {
            kind: 'number',
            key: 'length',
            label: createMessage('vectors.label.length'),
            symbol: formula`abs(vec v)`,
          },
          {
            kind: 'angle',
            key: 'direction',
            label: createMessage('vectors.label.direction'),
            symbol: formula`theta`,
          },
        ],
        example: { length: 6, direction: 120 },
      }),
    ],
    solveProblem: solveVectorFromDirection,
  },
];
