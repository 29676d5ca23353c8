import { measureAtoms, prependDot, type Atom } from './atoms';
import { UNITS_PER_EM } from './box';
import { BREAK_RANK, setBreakRanks } from './breakRanks';

/** Consecutive atoms that stay on one line if a line can hold them. */
type Run = readonly Atom[];

interface Line {
  readonly indent: number;
  readonly atoms: Run;
}

/** The parts of a run that is too wide, and the indent of the lines that continue it. */
interface Split {
  readonly parts: readonly Run[];
  readonly indent: number;
}

/** Continuation lines align under the first relation if it lies within this share of the width. */
const MAX_ALIGNMENT_SHARE = 0.36;

/** The width of "= ". A continued sum starts under the first term of its side. */
const TERM_INDENT = 1056;

/** Breaks `atoms` into lines of at most `maxWidth`. Only what cannot break exceeds it. */
export function breakLines(atoms: Run, maxWidth: number): Line[] {
  if (measureAtoms(atoms) <= maxWidth) return [{ indent: 0, atoms }];
  const lines: Line[] = [];
  let line: Line = { indent: 0, atoms: [] };
  let endX = 0;

  /** `indent` is where `run` starts if it needs a new line. */
  function addRun(run: Run, indent: number): void {
    const lastAtom = line.atoms.at(-1);
    const runEndX = endX + (lastAtom ? run[0].spaceBefore : 0) + measureAtoms(run);
    if (runEndX <= maxWidth) {
      line = { indent: line.indent, atoms: line.atoms.concat(run) };
      endX = runEndX;
    } else if (lastAtom) {
      lines.push(line);
      line = { indent, atoms: [] };
      endX = indent;
      const isBetweenBrackets = lastAtom.role === 'close' && run[0].role === 'open';
      addRun(isBetweenBrackets ? prependDot(run) : run, indent);
    } else if (findLowestRank(run) < Infinity) {
      const split = splitRun(run, line.indent, maxWidth);
      split.parts.forEach((part) => addRun(part, split.indent));
    } else {
      // A run that cannot break gives up as much of its indent as it needs.
      line = { indent: Math.floor(Math.max(0, maxWidth - measureAtoms(run))), atoms: run };
      endX = runEndX;
    }
  }

  setBreakRanks(atoms);
  addRun(atoms, 0);
  return [...lines, line];
}

/** Splits `run`, which starts at `startX`, at its best breaks. */
function splitRun(run: Run, startX: number, maxWidth: number): Split {
  const rank = findLowestRank(run);
  const parts = splitAtRank(run, rank);
  if (rank < BREAK_RANK.relation) return { parts, indent: startX };
  if (rank === BREAK_RANK.relation) return groupSides(parts, startX, maxWidth);

  const relationIndex = run.findIndex((atom) => atom.role === 'relation');
  if (relationIndex < 0 && rank === BREAK_RANK.digits) return { parts, indent: startX };
  const relationX = startX + measureOffset(run, Math.max(relationIndex, 0));
  return { parts, indent: Math.min(relationX, maxWidth * MAX_ALIGNMENT_SHARE) + TERM_INDENT };
}

/** Groups the sides of a chain of relations. Each side but the first starts with its relation. */
function groupSides(sides: readonly Run[], startX: number, maxWidth: number): Split {
  const [left, right, ...rest] = sides;
  const relationX = startX + measureAtoms(left) + right[0].spaceBefore;
  if (relationX > maxWidth * MAX_ALIGNMENT_SHARE) return { parts: sides, indent: UNITS_PER_EM };
  const fitsAfterIndent = (run: Run): boolean => relationX + measureAtoms(run) <= maxWidth;

  // Neither a short left side nor the result should stand alone on a line.
  const [rightStart] = splitAtRank(right, Number.MAX_VALUE);
  const opening = fitsAfterIndent(rightStart)
    ? [[...left, { ...right[0], breakRank: Infinity }, ...right.slice(1)]]
    : [left, right];
  const lastTwoSides = rest.slice(-2).flat();
  const ending =
    rest.length >= 2 && fitsAfterIndent(lastTwoSides) ? [...rest.slice(0, -2), lastTwoSides] : rest;
  return { parts: [...opening, ...ending], indent: relationX };
}

function findLowestRank(run: Run): number {
  let rank = Infinity;
  for (let index = 1; index < run.length; index += 1) {
    if (run[index].breakRank < rank) rank = run[index].breakRank;
  }
  return rank;
}

/** The distance from the start of `run` to the atom at `index`. */
function measureOffset(run: Run, index: number): number {
  return measureAtoms(run.slice(0, index + 1)) - run[index].box.width;
}

/** Splits `run` before each atom whose break rank is at most `maxRank`. */
function splitAtRank(run: Run, maxRank: number): Run[] {
  const parts: Atom[][] = [];
  run.forEach((atom, index) => {
    if (index === 0 || atom.breakRank <= maxRank) parts.push([atom]);
    else parts[parts.length - 1].push(atom);
  });
  return parts;
}
