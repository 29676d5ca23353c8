export type ColorScheme = 'light' | 'dark';

export interface Palette {
  readonly background: string;
  readonly surface: string;
  /** A fill for secondary buttons, badges and the faces of figures. */
  readonly tint: string;
  readonly primary: string;
  readonly onPrimary: string;
  readonly text: string;
  readonly muted: string;
  /** Dividers and grid lines. */
  readonly divider: string;
  /** The edge of a control, at a contrast of 3:1 or more. */
  readonly outline: string;
  /** What a drawing found, as opposed to what was given. Readable as text. */
  readonly accent: string;
  /** The fill of stars and marked points. */
  readonly highlight: string;
  readonly success: string;
  readonly error: string;
  /** The fill of a destructive button. */
  readonly destructive: string;
  readonly onDestructive: string;
  readonly scrim: string;
}

export const PALETTES: Readonly<Record<ColorScheme, Palette>> = {
  light: {
    background: '#F0F7FF',
    surface: '#FFFFFF',
    tint: '#DBEAFE',
    primary: '#1D4ED8',
    onPrimary: '#FFFFFF',
    text: '#1E293B',
    muted: '#475569',
    divider: '#E2E8F0',
    outline: '#7C8BA1',
    accent: '#9A4506',
    highlight: '#F59E0B',
    success: '#166534',
    error: '#B91C1C',
    destructive: '#B91C1C',
    onDestructive: '#FFFFFF',
    scrim: 'rgba(15, 23, 42, 0.5)',
  },
  dark: {
    background: '#1A1A2E',
    surface: '#16213E',
    tint: '#0F3460',
    primary: '#A5B4FC',
    onPrimary: '#1A1A2E',
    text: '#F1F5F9',
    muted: '#B6C2D4',
    divider: '#2B3858',
    outline: '#6B7A99',
    accent: '#FBBF24',
    highlight: '#FBBF24',
    success: '#86EFAC',
    error: '#FCA5A5',
    destructive: '#B91C1C',
    onDestructive: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};
