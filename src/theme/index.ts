export * from './colors';
export * from './paletteContext';
export * from './tokens';
