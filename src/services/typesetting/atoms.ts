import type { OperatorRole } from '@/services/math/printing/notation';
import { groupBoxes, type Box, type PlacedBox } from './box';
import { layoutCharacters } from './characters';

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

/** A part of a row that never breaks. Its fields are completed in place while the row is built. */
export interface Atom {
  box: Box;
  readonly role: AtomRole;
  /** The count of brackets around it. */
  depth: number;
  /** Dropped at the start of a line. */
  spaceBefore: number;
  /** A line breaks before the atoms of the lowest rank first, and never at Infinity. */
  breakRank: number;
}

const SPACE = { thin: 167, medium: 222, thick: 278, word: 260, phrase: 400, statement: 750 };

export function createAtom(box: Box, role: AtomRole = 'ordinary'): Atom {
  return { box, role, depth: 0, spaceBefore: 0, breakRank: Infinity };
}

/** Sets the space before each atom from the roles of its neighbors. */
export function setSpaces(atoms: readonly Atom[]): void {
  let listSpace: number | undefined;
  for (let index = 1; index < atoms.length; index += 1) {
    const atom = atoms[index];
    const previousRole = atoms[index - 1].role;
    const startsListItem = previousRole === 'separator' && atom.depth === 0;
    atom.spaceBefore = startsListItem
      ? (listSpace ??= getListSpace(atoms))
      : getSpace(previousRole, atom.role);
  }
}

/** Puts a dot before `atoms`, a factor that a line break has parted from the previous factor. */
export function prependDot([first, ...rest]: readonly Atom[]): Atom[] {
  return [
    { ...first, box: layoutCharacters('·', 'upright', 1), role: 'multiplicative' },
    { ...first, spaceBefore: SPACE.medium, breakRank: Infinity },
    ...rest,
  ];
}

/** The width of `atoms` at the start of a line. */
export function measureAtoms(atoms: readonly Atom[]): number {
  let width = 0;
  for (let index = 0; index < atoms.length; index += 1) {
    width += (index > 0 ? atoms[index].spaceBefore : 0) + atoms[index].box.width;
  }
  return width;
}

/** Sets `atoms` on one line, which starts at `indent`. */
export function joinAtoms(atoms: readonly Atom[], indent: number = 0): Box {
  if (atoms.length === 1 && indent === 0) return atoms[0].box;
  const children: PlacedBox[] = [];
  let x = indent;
  for (let index = 0; index < atoms.length; index += 1) {
    const { box, spaceBefore } = atoms[index];
    if (index > 0) x += spaceBefore;
    children.push({ box, x, y: 0 });
    x += box.width;
  }
  return groupBoxes(children);
}

/** Equations in a list stand farther apart than numbers do. */
function getListSpace(atoms: readonly Atom[]): number {
  const relationCount = atoms.filter((atom) => atom.role === 'relation').length;
  return relationCount > 1 ? SPACE.statement : SPACE.phrase;
}

function getSpace(left: AtomRole, right: AtomRole): number {
  if (left === 'open' || right === 'close' || right === 'separator') return 0;
  if (right === 'colon') return SPACE.thin / 2;
  if (left === 'separator') return SPACE.medium;
  if (left === 'word' && right === 'word') return SPACE.word;
  if (left === 'relation' || right === 'relation' || right === 'unit') return SPACE.thick;
  if (left === 'word' || right === 'word' || left === 'colon') return SPACE.phrase;
  if (left === 'connective' || right === 'connective') return SPACE.phrase;
  if (
    left === 'additive' ||
    right === 'additive' ||
    left === 'multiplicative' ||
    right === 'multiplicative'
  )
    return SPACE.medium;
  if (left === 'function') return right === 'open' ? 0 : SPACE.thin;
  if (right === 'function') return left === 'prefix' ? 0 : SPACE.thin;
  return right === 'digitGroup' ? SPACE.thin : 0;
}
