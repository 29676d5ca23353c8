import {
  defineAuxiliaryLength,
  defineLength,
  HEIGHT,
  SOLID_MEASURES,
  SPHERE_RADII,
  SURFACE_AND_VOLUME,
  SURFACE_RULES,
  type Figure,
} from '../figure';
import {
  EQUILATERAL_TRIANGLE_SHAPE,
  halveCount,
  HEXAGON_SHAPE,
  SQUARE_SHAPE,
  type RegularShape,
} from './regularShapes';

const FACE_HEIGHT = defineLength('faceHeight');

const REGULAR_TETRAHEDRON: Figure = {
  id: 'regular-tetrahedron',
  quantities: {
    a: defineLength('edge'),
    h: HEIGHT,
    l: FACE_HEIGHT,
    ...SURFACE_AND_VOLUME,
    ...SPHERE_RADII,
  },
  mainKeys: ['a', 'volume', 'surface', 'h'],
  relations: [
    ['h = a sqrt 6 / 3', 'geometry.why.pyramidEdge'],
    ['V = a^3 sqrt 2 / 12', 'geometry.why.pyramidVolume'],
    ['S = a^2 sqrt 3', 'geometry.why.tetrahedronSurface'],
    ['l = a sqrt 3 / 2', 'geometry.why.equilateralHeight'],
    ['r = h / 4', 'geometry.why.tetrahedronCenter'],
    ['R = 3 h / 4', 'geometry.why.tetrahedronCenter'],
  ],
  modes: [{ a: 6 }, { h: 4 }, { surface: '16√3' }, { volume: '18√2' }],
  anyExample: { R: 3 },
};

/** r and R are the inradius and the circumradius of the base. `volume` is that of one example. */
function defineRegularPyramid(
  id: Figure['id'],
  shape: RegularShape,
  volume: number | string
): Figure {
  const [baseArea, ...baseRadii] = shape.listRelations('B');
  return {
    id,
    quantities: {
      a: defineLength('baseEdge'),
      h: HEIGHT,
      l: FACE_HEIGHT,
      e: defineLength('lateralEdge'),
      ...SOLID_MEASURES,
      r: defineAuxiliaryLength('baseInradius', 'r'),
      R: defineAuxiliaryLength('baseCircumradius', 'R'),
    },
    mainKeys: ['a', 'h', 'volume', 'surface', 'l'],
    relations: [
      baseArea,
      ['V = B h / 3', 'geometry.why.pyramidVolume'],
      ...baseRadii,
      ['l^2 = h^2 + r^2', 'geometry.why.pyramidFaceHeight'],
      [`L = ${halveCount(shape.sideCount)} a l`, 'geometry.why.pyramidLateral'],
      ['S = B + L', 'geometry.why.surfaceWithOneBase'],
      ['e^2 = h^2 + R^2', 'geometry.why.pyramidEdge'],
      ['e^2 = l^2 + (a / 2)^2', 'geometry.why.pyramidFace'],
    ],
    rules: [
      ['l > r', 'geometry.rule.facesTooShort'],
      ['e > R', 'geometry.rule.edgesTooShort'],
      ['l > h', 'geometry.rule.pyramidLengths'],
      ['e > l', 'geometry.rule.pyramidLengths'],
      ['e > h', 'geometry.rule.pyramidLengths'],
      ['L > B', 'geometry.rule.lateralUnderBase'],
      ...SURFACE_RULES,
    ],
    modes: [
      { a: 6, h: 4 },
      { a: 6, l: 6 },
      { a: 6, e: 10 },
      { a: 6, volume },
      { base: 36, h: 5 },
    ],
    anyExample: { h: 4, l: 5 },
  };
}

export const PYRAMIDS = [
  REGULAR_TETRAHEDRON,
  defineRegularPyramid('triangular-pyramid', EQUILATERAL_TRIANGLE_SHAPE, '12√3'),
  defineRegularPyramid('square-pyramid', SQUARE_SHAPE, 48),
  defineRegularPyramid('hexagonal-pyramid', HEXAGON_SHAPE, '144√3'),
];
