import type { SectionId } from '@/services/solver/catalog/sections';
import type { ColorScheme } from './colors';

/** The color of each section's icon. */
export const SECTION_COLORS: Readonly<Record<SectionId, Record<ColorScheme, string>>> = {
  geometry: { light: '#1D4ED8', dark: '#93C5FD' },
  equations: { light: '#7C3AED', dark: '#C4B5FD' },
  'analytic-geometry': { light: '#0F766E', dark: '#5EEAD4' },
  'quadratic-function': { light: '#C2410C', dark: '#FDBA74' },
  'linear-function': { light: '#BE185D', dark: '#F9A8D4' },
  'linear-system': { light: '#4338CA', dark: '#A5B4FC' },
  'circle-equation': { light: '#15803D', dark: '#86EFAC' },
  sequences: { light: '#A16207', dark: '#FDE047' },
  algebra: { light: '#0369A1', dark: '#7DD3FC' },
  vectors: { light: '#A21CAF', dark: '#F0ABFC' },
};
