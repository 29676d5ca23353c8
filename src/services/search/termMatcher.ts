import Fuse from 'fuse.js';

interface TermMatch {
  readonly term: string;
  /** Above 0, and 1 for an identical word. */
  readonly quality: number;
}

/** A shorter word occurs inside, or one typo away from, too many unrelated terms. */
const MIN_INEXACT_LENGTH = 4;
const MAX_SUFFIX_LENGTH = 2;

/** Fuse splits a longer pattern into chunks, and then accepts a match of any one chunk. */
const MAX_FUZZY_LENGTH = 32;

/** Allows two transposed letters in a five-letter word, near the start of a term. */
const FUSE_OPTIONS = { includeScore: true, threshold: 0.4, distance: 10 };

/** Creates a function that finds the `terms` that a query word may mean. */
export function createTermMatcher(terms: readonly string[]): (word: string) => TermMatch[] {
  const fuse = new Fuse(terms, FUSE_OPTIONS);

  function findClosestTerms(word: string): TermMatch[] {
    if (word.length < MIN_INEXACT_LENGTH || word.length > MAX_FUZZY_LENGTH) return [];
    const results = fuse.search(word);
    return results
      .filter(({ score }) => score === results[0].score)
      .map(({ item, score = 0 }) => ({ term: item, quality: 1 - score }));
  }

  // A word that matches literally is not a typo: "sine" must not find "line".
  return function matchTerms(word) {
    const literalMatches = terms
      .map((term) => ({ term, quality: getLiteralQuality(word, term) }))
      .filter(({ quality }) => quality > 0);
    return literalMatches.length > 0 ? literalMatches : findClosestTerms(word);
  };
}

function getLiteralQuality(word: string, term: string): number {
  if (term === word) return 1;
  if (term.startsWith(word) || isInflectionOf(word, term)) return 0.85;
  const isCompoundPart = word.length >= MIN_INEXACT_LENGTH && term.includes(word);
  return isCompoundPart ? 0.6 : 0;
}

function isInflectionOf(word: string, term: string): boolean {
  return (
    term.length >= MIN_INEXACT_LENGTH &&
    word.startsWith(term) &&
    word.length - term.length <= MAX_SUFFIX_LENGTH
  );
}
