import {
  convertToDegrees,
  createAngle,
  createChain,
  type AngleUnit,
  type Expr,
} from '@/services/math';
import { canonicalizeText } from '@/services/math/reader/canonicalText';
import type { DecimalMark } from '@/services/math/reader/numberSpelling';
import { getReadIssue, type ReadIssue } from '@/services/math/reader/readError';
import { readEquation, readNumber } from '@/services/math/reader/readText';
import { DEGREE_SIGN_PATTERN } from './angleText';
import type { CellSyntax } from './drafts';

/** The settings that decide what typed text means. */
export interface TextConventions {
  readonly decimalMark: DecimalMark;
  readonly angleUnit: AngleUnit;
}

export interface CellReading {
  /** The text as it is understood. Null if it is unreadable, or a plain number. */
  readonly preview: Expr | null;
  readonly issue: ReadIssue | null;
}

const PLAIN_NUMBER_PATTERN = /^ *[-−]?\d*[.,]?\d*°? *$/;

export function readCellText(
  text: string,
  syntax: CellSyntax,
  conventions: TextConventions
): CellReading {
  try {
    const expr = parseCellText(text, syntax, conventions);
    return { preview: PLAIN_NUMBER_PATTERN.test(text) ? null : expr, issue: null };
  } catch (error) {
    return { preview: null, issue: getReadIssue(error) };
  }
}

/** The question about a number such as "3,000", even if the text around it is unfinished. */
export function findAmbiguity(text: string, decimalMark: DecimalMark): ReadIssue | null {
  try {
    canonicalizeText(text, decimalMark);
    return null;
  } catch (error) {
    const issue = getReadIssue(error);
    return issue.interpretations ? issue : null;
  }
}

function parseCellText(text: string, syntax: CellSyntax, conventions: TextConventions): Expr {
  const { decimalMark } = conventions;
  switch (syntax) {
    case 'number':
      return readNumber(text, { decimalMark }).expr;
    case 'equation':
      return readEquation(text, { decimalMark });
    case 'angle':
      return parseAngleText(text, conventions);
  }
}

/** The result ends in degrees, which exposes a π/3 that was typed into a field in degrees. */
function parseAngleText(text: string, { decimalMark, angleUnit }: TextConventions): Expr {
  const { expr, value } = readNumber(text.replace(DEGREE_SIGN_PATTERN, ''), { decimalMark });
  const isInRadians = angleUnit === 'rad' && !DEGREE_SIGN_PATTERN.test(text);
  return createChain(
    isInRadians
      ? [expr, createAngle(convertToDegrees(value, 'rad'), 'deg')]
      : [createAngle(value, 'deg')]
  );
}
