import type { Notation } from '@/services/math/printing/notation';
import { joinBoxes, stackBoxes, UNITS_PER_EM, type Box } from './box';
import { layoutCharacters, layoutWord } from './characters';
import { addArrow, attachScripts, layoutFraction, layoutRoot } from './constructs';
import { layoutDelimiter } from './delimiters';
import { breakLines } from './lineBreaking';
import {
  joinAtoms,
  measureAtoms,
  spaceAtoms,
  type Atom,
  type AtomRole,
  type SpacedAtom,
} from './spacing';
import {
  createStyle,
  getCrampedStyle,
  getFractionPartStyle,
  getScriptStyle,
  type MathStyle,
} from './style';
import { layoutTable } from './tables';

export type Alignment = 'left' | 'center' | 'right';

type ScriptNotation = Extract<Notation, { script: Notation }>;
type FenceNotation = Extract<Notation, { kind: 'fence' }>;

/** A number with more characters is set in groups of three digits, between which it can wrap. */
const MAX_UNGROUPED_LENGTH = 16;

/** The width that brackets, or the brace of a system, take from their body. */
const FENCE_WIDTH = 1050;
const SPACE_AFTER_BRACE: Box = { width: 150, ascent: 0, descent: 0 };

/** The width that stays free beside a wrapped operand, for a start such as "A = √". */
const OPERAND_MARGIN = 3200;

const SPECIAL_OPERATOR_ROLES: Readonly<Record<string, AtomRole | undefined>> = {
  '⇒': 'connective',
  ':': 'colon',
};

const UNIT_POWERS = { 1: '', 2: '²', 3: '³' };

/** Sets `notation` in lines of at most `style.maxWidth`, on the baseline of the first. */
export function layoutParagraph(notation: Notation, style: MathStyle, align: Alignment): Box {
  return wrapAtoms(layoutRow(notation, style), style.maxWidth, align);
}

/** A radicand or a part of a fraction. It wraps only if it would fill a line by itself. */
function layoutOperand(notation: Notation, style: MathStyle, align: Alignment): Box {
  const atoms = layoutRow(notation, style);
  if (measureAtoms(atoms) <= style.maxWidth - UNITS_PER_EM) return joinAtoms(atoms);
  return wrapAtoms(atoms, style.maxWidth - OPERAND_MARGIN, align);
}

function wrapAtoms(atoms: readonly SpacedAtom[], maxWidth: number, align: Alignment): Box {
  const lines = breakLines(atoms, maxWidth);
  if (align === 'left') return stackBoxes(lines.map((line) => joinAtoms(line.atoms, line.indent)));
  const width = Math.max(...lines.map((line) => measureAtoms(line.atoms)));
  const leftShare = align === 'center' ? 0.5 : 1;
  return stackBoxes(
    lines.map(({ atoms }) => joinAtoms(atoms, (width - measureAtoms(atoms)) * leftShare))
  );
}

export function layoutRow(notation: Notation, style: MathStyle): SpacedAtom[] {
  return spaceAtoms(layoutAtoms(notation, style), style);
}

export function layoutBox(notation: Notation, style: MathStyle): Box {
  return joinAtoms(layoutRow(notation, style));
}

