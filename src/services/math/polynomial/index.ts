export * from './conversion';
export * from './expansion';
export * from './terms';
export * from './wholeNumberScale';
