import type { RelationDeclaration } from '../../planner';

/** A regular polygon with side a, as a plane figure or as the base of a solid. */
export interface RegularShape {
  /** A number, or the symbol n. */
  readonly sideCount: number | 'n';
  /** The area, named `areaSymbol`, by the side; then the inradius r and the circumradius R. */
  readonly listRelations: (areaSymbol: string) => RelationDeclaration[];
}

/** Half of `sideCount` as the source of a coefficient. */
export function halveCount(sideCount: number | 'n'): string {
  return sideCount !== 'n' && sideCount % 2 === 0 ? `${sideCount / 2}` : `${sideCount} / 2`;
}

/** The relations that hold for any number of sides. */
export function createRegularShape(sideCount: number | 'n'): RegularShape {
  const halfAngle = `(180° / ${sideCount})`;
  return {
    sideCount,
    listRelations: (areaSymbol) => [
      [`${areaSymbol} = ${sideCount} a^2 / (4 tan${halfAngle})`, 'geometry.why.polygonArea'],
      [`r = a / (2 tan${halfAngle})`, 'geometry.why.polygonRadii'],
      [`R = a / (2 sin${halfAngle})`, 'geometry.why.polygonRadii'],
      [
        `${areaSymbol} = ${halveCount(sideCount)} R^2 sin(360° / ${sideCount})`,
        'geometry.why.polygonArea',
      ],
    ],
  };
}

export const EQUILATERAL_TRIANGLE_SHAPE: RegularShape = {
  sideCount: 3,
  listRelations: (areaSymbol) => [
    [`${areaSymbol} = a^2 sqrt 3 / 4`, 'geometry.why.equilateralArea'],
    ['r = a sqrt 3 / 6', 'geometry.why.equilateralInradius'],
    ['R = a sqrt 3 / 3', 'geometry.why.equilateralCircumradius'],
  ],
};

export const SQUARE_SHAPE: RegularShape = {
  sideCount: 4,
  listRelations: (areaSymbol) => [
    [`${areaSymbol} = a^2`, 'geometry.why.squareArea'],
    ['r = a / 2', 'geometry.why.squareInradius'],
    ['R = a sqrt 2 / 2', 'geometry.why.halfDiagonal'],
  ],
};

export const HEXAGON_SHAPE: RegularShape = {
  sideCount: 6,
  listRelations: (areaSymbol) => [
    [`${areaSymbol} = 3 a^2 sqrt 3 / 2`, 'geometry.why.hexagonArea'],
    ['r = a sqrt 3 / 2', 'geometry.why.hexagonInradius'],
    ['R = a', 'geometry.why.hexagonCircumradius'],
  ],
};
