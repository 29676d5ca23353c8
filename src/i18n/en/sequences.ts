export const sequences = {
  'sequences.firstTerm': 'First term',
  'sequences.difference': 'Difference',
  'sequences.ratio': 'Ratio',
  'sequences.position': 'Position',
  'sequences.extraPosition': 'One more position',
  'sequences.term': 'Term',
  'sequences.sum': 'Sum',
  'sequences.firstTerms': 'First terms',
  'sequences.generalFormula': 'General formula',
  'sequences.why.difference': 'The difference is a term minus the one before it.',
  'sequences.why.ratio': 'The ratio is a term divided by the one before it.',
  'sequences.why.sameDifference':
    'Each term differs from the one before it by the same amount, so the terms are arithmetic.',
  'sequences.why.sameRatio':
    'Each term is the same multiple of the one before it, so the terms are geometric.',
  'sequences.why.arithmeticTerm': 'Each position after the first adds the difference once.',
  'sequences.why.arithmeticGap':
    'From one term to another, the difference is added once for each position.',
  'sequences.why.arithmeticSum':
    'The sum is the number of terms times the mean of the first and the last.',
  'sequences.why.geometricTerm': 'Each position after the first multiplies by the ratio once.',
  'sequences.why.geometricGap':
    'From one term to a later one, you multiply by the ratio once for each position.',
  'sequences.why.geometricSum':
    'The ratio is not 1, so use the formula for the sum of a geometric progression.',
  'sequences.why.constantSum': 'With a ratio of 1, every term equals the first.',
  'sequences.why.seriesSum':
    'With a ratio between −1 and 1 the terms shrink toward 0, so the series converges to this sum.',
  'sequences.why.generalFormula': 'For the general formula, keep {{symbol}} as a letter.',
  'sequences.error.zero': 'In a geometric progression, neither a term nor the ratio can be 0.',
  'sequences.error.zeroSum':
    'The sum of a geometric series cannot be 0, because its first term is not 0.',
  'sequences.error.diverges':
    'The ratio is not strictly between −1 and 1, so the series diverges and has no sum.',
  'sequences.error.noRatio':
    'No real ratio fits: terms that are an even number of positions apart must have the same sign.',
  'sequences.error.notATerm': 'This value is not a term of the progression: no position gives it.',
  'sequences.error.noPosition':
    'The position must be a whole number, 1 or greater, that gives exactly this value with its sign. There is none.',
  'sequences.error.repeatedTerm':
    'This progression repeats that value forever, so it has no single position.',
  'sequences.error.samePosition':
    'One term alone does not fix a progression. Give two different positions.',
  'sequences.error.cancellingTerms':
    'With a ratio of −1, an even number of terms always adds up to 0, so the sum cannot give the first term.',
  'sequences.error.positionLimit': 'A position can be at most 10^15.',
  'sequences.error.notArithmetic':
    'These terms are not an arithmetic progression. With the same difference, {{term}}.',
  'sequences.error.notGeometric':
    'These terms are not a geometric progression. With the same ratio, {{term}}.',
};
