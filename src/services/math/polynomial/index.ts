export * from './expansion';
export * from './exprToTerms';
export * from './terms';
export * from './termsToExpr';
export * from './wholeNumberScale';
