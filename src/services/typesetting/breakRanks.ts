import type { Atom, AtomRole } from './atoms';

export const BREAK_RANK = { statement: 0, word: 1, relation: 2, term: 3, factor: 4, digits: 5 };

/** Any break outside a bracket is preferred to any break inside it. */
const RANKS_PER_DEPTH = Object.keys(BREAK_RANK).length;

/** Ranks the line break before each atom from the roles of its neighbors. */
export function setBreakRanks(atoms: readonly Atom[]): void {
  for (let index = 1; index < atoms.length; index += 1) {
    const atom = atoms[index];
    atom.breakRank = getBreakRank(atoms[index - 1].role, atom.role) + atom.depth * RANKS_PER_DEPTH;
  }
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
