import { createMessage } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';

/** The letter U between two intervals. */
const UNION_LETTER_PATTERN = /([)[\]}>⟩]) *u *(?=[([\]{<⟨])/gi;

/** The name |AB|, whose bars would be read as the separator of (1|3). */
const LENGTH_NAME_PATTERN = /^\|([^|]+)\|(?= *[=≈])/;

/** The name gcd(48, 180), whose arguments would be read as a list. */
const FUNCTION_NAME_PATTERN = /^([a-z]+) *\([^()]*[,;][^()]*\)(?= *[=≈])/i;

/** A relation and its value, followed by the name that starts another, as in "x=1 x=2". */
const ADJACENT_RELATION_PATTERN =
  /([=≈≠<>≤≥][^=≈≠<>≤≥;]*[\d)π°])[ ,]+(?=([a-zα-ορ-ω])[_\d₀-₉]* *[=≈≠<>≤≥])/gi;

/** Rewrites words and ASCII spellings as signs: "or" as ∨, "and" as ∧, "+-" as ±, and so on. */
export function normalizeAnswerText(text: string, { translate }: PrintOptions): string {
  const orWords = [translate(createMessage('math.or')), 'v', 'u'];
  const andWords = [translate(createMessage('math.and')), '&'];
  return separateRelations(
    text
      .replace(new RegExp(`(\\d)(${orWords[0]} )`, 'gi'), '$1 $2')
      .replace(/~=?/g, '≈')
      .replace(/<=|=</g, '≤')
      .replace(/>=|=>/g, '≥')
      .replace(/!=|=\/=|<>/g, '≠')
      .replace(/\+\/?-/g, '±')
      .replace(LENGTH_NAME_PATTERN, '$1')
      .replace(FUNCTION_NAME_PATTERN, '$1')
      .replace(UNION_LETTER_PATTERN, '$1∪')
      .replace(createConjunctionPattern(orWords), '$1∨')
      .replace(createConjunctionPattern(andWords), '$1∧')
  );
}

/** Matches only between two operands, because the Spanish "and" is also the unknown y. */
function createConjunctionPattern(words: readonly string[]): RegExp {
  return new RegExp(`([^ ,;=<≤≥+*/(-])[,;]? +(?:${words.join('|')}) +(?![ =≈>≤≥∈*/]|[-+] )`, 'gi');
}

function separateRelations(text: string): string {
  return text.replace(ADJACENT_RELATION_PATTERN, (match, relation: string, nextLetter: string) => {
    const isMeterSymbol = nextLetter === 'm' && !text.startsWith('m');
    return isMeterSymbol ? match : `${relation};`;
  });
}
