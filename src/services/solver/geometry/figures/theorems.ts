import { defineLength, DIAMETER, type Figure } from '../figure';
import {
  ANGLE_RELATIONS,
  EXACT_TRIANGLE_FORMULAS,
  HALF_ANGLE_LAW,
  HYPOTENUSE_RULES,
  LAW_OF_COSINES,
  LAW_OF_SINES,
  PYTHAGOREAN_THEOREM,
  TRIANGLE_RULES,
} from './triangleRelations';
import { RIGHT_TRIANGLE_SIDES, SIDES_AND_ANGLES } from './triangles';

const SEGMENT = defineLength('segment');
const CHORD = defineLength('chord');

/** Every answer of a theorem is a main answer. */
function defineTheorem(theorem: Omit<Figure, 'mainKeys'>): Figure {
  return { ...theorem, mainKeys: Object.keys(theorem.quantities) };
}

export const THEOREMS = [
  defineTheorem({
    id: 'pythagorean-theorem',
    quantities: RIGHT_TRIANGLE_SIDES,
    relations: [PYTHAGOREAN_THEOREM],
    rules: HYPOTENUSE_RULES,
    modes: [
      { a: 3, b: 4 },
      { a: 5, c: 13 },
      { b: 4, c: 6 },
    ],
  }),
  defineTheorem({
    id: 'thales-theorem',
    quantities: { a: SEGMENT, b: SEGMENT, c: SEGMENT, d: SEGMENT },
    relations: [['a / b = c / d', 'geometry.why.interceptTheorem']],
    modes: [
      { a: 4, b: 6, c: 6 },
      { a: 3, b: 2, d: 4 },
      { a: 5, c: 4, d: 6 },
      { b: 4, c: 9, d: 6 },
    ],
  }),
  defineTheorem({
    id: 'thales-circle',
    quantities: { d: DIAMETER, a: CHORD, b: CHORD },
    relations: [['d^2 = a^2 + b^2', 'geometry.why.thalesCircle']],
    rules: [['a < d', 'geometry.rule.chordUnderDiameter']],
    modes: [{ d: 10, a: 6 }],
  }),
  defineTheorem({
    id: 'law-of-sines',
    quantities: SIDES_AND_ANGLES,
    relations: [...ANGLE_RELATIONS, ...LAW_OF_SINES],
    exactFormulas: EXACT_TRIANGLE_FORMULAS,
    rules: TRIANGLE_RULES,
    modes: [
      { a: 6, alpha: 30, beta: 45 },
      { a: 6, b: 8, alpha: 30 },
    ],
  }),
  defineTheorem({
    id: 'law-of-cosines',
    quantities: SIDES_AND_ANGLES,
    relations: [
      ...ANGLE_RELATIONS,
      ...LAW_OF_COSINES,
      ...HALF_ANGLE_LAW,
      ...LAW_OF_SINES.map(
        ([source, explanationKey]) => [source, explanationKey, { isFallback: true }] as const
      ),
    ],
    exactFormulas: EXACT_TRIANGLE_FORMULAS,
    rules: TRIANGLE_RULES,
    modes: [
      { a: 8, b: 5, gamma: 60 },
      { a: 7, b: 5, c: 3 },
    ],
  }),
];
