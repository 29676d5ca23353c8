export * from './fields';
export * from './plot';
export * from './quantity';
export * from './tuple';
export * from './working';
