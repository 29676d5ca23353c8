export * from './answers';
export * from './graph';
export type * from './graphTypes';
export * from './inputError';
export * from './problem';
export type * from './solutionTypes';
export type * from './solverTypes';
export * from './steps';
