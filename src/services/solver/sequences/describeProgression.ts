import {
  areValuesEqual,
  catchMathError,
  createList,
  createMessage,
  createRelation,
  createSymbol,
  evaluateExpr,
  MathError,
  substituteSymbols,
  type Expr,
  type MessageKey,
  type Value,
} from '@/services/math';
import {
  createEqualities,
  createNumberAnswer,
  createStep,
  InputError,
  type Answer,
  type Step,
  type Working,
} from '../core';
import { getKnown, type State, type SystemResult } from '../planner';
import type { ProgressionKind } from './progressionKinds';

const LISTED_TERM_COUNT = 5;

/** A longer position does not fit in a subscript. */
const MAX_SUBSCRIPT = 999_999;

/** By answer key, the stem of its symbol and the symbol of its position. */
const INDEXED_SYMBOLS: Readonly<Record<string, readonly [string, string] | undefined>> = {
  an: ['a', 'n'],
  sum: ['S', 'n'],
  ak: ['a', 'k'],
};

/** Adds the general formula and the first terms. Throws InputError if the progression is not fixed. */
export function describeProgression(
  kind: ProgressionKind,
  { working, solutions }: SystemResult
): Working {
  solutions.forEach((state) => validateDetermined(kind, state));
  const unsolved = solutions.find(({ knowns }) => !knowns.has('n'));
  if (unsolved) return reportMissingPosition(kind, unsolved);

  const steps: Step[] = working.steps.filter(({ branchIndex }) => branchIndex === undefined);
  const branches = solutions.map((state, branchIndex) => {
    const firstTerm = getKnown(state, 'a1').value;
    const change = getKnown(state, kind.changeSymbol).value;
    const generalTerm = kind.createGeneralTerm(firstTerm, change);
    const formulaStep = createFormulaStep(kind, firstTerm, change, generalTerm);
    steps.push(
      ...working.steps.filter((step) => step.branchIndex === branchIndex),
      solutions.length > 1 ? { ...formulaStep, branchIndex } : formulaStep
    );
    const answers = working.branches[branchIndex].answers.map((answer) => ({
      ...showPosition(answer, state),
      stepIndexes: (answer.stepIndexes ?? []).map((index) => steps.indexOf(working.steps[index])),
    }));
    const sourceIndexes = answers
      .filter(({ key }) => key === 'a1' || key === kind.changeSymbol)
      .flatMap((answer) => answer.stepIndexes);
    const stepIndexes = [...new Set(sourceIndexes), steps.length - 1].sort(
      (left, right) => left - right
    );
    return {
      answers: [
        ...answers,
        { ...createFormulaAnswer(generalTerm), stepIndexes },
        { ...createTermsAnswer(listFirstTerms(kind, firstTerm, change)), stepIndexes },
      ],
    };
  });
  return { ...working, steps, branches };
}

/** The planner leaves a quantity unknown where its formula divides by zero. */
function validateDetermined(kind: ProgressionKind, state: State): void {
  if (!state.knowns.has(kind.changeSymbol)) throw createError('sequences.error.samePosition');
  if (state.knowns.has('a1')) return;
  if (getKnown(state, kind.changeSymbol).value.double !== -1) throw new MathError('overflow');
  throw createError('sequences.error.cancellingTerms');
}

/** For a progression that repeats its first two terms. Throws InputError if aₙ is one of them. */
function reportMissingPosition(kind: ProgressionKind, state: State): Working {
  const terms = listFirstTerms(
    kind,
    getKnown(state, 'a1').value,
    getKnown(state, kind.changeSymbol).value
  );
  if (terms.some((term) => areValuesEqual(term, getKnown(state, 'a_n').value))) {
    throw createError('sequences.error.repeatedTerm');
  }
  const message = createMessage('sequences.error.notATerm');
  return {
    status: 'noSolution',
    message,
    steps: [createStep(message, displayTerms(terms))],
    branches: [],
  };
}

function createError(key: MessageKey): InputError {
  return new InputError({ message: createMessage(key) });
}

/** Writes aₙ as a₁₀, which tells the term apart from the general formula. */
function showPosition(answer: Answer, state: State): Answer {
  const indexedSymbol = INDEXED_SYMBOLS[answer.key];
  if (!indexedSymbol || answer.data.kind !== 'number') return answer;
  const [stem, positionSymbol] = indexedSymbol;
  const position = getKnown(state, positionSymbol).value.double;
  if (position > MAX_SUBSCRIPT) return answer;
  return createNumberAnswer(
    { ...answer, symbol: createSymbol(`${stem}${position}`) },
    answer.data.value
  );
}

function createFormulaStep(
  kind: ProgressionKind,
  firstTerm: Value,
  change: Value,
  generalTerm: Expr
): Step {
  const term = createSymbol('a_n');
  const termFormula = kind.getTermFormula();
  const withValues = substituteSymbols(termFormula, { a1: firstTerm, [kind.changeSymbol]: change });
  const isShortest = generalTerm.kind === 'product' && generalTerm.hasDots;
  const sides = isShortest ? [termFormula, withValues] : [termFormula, withValues, generalTerm];
  return createStep(
    createMessage('sequences.why.generalFormula', { symbol: createSymbol('n') }),
    createEqualities([term, ...sides])
  );
}

function createFormulaAnswer(generalTerm: Expr): Answer {
  return {
    key: 'formula',
    label: createMessage('sequences.generalFormula'),
    symbol: createSymbol('a_n'),
    data: { kind: 'expression', variable: 'n', expr: generalTerm },
    lines: [createRelation(createSymbol('a_n'), '=', generalTerm)],
  };
}

/** The list ends early at a term that overflows. */
function listFirstTerms(kind: ProgressionKind, firstTerm: Value, change: Value): Value[] {
  const terms = [firstTerm];
  while (terms.length < LISTED_TERM_COUNT) {
    const nextTerm = kind.createNextTerm(terms[terms.length - 1], change);
    const value = catchMathError(() => evaluateExpr(nextTerm));
    if (value instanceof MathError) break;
    terms.push(value);
  }
  return terms;
}

function displayTerms(terms: readonly Value[]): Expr {
  return createList('plain', [...terms, createSymbol('ellipsis')]);
}

function createTermsAnswer(terms: readonly Value[]): Answer {
  return {
    key: 'firstTerms',
    label: createMessage('sequences.firstTerms'),
    data: { kind: 'tuple', values: terms },
    lines: [displayTerms(terms)],
  };
}
