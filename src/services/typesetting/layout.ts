import type { Notation } from '@/services/math/printing/notation';
import { createAtom, joinAtoms, measureAtoms, setSpaces, type Atom, type AtomRole } from './atoms';
import { joinBoxes, stackBoxes, tintBox, UNITS_PER_EM, type Box } from './box';
import { layoutCharacters, layoutWord } from './characters';
import { addArrow, attachScripts, layoutFraction, layoutRoot } from './constructs';
import { layoutDelimiter } from './delimiters';
import { breakLines } from './lineBreaking';
import {
  createStyle,
  getCrampedStyle,
  getFractionPartStyle,
  getScriptStyle,
  isScriptStyle,
  type MathStyle,
} from './style';
import { layoutTable } from './tables';

export type Alignment = 'left' | 'center' | 'right';

type ScriptNotation = Extract<Notation, { script: Notation }>;
type FenceNotation = Extract<Notation, { kind: 'fence' }>;

/** What is set as one atom: a sign, a name, a fraction, a root, a table or a vector arrow. */
type AtomNotation = Exclude<
  Notation,
  ScriptNotation | FenceNotation | { kind: 'row' | 'digits' | 'words' }
>;

/** An abbreviation such as "max" is upright. AB is two italic letters. */
const ABBREVIATION_PATTERN = /^[a-z]{3,}$/;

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

function wrapAtoms(atoms: readonly Atom[], maxWidth: number, align: Alignment): Box {
  const lines = breakLines(atoms, maxWidth);
  if (align === 'left') return stackBoxes(lines.map((line) => joinAtoms(line.atoms, line.indent)));
  const width = Math.max(...lines.map((line) => measureAtoms(line.atoms)));
  const leftShare = align === 'center' ? 0.5 : 1;
  return stackBoxes(
    lines.map(({ atoms }) => joinAtoms(atoms, (width - measureAtoms(atoms)) * leftShare))
  );
}

export function layoutRow(notation: Notation, style: MathStyle): Atom[] {
  const atoms: Atom[] = [];
  appendAtoms(atoms, notation, style);
  if (!isScriptStyle(style)) setSpaces(atoms);
  return atoms;
}

export function layoutBox(notation: Notation, style: MathStyle): Box {
  return joinAtoms(layoutRow(notation, style));
}

function appendAtoms(atoms: Atom[], notation: Notation, style: MathStyle): void {
  switch (notation.kind) {
    case 'row':
      for (const item of notation.items) appendAtoms(atoms, item, style);
      break;
    case 'digits':
      appendDigits(atoms, notation.text, style);
      break;
    case 'superscript':
    case 'subscript':
      appendScripts(atoms, notation, style);
      break;
    case 'fence':
      appendFence(atoms, notation, style);
      break;
    case 'tint':
      appendTinted(atoms, notation.body, style);
      break;
    case 'words':
      for (const word of notation.text.split(' ')) {
        atoms.push(createAtom(layoutWord(word, style.scale), 'word'));
      }
      break;
    default:
      atoms.push(layoutAtom(notation, style));
  }
}

function layoutAtom(notation: AtomNotation, style: MathStyle): Atom {
  switch (notation.kind) {
    case 'operator': {
      const role = SPECIAL_OPERATOR_ROLES[notation.text] ?? notation.role;
      return createUprightAtom(notation.text, role, style);
    }
    case 'identifier': {
      const slant = ABBREVIATION_PATTERN.test(notation.text) ? 'upright' : 'italic';
      return createAtom(layoutCharacters(notation.text, slant, style.scale));
    }
    case 'function':
      return createUprightAtom(notation.text, 'function', style);
    case 'unit': {
      const { symbol, power } = notation.unit;
      return createUprightAtom(symbol + UNIT_POWERS[power], 'unit', style);
    }
    case 'fraction': {
      const partStyle = getFractionPartStyle(style);
      const numerator = layoutOperand(notation.numerator, partStyle, 'center');
      const denominator = layoutOperand(notation.denominator, getCrampedStyle(partStyle), 'center');
      return createAtom(layoutFraction(numerator, denominator, style));
    }
    case 'root': {
      const radicand = layoutOperand(notation.radicand, getCrampedStyle(style), 'right');
      const degree = notation.degree && layoutBox(notation.degree, createStyle('scriptScript'));
      return createAtom(layoutRoot(radicand, degree, style));
    }
    case 'table': {
      const rows = notation.rows.map((cells) =>
        cells.map((cell) => layoutParagraph(cell, style, 'left'))
      );
      return createAtom(layoutTable(rows, notation.style, style.scale));
    }
    default:
      return createAtom(addArrow(layoutBox(notation.body, getCrampedStyle(style)), style));
  }
}

function createUprightAtom(text: string, role: AtomRole, { scale }: MathStyle): Atom {
  return createAtom(layoutCharacters(text, 'upright', scale), role);
}

function appendDigits(atoms: Atom[], text: string, style: MathStyle): void {
  const groups = text.length > MAX_UNGROUPED_LENGTH ? groupDigits(text) : [text];
  for (let index = 0; index < groups.length; index += 1) {
    atoms.push(createUprightAtom(groups[index], index === 0 ? 'ordinary' : 'digitGroup', style));
  }
}

/** Groups are counted outward from the decimal mark, which stays with the digits on both sides. */
function groupDigits(text: string): string[] {
  const markIndex = text.search(/[.,]|$/);
  const integerPart = text.slice(0, markIndex).replace(/\B(?=(\d{3})+$)/g, ' ');
  const fractionPart = text.slice(markIndex).replace(/\d{3}\B/g, '$& ');
  return (integerPart + fractionPart).split(' ');
}

/** Scripts attach to the last atom of the base, so that a bracket with a power can still wrap. */
function appendScripts(
  atoms: Atom[],
  { kind, base, script }: ScriptNotation,
  style: MathStyle
): void {
  const scriptStyle = getScriptStyle(style);
  const scriptBox = layoutBox(script, scriptStyle);
  const isStacked = kind === 'superscript' && base.kind === 'subscript';
  const scripts = isStacked
    ? { superscript: scriptBox, subscript: layoutBox(base.script, scriptStyle) }
    : { [kind]: scriptBox };
  appendAtoms(atoms, isStacked ? base.base : base, style);
  const last = atoms[atoms.length - 1];
  last.box = attachScripts(last.box, scripts, style);
}

function appendFence(
  atoms: Atom[],
  { role, open, close, body }: FenceNotation,
  style: MathStyle
): void {
  const bodyAtoms: Atom[] = [];
  appendAtoms(bodyAtoms, body, { ...style, maxWidth: style.maxWidth - FENCE_WIDTH });
  const bodyBox = joinAtoms(bodyAtoms);
  const opening = layoutDelimiter(open, bodyBox, style.scale);
  if (role === 'system') {
    atoms.push(createAtom(joinBoxes([opening, SPACE_AFTER_BRACE, bodyBox])));
    return;
  }
  for (const atom of bodyAtoms) atom.depth += 1;
  const closing = layoutDelimiter(close, bodyBox, style.scale);
  atoms.push(createAtom(opening, 'open'), ...bodyAtoms, createAtom(closing, 'close'));
}

function appendTinted(atoms: Atom[], body: Notation, style: MathStyle): void {
  const startIndex = atoms.length;
  appendAtoms(atoms, body, style);
  for (let index = startIndex; index < atoms.length; index += 1) {
    atoms[index].box = tintBox(atoms[index].box);
  }
}
