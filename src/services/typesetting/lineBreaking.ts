import { UNITS_PER_EM } from './box';
import { BREAK_RANK, measureAtoms, type SpacedAtom } from './spacing';

export interface Line {
  readonly indent: number;
  readonly atoms: SpacedAtom[];
}

/** Continuation lines align under the first relation if it lies within this share of the width. */
const MAX_ALIGNMENT_SHARE = 0.36;

/** The width of "= ". A continued sum starts under the first term of its side. */
const TERM_INDENT = 1056;

/** Breaks `atoms` into lines of at most `maxWidth`. Only what cannot break exceeds it. */
export function breakLines(atoms: readonly SpacedAtom[], maxWidth: number): Line[] {
  const lines: Line[] = [{ indent: 0, atoms: [] }];

  /** `indent` is where `run` starts if it needs a new line. */
  function addRun(run: readonly SpacedAtom[], indent: number): void {
    const line = lines[lines.length - 1];
    if (line.indent + measureAtoms([...line.atoms, ...run]) <= maxWidth) {
      line.atoms.push(...run);
    } else if (line.atoms.length > 0) {
      lines.push({ indent, atoms: [] });
      addRun(run, indent);
    } else {
      splitRun(run, line.indent);
    }
  }

  /** Sets `run`, which is too wide for the empty last line that starts at `indent`. */
  function splitRun(run: readonly SpacedAtom[], indent: number): void {
    const rank = Math.min(...run.slice(1).map((atom) => atom.breakRank));
    if (rank === Infinity) {
      const freeWidth = Math.max(0, maxWidth - measureAtoms(run));
      lines[lines.length - 1] = { indent: Math.floor(freeWidth), atoms: [...run] };
      return;
    }
    const parts = splitAtRank(run, rank);
    if (rank === BREAK_RANK.relation) addSides(parts, indent);
    else parts.forEach((part) => addRun(part, getContinuationIndent(run, rank, indent)));
  }

  /** Sets the sides of a chain of relations. Each but the first starts with its relation. */
  function addSides([left, right, ...rest]: SpacedAtom[][], indent: number): void {
    const relationX = indent + measureAtoms(left) + right[0].spaceBefore;
    if (relationX > maxWidth * MAX_ALIGNMENT_SHARE) {
      [left, right, ...rest].forEach((side) => addRun(side, UNITS_PER_EM));
      return;
    }
    // A short left side stays with the start of its right side, if that start fits beside it.
    const [rightStart] = splitAtRank(right, Number.MAX_VALUE);
    const opening =
      relationX + measureAtoms(rightStart) <= maxWidth
        ? [[...left, { ...right[0], breakRank: Infinity }, ...right.slice(1)]]
        : [left, right];
    [...opening, ...rest].forEach((side) => addRun(side, relationX));
  }

  function getContinuationIndent(run: readonly SpacedAtom[], rank: number, indent: number): number {
    if (rank < BREAK_RANK.relation) return indent;
    const relationIndex = run.findIndex((atom) => atom.role === 'relation');
    if (relationIndex < 0) return rank === BREAK_RANK.digits ? indent : indent + TERM_INDENT;
    const relationX = indent + measureOffset(run, relationIndex);
    return Math.min(relationX, maxWidth * MAX_ALIGNMENT_SHARE) + TERM_INDENT;
  }

  addRun(atoms, 0);
  return lines;
}

/** The distance from the start of `run` to the atom at `index`. */
function measureOffset(run: readonly SpacedAtom[], index: number): number {
  return measureAtoms(run.slice(0, index + 1)) - run[index].box.width;
}

/** Splits `run` before each atom whose break rank is at most `maxRank`. */
function splitAtRank(run: readonly SpacedAtom[], maxRank: number): SpacedAtom[][] {
  const parts: SpacedAtom[][] = [];
  run.forEach((atom, index) => {
    if (index === 0 || atom.breakRank <= maxRank) parts.push([atom]);
    else parts[parts.length - 1].push(atom);
  });
  return parts;
}
