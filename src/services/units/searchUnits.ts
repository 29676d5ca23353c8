import Fuse from 'fuse.js';
import { createMessage } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { printUnitSymbol } from './unitSymbol';
import { listUnits, type Unit, type UnitCategory } from './unitTable';

/** Tolerates about one wrong letter in four, as in "metre". */
const MATCH_THRESHOLD = 0.25;

/** The units whose name or symbol matches `query`, best first. A blank query matches all. */
export function searchUnits(category: UnitCategory, query: string, options: PrintOptions): Unit[] {
  const units = listUnits(category);
  const pattern = query.trim().toLowerCase();
  if (pattern === '') return units;

  const index = new Fuse(units, {
    keys: [
      // The id is the English singular, which finds "Feet" by "foot".
      'id',
      { name: 'name', getFn: ({ id }) => options.translate(createMessage(`unit.${id}`)) },
      { name: 'symbol', getFn: (unit) => printUnitSymbol(unit, options) },
    ],
    threshold: MATCH_THRESHOLD,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });
  const symbolMatches = units.filter((unit) => {
    const symbol = printUnitSymbol(unit, options).toLowerCase();
    // Keyboards lack µ and °, so "um" and "f" are the usual spellings of µm and °F.
    return symbol === pattern || symbol.replace('µ', 'u').replace('°', '') === pattern;
  });
  return [...new Set([...symbolMatches, ...index.search(pattern).map(({ item }) => item)])];
}
