import { UNIT_DEFINITIONS } from './unitDefinitions';

export type UnitCategory = keyof typeof UNIT_DEFINITIONS;

/** Stored in users' records, so an id never changes. */
export type UnitId = (typeof UNIT_DEFINITIONS)[UnitCategory][number][0];

export interface Unit {
  readonly id: UnitId;
  readonly category: UnitCategory;
  /** See `getUnitSymbol` for the units whose symbol depends on the language. */
  readonly symbol: string;
  /** A formula for the size of the unit in the base unit of its category. */
  readonly definition: string;
  /** Added to an amount before it is scaled to the base unit. Only temperatures have one. */
  readonly offset: number;
}

export const UNIT_CATEGORIES = Object.keys(UNIT_DEFINITIONS) as readonly UnitCategory[];

const UNITS: readonly Unit[] = UNIT_CATEGORIES.flatMap((category) =>
  UNIT_DEFINITIONS[category].map(([id, symbol, definition, offset = 0]) => ({
    id,
    category,
    symbol,
    definition,
    offset,
  }))
);

export function findUnit(id: string): Unit | undefined {
  return UNITS.find((unit) => unit.id === id);
}

/** For an id that comes from source code and not from a user. */
export function getUnit(id: string): Unit {
  const unit = findUnit(id);
  if (!unit) throw new Error(`Unit is not defined: id=${id}`);
  return unit;
}

/** The common units come first. */
export function listUnits(category: UnitCategory): Unit[] {
  return UNITS.filter((unit) => unit.category === category);
}
