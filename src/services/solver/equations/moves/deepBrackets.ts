import { createMessage } from '@/services/math';
import { expandTerms, hasBrackets, mapBrackets, type Sum } from '@/services/math/polynomial';
import { createStep, type Step } from '../../core';
import { convertRelationToExpr, createEquation, mapSides } from './relation';
import { appendMove, type Rewriting } from './rewriting';

/** Deeper brackets are simplified apart, instead of copying the whole relation for each level. */
const MAX_CARRIED_DEPTH = 4;

/** Applies if brackets are nested more than MAX_CARRIED_DEPTH deep. */
export function simplifyDeepBrackets(rewriting: Rewriting): Rewriting {
  const steps: Step[] = [];
  const simplifyContents = (terms: Sum, depth: number): Sum => {
    if (!terms.some(hasBrackets)) return terms;
    const contents = terms.map((term) =>
      mapBrackets(term, (inner) => simplifyContents(inner, depth + 1))
    );
    if (depth < MAX_CARRIED_DEPTH) return contents;
    const expanded = expandTerms(contents);
    const line = convertRelationToExpr(createEquation(contents, expanded));
    const key = steps.length === 0 ? 'equations.move.simplifyInner' : 'equations.move.simplifyNext';
    steps.push(createStep(createMessage(key), line));
    return expanded;
  };
  const result = mapSides(rewriting.result, (side) => simplifyContents(side, 0));
  if (steps.length === 0) return rewriting;
  const explanation = createMessage('equations.move.putInnerBack');
  return appendMove({ result, steps: [...rewriting.steps, ...steps] }, explanation, result);
}
