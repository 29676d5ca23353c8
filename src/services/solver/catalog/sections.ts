/** What the Topics tab lists. It holds only ids, so listing and search evaluate no solver code. */
const SECTION_TABLE = [
  {
    id: 'geometry',
    groups: [
      {
        id: 'triangles',
        solverIds: [
          'triangle',
          'equilateral-triangle',
          'right-triangle',
          'isosceles-triangle',
          'triangle-30-60-90',
        ],
      },
      {
        id: 'quadrilaterals',
        solverIds: [
          'square',
          'rectangle',
          'rhombus',
          'parallelogram',
          'trapezoid',
          'right-trapezoid',
          'isosceles-trapezoid',
          'kite',
        ],
      },
      {
        id: 'regular-polygons',
        solverIds: ['pentagon', 'hexagon', 'octagon', 'dodecagon', 'regular-polygon'],
      },
      {
        id: 'circles',
        solverIds: ['circle', 'circle-sector', 'ellipse', 'annulus', 'annulus-sector'],
      },
      {
        id: 'solids-of-revolution',
        solverIds: [
          'sphere',
          'cylinder',
          'cone',
          'truncated-cone',
          'barrel',
          'spherical-sector',
          'spherical-cap',
          'spherical-wedge',
          'spherical-lune',
          'spherical-segment',
          'spherical-zone',
        ],
      },
      {
        id: 'prisms',
        solverIds: [
          'cube',
          'square-prism',
          'cuboid',
          'triangular-prism',
          'regular-triangular-prism',
          'hexagonal-prism',
          'pentagonal-prism',
        ],
      },
      {
        id: 'pyramids',
        solverIds: [
          'regular-tetrahedron',
          'triangular-pyramid',
          'square-pyramid',
          'hexagonal-pyramid',
        ],
      },
      {
        id: 'theorems',
        solverIds: [
          'pythagorean-theorem',
          'thales-theorem',
          'thales-circle',
          'trigonometry',
          'law-of-sines',
          'law-of-cosines',
        ],
      },
    ],
  },
  {
    id: 'equations',
    groups: [
      { id: 'first-degree', solverIds: ['linear-equation', 'linear-inequality'] },
      { id: 'second-degree', solverIds: ['quadratic-equation', 'quadratic-inequality'] },
      { id: 'parameter', solverIds: ['linear-parameter', 'quadratic-parameter'] },
    ],
  },
  {
    id: 'analytic-geometry',
    groups: [
      {
        id: 'points-and-lines',
        solverIds: [
          'line-through-points',
          'intersection-point',
          'point-line-distance',
          'segment-length',
          'midpoint',
          'parallel-line',
          'perpendicular-line',
          'perpendicular-bisector',
        ],
      },
      { id: 'transformations', solverIds: ['axial-symmetry', 'central-symmetry', 'translation'] },
      {
        id: 'angles',
        solverIds: [
          'angle-between-lines',
          'angle-bisector',
          'line-angle-bisectors',
          'angle-three-points',
        ],
      },
      {
        id: 'positions',
        solverIds: [
          'point-line-position',
          'two-lines-position',
          'three-points-position',
          'two-circles-position',
          'circle-line-position',
          'circle-point-position',
        ],
      },
      {
        id: 'moving-a-circle',
        solverIds: ['circle-translation', 'circle-point-reflection', 'circle-line-reflection'],
      },
      {
        id: 'finding-a-circle',
        solverIds: [
          'circle-radius-two-points',
          'circle-center-point',
          'circle-center-radius',
          'circle-three-points',
        ],
      },
    ],
  },
  {
    id: 'quadratic-function',
    groups: [
      {
        id: 'parabola-forms',
        solverIds: [
          'quadratic-standard-form',
          'quadratic-vertex-form',
          'quadratic-factored-form',
          'parabola-from-points',
        ],
      },
    ],
  },
  {
    id: 'linear-function',
    groups: [
      {
        id: 'line-forms',
        solverIds: ['linear-slope-intercept', 'linear-standard-form', 'line-point-slope'],
      },
      {
        id: 'points-and-lines',
        solverIds: [
          'segment-length',
          'midpoint',
          'perpendicular-bisector',
          'parallel-line',
          'perpendicular-line',
          'point-line-distance',
          'line-through-points',
        ],
      },
    ],
  },
  { id: 'linear-system', groups: [{ id: 'two-unknowns', solverIds: ['linear-system'] }] },
  {
    id: 'circle-equation',
    groups: [
      {
        id: 'circle-forms',
        solverIds: ['circle-standard-form', 'circle-general-form', 'circle-tangent'],
      },
    ],
  },
  {
    id: 'sequences',
    groups: [
      {
        id: 'progressions',
        solverIds: ['arithmetic-progression', 'geometric-progression', 'geometric-series'],
      },
    ],
  },
  { id: 'algebra', groups: [{ id: 'integers', solverIds: ['gcd-lcm', 'prime-factorization'] }] },
  {
    id: 'vectors',
    groups: [
      {
        id: 'vector-operations',
        solverIds: [
          'vector-operations',
          'vector-length',
          'vector-addition',
          'vector-subtraction',
          'dot-product',
          'cross-product',
        ],
      },
      { id: 'finding-a-vector', solverIds: ['vector-from-points', 'vector-from-direction'] },
    ],
  },
] as const;

type SectionRow = (typeof SECTION_TABLE)[number];

export type SectionId = SectionRow['id'];
export type GroupId = SectionRow['groups'][number]['id'];

/** Stored in users' records, so an id never changes. */
export type SolverId = SectionRow['groups'][number]['solverIds'][number];

interface SolverGroup {
  readonly id: GroupId;
  readonly solverIds: readonly SolverId[];
}

interface Section {
  readonly id: SectionId;
  readonly groups: readonly SolverGroup[];
}

export const SECTIONS: readonly Section[] = SECTION_TABLE;

/** Each solver once, although some are listed in two sections. */
export const SOLVER_IDS: readonly SolverId[] = [...new Set(SECTIONS.flatMap(listSolverIds))];

export function listSolverIds(section: Section): SolverId[] {
  return section.groups.flatMap((group) => group.solverIds);
}

export function isSolverId(id: string): id is SolverId {
  return SOLVER_IDS.includes(id as SolverId);
}

/** The first section that lists the solver. */
export function getHomeSection(solverId: SolverId): Section {
  const section = SECTIONS.find(({ groups }) =>
    groups.some((group) => group.solverIds.includes(solverId))
  );
  if (!section) throw new Error(`Solver is in no section: solverId=${solverId}`);
  return section;
}
