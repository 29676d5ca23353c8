import { createSymbol, type Expr } from '@/services/math';

/** Every other key is its own symbol. */
const SYMBOL_NAMES: Readonly<Record<string, string | undefined>> = {
  perimeter: 'P',
  area: 'A',
  base: 'B',
  lateral: 'L',
  surface: 'S',
  volume: 'V',
  ha: 'h_a',
  hb: 'h_b',
  hc: 'h_c',
  arc: 'l',
  chord: 'c',
  segmentArea: 'A_s',
  eccentricity: 'e',
  outerArc: 'L',
  innerArc: 'l',
  baseDiagonal: 'd',
  diagonal: 'D',
};

export function getSymbolName(key: string): string {
  return SYMBOL_NAMES[key] ?? key;
}

/** The symbol of a figure's quantity, as fields, steps and sketches show it. */
export function getQuantitySymbol(key: string): Expr {
  return createSymbol(getSymbolName(key));
}
