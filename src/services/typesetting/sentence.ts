import type { Message } from '@/services/math';
import { convertToNotation } from '@/services/math/printing/convertToNotation';
import { replaceFormulas } from '@/services/math/printing/messageFormulas';
import type { Notation, PrintOptions } from '@/services/math/printing/notation';
import { printNotationAsText } from '@/services/math/printing/plainText';
import { speakNotation } from '@/services/math/printing/speech';
import { joinAtoms } from './atoms';
import { UNITS_PER_EM } from './box';
import { layoutRow } from './layout';
import { breakLines } from './lineBreaking';
import { paintBox, type TypesetFormula } from './painting';
import { createStyle } from './style';

interface InlineFormula extends TypesetFormula {
  /** The formula in words. If it has several parts, only the first has them. */
  readonly speech: string;
}

type SentencePart = string | InlineFormula;

/** A longer formula becomes several parts, between which the sentence can wrap. */
const MAX_PART_WIDTH = 7 * UNITS_PER_EM;

/** The space character between two parts already gives this much of the space between them. */
const SPACE_WIDTH = 222;

/** The interface font has these characters, so such a number stays part of the text. */
const PLAIN_NUMBER_PATTERN = /^−?\d+([.,]\d+)?°?$/;

/** A formula's index between object replacement characters stands for it during translation. */
const PLACEHOLDER_PATTERN = /\ufffc(\d+)\ufffc/;

/** Translates `message` into text and inline formulas, in reading order. */
export function typesetSentence(message: Message, options: PrintOptions): SentencePart[] {
  const formulas: SentencePart[][] = [];
  const text = options.translate(
    replaceFormulas(message, (expr) => {
      const notation = convertToNotation(expr, options);
      const plainText = printNotationAsText(notation);
      if (PLAIN_NUMBER_PATTERN.test(plainText)) return plainText;
      formulas.push(typesetInline(notation, speakNotation(notation, options)));
      return `\ufffc${formulas.length - 1}\ufffc`;
    })
  );
  if (formulas.length === 0) return [text];
  // split() puts each captured formula index at an odd position.
  return text
    .split(PLACEHOLDER_PATTERN)
    .flatMap((part, index) => (index % 2 === 0 ? [part] : formulas[Number(part)]))
    .filter((part) => part !== '');
}

function typesetInline(notation: Notation, speech: string): SentencePart[] {
  const lines = breakLines(layoutRow(notation, createStyle('text')), MAX_PART_WIDTH);
  return lines.flatMap(({ atoms }, index) => {
    const formula = paintBox(joinAtoms(atoms, Math.max(0, atoms[0].spaceBefore - SPACE_WIDTH)));
    return index === 0 ? [{ ...formula, speech }] : [' ', { ...formula, speech: '' }];
  });
}
