import { createTermMatcher } from './termMatcher';
import { splitIntoWords } from './words';

interface SearchDocument<Id> {
  readonly id: Id;
  readonly name: string;
  readonly keywords: string;
  /** Text that many documents share, such as the names of their sections. */
  readonly categories: string;
}

interface IndexedDocument<Id> {
  readonly id: Id;
  /** Of two equal scores, the shorter name is the closer match. */
  readonly nameWordCount: number;
  readonly termWeights: ReadonlyMap<string, number>;
}

/** How well each matching term fits one word of the query. */
type TermQualities = ReadonlyMap<string, number>;

/** In ascending order, so that a term in several fields keeps its highest weight. */
const FIELD_WEIGHTS = [
  ['categories', 0.5],
  ['keywords', 0.7],
  ['name', 1],
] as const;

/** A result that scores below this fraction of the best score is dropped. */
const MIN_RELATIVE_SCORE = 0.56;

/** Bounds the cost of pasted text. */
const MAX_QUERY_WORD_COUNT = 16;

/**
 * Indexes `documents`, and returns a function that gives the ids for a query, best match first.
 * The words of `stopWordText` are ignored in a query that has other words.
 */
export function createSearch<Id>(
  documents: readonly SearchDocument<Id>[],
  stopWordText: string
): (query: string) => Id[] {
  const stopWords = new Set(splitIntoWords(stopWordText));
  const indexedDocuments = documents.map(indexDocument);
  const terms = new Set(indexedDocuments.flatMap(({ termWeights }) => [...termWeights.keys()]));
  const matchTerms = createTermMatcher([...terms]);

  function getTermQualities(word: string): TermQualities {
    return new Map(matchTerms(word).map(({ term, quality }) => [term, quality]));
  }

  return function searchDocuments(query) {
    const allWords = splitIntoWords(query).slice(0, MAX_QUERY_WORD_COUNT);
    const contentWords = allWords.filter((word) => !stopWords.has(word));
    const words = contentWords.length > 0 ? contentWords : allWords;
    const qualitiesByWord = new Map(words.map((word) => [word, getTermQualities(word)]));
    const results = indexedDocuments
      .map((document) => ({ document, score: scoreDocument(document, qualitiesByWord) }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score || a.document.nameWordCount - b.document.nameWordCount);
    return results
      .filter(({ score }) => score >= results[0].score * MIN_RELATIVE_SCORE)
      .map(({ document }) => document.id);
  };
}

function indexDocument<Id>(document: SearchDocument<Id>): IndexedDocument<Id> {
  const termWeights = new Map<string, number>();
  for (const [field, weight] of FIELD_WEIGHTS) {
    for (const term of splitIntoWords(document[field])) termWeights.set(term, weight);
  }
  return { id: document.id, nameWordCount: splitIntoWords(document.name).length, termWeights };
}

/** Each word counts by its length, since a longer word is more specific. */
function scoreDocument(
  { termWeights }: IndexedDocument<unknown>,
  qualitiesByWord: ReadonlyMap<string, TermQualities>
): number {
  let score = 0;
  for (const [word, qualities] of qualitiesByWord) {
    let bestMatchScore = 0;
    termWeights.forEach((weight, term) => {
      bestMatchScore = Math.max(bestMatchScore, weight * (qualities.get(term) ?? 0));
    });
    score += word.length * bestMatchScore;
  }
  return score;
}
