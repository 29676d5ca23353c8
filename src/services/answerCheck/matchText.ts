import { convertFromDegrees, convertToDegrees, createValue, type Value } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import type { AnswerData } from '@/services/solver/core';
import { selectBestMatch, type Match } from './match';
import { matchCircle, matchExpression, matchGeneralCircle, matchLine } from './matchEquations';
import { matchFactorization } from './matchFactorization';
import { matchNumber, matchTuple, matchUnordered } from './matchNumbers';
import { matchSet } from './matchSet';
import { readTypedSet } from './typedSets';
import { readTypedPoints, readTypedTuple, readTypedValue, readTypedValues } from './typedValues';

/** Compares typed text with an answer of any kind. Throws if the text cannot be read. */
export function matchText(text: string, data: AnswerData, options: PrintOptions): Match {
  switch (data.kind) {
    case 'number':
      return matchNumber(readTypedValue(text, options), data.value);
    case 'integer':
      return matchNumber(readTypedValue(text, options), createValue(BigInt(data.digits)));
    case 'angle':
      return matchAngle(text, convertToDegrees(data.value, data.unit), options);
    case 'factors':
      return matchFactorization(text, data.primePowers, options);
    case 'roots':
      return matchUnordered(
        readTypedValues(text, data.values.length, options),
        data.values,
        matchNumber
      );
    case 'tuple':
      return matchTuple(readTypedTuple(text, data.values.length, options), data.values);
    case 'points':
      return matchUnordered(readTypedPoints(text, options), data.points, matchTuple);
    case 'line':
      return matchLine(text, data.coefficients, options);
    case 'circle':
      return matchCircle(text, data.center, data.radiusSquared, options);
    case 'generalCircle':
      return matchGeneralCircle(text, data.coefficients, options);
    case 'set':
      return matchSet(readTypedSet(text, options), data.intervals);
    case 'expression':
      return matchExpression(text, data.variable, data.expr, options);
    case 'choice':
    case 'undefined':
      return 'wrong';
  }
}

/** An angle counts in either unit, unless it was typed with a degree sign. */
function matchAngle(text: string, degrees: Value, options: PrintOptions): Match {
  const typed = readTypedValue(text, options);
  const candidates = text.includes('°') ? [degrees] : [degrees, convertFromDegrees(degrees, 'rad')];
  return selectBestMatch(candidates.map((angle) => matchNumber(typed, angle)));
}
