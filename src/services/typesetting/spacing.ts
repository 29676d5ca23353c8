import type { OperatorRole } from '@/services/math/printing/notation';
import { groupBoxes, type Box, type PlacedBox } from './box';
import { layoutCharacters } from './characters';
import { isScriptStyle, type MathStyle } from './style';

/** A `connective` joins two statements, as ⇒ does. A `colon` follows a name, as in k: y = x. */
export type AtomRole =
  | OperatorRole
  | 'ordinary'
  | 'open'
  | 'close'
  | 'function'
  | 'word'
  | 'unit'
  | 'digitGroup'
  | 'connective'
  | 'colon';

/** A part of a row that never breaks. `depth` counts the brackets around it. */
export interface Atom {
  readonly box: Box;
  readonly role: AtomRole;
  readonly depth: number;
}

export interface SpacedAtom extends Atom {
  /** Dropped at the start of a line. */
  readonly spaceBefore: number;
  /** A line breaks before the atoms of the lowest rank first, and never at Infinity. */
  readonly breakRank: number;
}

export const BREAK_RANK = { statement: 0, word: 1, relation: 2, term: 3, factor: 4, digits: 5 };

/** Any break outside a bracket is preferred to any break inside it. */
const RANKS_PER_DEPTH = Object.keys(BREAK_RANK).length;

const SPACE = { thin: 167, medium: 222, thick: 278, word: 260, phrase: 400, statement: 750 };

/** Decides the space and the line break before each atom from the roles of its neighbors. */
export function spaceAtoms(atoms: readonly Atom[], style: MathStyle): SpacedAtom[] {
  const relationCount = atoms.filter((atom) => atom.role === 'relation').length;
  const listSpace = relationCount > 1 ? SPACE.statement : SPACE.phrase;
  return atoms.map(({ box, role, depth }, index) => {
    if (index === 0) return { box, role, depth, spaceBefore: 0, breakRank: Infinity };
    const previousRole = atoms[index - 1].role;
    const separatorSpace = depth === 0 ? listSpace : SPACE.medium;
    const spaceBefore = isScriptStyle(style) ? 0 : getSpace(previousRole, role, separatorSpace);
    const breakRank = getBreakRank(previousRole, role) + depth * RANKS_PER_DEPTH;
    return { box, role, depth, spaceBefore, breakRank };
  });
}

/** Puts a dot before `atoms`, a factor that a line break has parted from the previous factor. */
export function prependDot([first, ...rest]: readonly SpacedAtom[]): SpacedAtom[] {
  return [
    { ...first, box: layoutCharacters('·', 'upright', 1), role: 'multiplicative' },
    { ...first, spaceBefore: SPACE.medium, breakRank: Infinity },
    ...rest,
  ];
}

/** The width of `atoms` at the start of a line. */
export function measureAtoms(atoms: readonly SpacedAtom[]): number {
  return atoms.reduce(
    (width, atom, index) => width + (index > 0 ? atom.spaceBefore : 0) + atom.box.width,
    0
  );
}

/** Sets `atoms` on one line, which starts at `indent`. */
export function joinAtoms(atoms: readonly SpacedAtom[], indent: number = 0): Box {
  if (atoms.length === 1 && indent === 0) return atoms[0].box;
  const children: PlacedBox[] = [];
  let x = indent;
  atoms.forEach(({ box, spaceBefore }, index) => {
    if (index > 0) x += spaceBefore;
    children.push({ box, x, y: 0 });
    x += box.width;
  });
  return groupBoxes(children);
}

function getSpace(left: AtomRole, right: AtomRole, separatorSpace: number): number {
  const isBeside = (role: AtomRole): boolean => left === role || right === role;
  if (left === 'open' || right === 'close' || right === 'separator') return 0;
  if (right === 'colon') return SPACE.thin / 2;
  if (left === 'separator') return separatorSpace;
  if (left === 'word' && right === 'word') return SPACE.word;
  if (isBeside('relation') || right === 'unit') return SPACE.thick;
  if (isBeside('word') || isBeside('connective') || left === 'colon') return SPACE.phrase;
  if (isBeside('additive') || isBeside('multiplicative')) return SPACE.medium;
  if (left === 'function') return right === 'open' ? 0 : SPACE.thin;
  if (right === 'function') return left === 'prefix' ? 0 : SPACE.thin;
  return right === 'digitGroup' ? SPACE.thin : 0;
}

function getBreakRank(left: AtomRole, right: AtomRole): number {
  if (left === 'open' || right === 'close' || right === 'separator' || right === 'colon') {
    return Infinity;
  }
  if (left === 'separator' || right === 'connective') return BREAK_RANK.statement;
  if (right === 'relation') return BREAK_RANK.relation;
  if (left === 'word') return BREAK_RANK.word;
  if (right === 'word' && left !== 'relation') return BREAK_RANK.statement;
  if (right === 'additive') return BREAK_RANK.term;
  if (right === 'multiplicative' || (left === 'close' && right === 'open')) {
    return BREAK_RANK.factor;
  }
  return right === 'digitGroup' ? BREAK_RANK.digits : Infinity;
}
