export interface Unit {
  readonly id: string;
  readonly category: string;
  readonly symbol: string;
}

const UNITS: readonly Unit[] = [
  { id: 'meter', category: 'length', symbol: 'm' },
  { id: 'centimeter', category: 'length', symbol: 'cm' },
];

export function findUnit(id: string): Unit | undefined {
  return UNITS.find((unit) => unit.id === id);
}