function layoutAtoms(notation: Notation, style: MathStyle): Atom[] {
  const createUpright = (text: string, role: AtomRole): Atom =>
    createAtom(layoutCharacters(text, 'upright', style.scale), role);
  switch (notation.kind) {
    case 'row':
      return notation.items.flatMap((item) => layoutAtoms(item, style));
    case 'digits':
      return groupDigits(notation.text).map((digits, index) =>
        createUpright(digits, index === 0 ? 'ordinary' : 'digitGroup')
      );
    case 'identifier': {
      // An abbreviation such as "max" is upright. AB is two italic letters.
      const slant = /^[a-z]{3,}$/.test(notation.text) ? 'upright' : 'italic';
      return [createAtom(layoutCharacters(notation.text, slant, style.scale))];
    }
    case 'operator':
      return [createUpright(notation.text, SPECIAL_OPERATOR_ROLES[notation.text] ?? notation.role)];
    case 'function':
      return [createUpright(notation.text, 'function')];
    case 'unit':
      return [createUpright(notation.unit.symbol + UNIT_POWERS[notation.unit.power], 'unit')];
    case 'words':
      return notation.text
        .split(' ')
        .map((word) => createAtom(layoutWord(word, style.scale), 'word'));
    case 'fraction': {
      const partStyle = getFractionPartStyle(style);
      const numerator = layoutOperand(notation.numerator, partStyle, 'center');
      const denominator = layoutOperand(notation.denominator, getCrampedStyle(partStyle), 'center');
      return [createAtom(layoutFraction(numerator, denominator, style))];
    }
    case 'root': {
      const radicand = layoutOperand(notation.radicand, getCrampedStyle(style), 'right');
      const degree = notation.degree && layoutBox(notation.degree, createStyle('scriptScript'));
      return [createAtom(layoutRoot(radicand, degree, style))];
    }
    case 'superscript':
    case 'subscript':
      return layoutScripts(notation, style);
    case 'fence':
      return layoutFence(notation, style);
    case 'table': {
      const rows = notation.rows.map((cells) =>
        cells.map((cell) => layoutParagraph(cell, style, 'left'))
      );
      return [createAtom(layoutTable(rows, notation.style, style.scale))];
    }
    case 'arrow':
      return [createAtom(addArrow(layoutBox(notation.body, getCrampedStyle(style)), style))];
    case 'tint':
      return layoutAtoms(notation.body, style).map((atom) => ({
        ...atom,
        box: { ...atom.box, isTinted: true },
      }));
  }
}

function createAtom(box: Box, role: AtomRole = 'ordinary'): Atom {
  return { box, role, depth: 0 };
}

/** Groups are counted outward from the decimal mark, which stays with the digits on both sides. */
function groupDigits(text: string): string[] {
  if (text.length <= MAX_UNGROUPED_LENGTH) return [text];
  const markIndex = text.search(/[.,]|$/);
  const integerPart = text.slice(0, markIndex).replace(/\B(?=(\d{3})+$)/g, ' ');
  const fractionPart = text.slice(markIndex).replace(/\d{3}\B/g, '$& ');
  return (integerPart + fractionPart).split(' ');
}

/** Scripts attach to the last atom of the base, so that a bracket with a power can still wrap. */
function layoutScripts({ kind, base, script }: ScriptNotation, style: MathStyle): Atom[] {
  const layoutScript = (notation: Notation): Box => layoutBox(notation, getScriptStyle(style));
  const isStacked = kind === 'superscript' && base.kind === 'subscript';
  const scripts = isStacked
    ? { superscript: layoutScript(script), subscript: layoutScript(base.script) }
    : { [kind]: layoutScript(script) };
  const atoms = layoutAtoms(isStacked ? base.base : base, style);
  const last = atoms[atoms.length - 1];
  return [...atoms.slice(0, -1), { ...last, box: attachScripts(last.box, scripts, style) }];
}

function layoutFence({ role, open, close, body }: FenceNotation, style: MathStyle): Atom[] {
  const atoms = layoutAtoms(body, { ...style, maxWidth: style.maxWidth - FENCE_WIDTH });
  const bodyBox = joinBoxes(atoms.map((atom) => atom.box));
  const opening = layoutDelimiter(open, bodyBox, style.scale);
  if (role === 'system') return [createAtom(joinBoxes([opening, SPACE_AFTER_BRACE, bodyBox]))];
  return [
    createAtom(opening, 'open'),
    ...atoms.map((atom) => ({ ...atom, depth: atom.depth + 1 })),
    createAtom(layoutDelimiter(close, bodyBox, style.scale), 'close'),
  ];
}
