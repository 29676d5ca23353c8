/** How a user's answer relates to the true one, from the best match to the worst. */
const MATCH_RANKING = [
  'exact',
  'rounded',
  'wrongForm',
  'wrongUnit',
  'overRounded',
  'roundingError',
  'nearMiss',
  'wrongSign',
  'swappedOrder',
  'wrongConjunction',
  'wrongEnds',
  'oppositeSet',
  'notPrime',
  'parallelLine',
  'wrongRadius',
  'missingItem',
  'extraItem',
  'partlyRight',
  'wrong',
] as const;

export type Match = (typeof MATCH_RANKING)[number];

export function isCorrectMatch(match: Match): boolean {
  return match === 'exact' || match === 'rounded';
}

/** For alternatives, of which one has to match. */
export function selectBestMatch(matches: readonly Match[]): Match {
  return MATCH_RANKING.find((match) => matches.includes(match)) ?? 'wrong';
}

/** For parts, which all have to match. */
export function selectWorstMatch(matches: readonly Match[]): Match {
  return MATCH_RANKING.filter((match) => matches.includes(match)).pop() ?? 'exact';
}
