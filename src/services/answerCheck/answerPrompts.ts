import {
  collectSymbolNames,
  createList,
  createMessage,
  createSymbol,
  substituteSymbols,
  type Expr,
  type Message,
} from '@/services/math';
import { getSolver } from '@/services/solver/catalog/registry';
import type {
  Answer,
  ChoiceOption,
  MathSettings,
  Solution,
  SolveRequest,
} from '@/services/solver/core';
import { sortLetters } from '@/services/solver/equations/input/planeEquation';
import { solveRequest } from '@/services/solver/solve';
import { getCurveAxes } from './matchEquations';
import { findRequiredForm } from './requiredForms';

/** How one answer is asked for. It gives nothing of the answer away. */
export interface AnswerPrompt {
  readonly key: string;
  readonly name: Message;
  /** How to type the answer. */
  readonly format: Message;
  /** The letters that the answer is written in. */
  readonly letters: readonly string[];
  /** Null for an answer that is typed. */
  readonly choices: readonly ChoiceOption[] | null;
}

const AXIS_LETTERS = ['x', 'y', 'z'];

/**
 * A problem with no solution or infinitely many lacks the usual answers, which would reveal its
 * status. It is therefore asked like the example of its mode.
 */
export function listAnswerPrompts(
  request: SolveRequest,
  solution: Solution,
  settings: MathSettings
): AnswerPrompt[] {
  const ownAnswers = solution.branches[0]?.answers ?? [];
  const exampleAnswers = listExampleAnswers(request, solution, settings);
  const answers =
    solution.status === 'ok'
      ? ownAnswers
      : exampleAnswers.map((example) => findAnswer(ownAnswers, example.key) ?? example);
  const symbolNames = answers.map(({ symbol }) => readSymbolName(symbol));
  const unknowns = listStatementSymbols(solution).filter((name) => symbolNames.includes(name));

  return answers.map((answer) => {
    const example = findAnswer(exampleAnswers, answer.key) ?? answer;
    const typicalAnswer = answer.data.kind === 'undefined' ? example : answer;
    const letters = listLetters(typicalAnswer, unknowns);
    const form = findRequiredForm(request.solverId, answer.key);
    return {
      key: answer.key,
      name: createAnswerName(answer, answers),
      format: form
        ? createMessage('check.format.template', {
            example: form.createTemplate(createSymbol(letters[0])),
          })
        : describeFormat(typicalAnswer, example, letters),
      letters,
      choices: answer.data.kind === 'choice' ? answer.data.options : null,
    };
  });
}

/** The answers of the mode's example, renamed to the letters of `solution`. */
function listExampleAnswers(
  request: SolveRequest,
  solution: Solution,
  settings: MathSettings
): readonly Answer[] {
  const { modes } = getSolver(request.solverId);
  const mode = modes.find(({ id }) => id === request.mode) ?? modes[0];
  const example = solveRequest({ ...request, inputs: mode.example }, settings);
  const { answers } = example.branches[0];
  const [exampleNames, ownNames] = [example, solution].map(listStatementSymbols);
  if (exampleNames.length !== ownNames.length) return answers;
  const renamings = Object.fromEntries(
    exampleNames.map((name, index) => [name, createSymbol(ownNames[index])])
  );
  return answers.map((answer) => ({
    ...answer,
    symbol: answer.symbol && substituteSymbols(answer.symbol, renamings),
    lines: answer.lines.map((line) => substituteSymbols(line, renamings)),
  }));
}

function findAnswer(answers: readonly Answer[], key: string): Answer | undefined {
  return answers.find((answer) => answer.key === key);
}

function listStatementSymbols({ statement }: Solution): string[] {
  return statement ? sortLetters(collectSymbolNames(statement)) : [];
}

function readSymbolName(symbol: Expr | undefined): string {
  return symbol?.kind === 'symbol' ? symbol.name : '';
}

/** An index is shown only to tell answers apart: S₁₀ reveals n, and T₁ a second tangent. */
function createAnswerName({ label, symbol }: Answer, answers: readonly Answer[]): Message {
  const isLabelUnique = answers.filter((other) => other.label.key === label.key).length === 1;
  const hasIndex = /\d/.test(readSymbolName(symbol));
  if (!symbol || (hasIndex && isLabelUnique)) return label;
  return createMessage('check.answerName', { label, symbol });
}

function listLetters(answer: Answer, unknowns: readonly string[]): readonly string[] {
  switch (answer.data.kind) {
    case 'set':
    case 'expression':
      return [answer.data.variable];
    case 'roots': {
      const [indexedName] = collectSymbolNames(answer.lines[0]);
      return [indexedName.charAt(0)];
    }
    case 'line':
    case 'circle':
    case 'generalCircle':
      return getCurveAxes(answer);
    case 'number':
      return unknowns;
    default:
      return [];
  }
}

function describeFormat({ data }: Answer, example: Answer, letters: readonly string[]): Message {
  switch (data.kind) {
    case 'roots': {
      const canHaveSeveral = example.data.kind === 'roots' && example.data.values.length > 1;
      return createMessage(canHaveSeveral ? 'check.format.roots' : 'check.format.number');
    }
    case 'tuple':
      return describeTupleFormat(data.values.length);
    case 'points':
      return createMessage('check.format.points', { example: createPointTemplate(2) });
    case 'line':
    case 'circle':
    case 'generalCircle':
      return createMessage('check.format.equation', { x: letters[0], y: letters[1] });
    case 'set':
      return createMessage('check.format.set');
    case 'factors':
      return createMessage('check.format.factors');
    case 'expression':
      return createMessage('check.format.expression', { variable: data.variable });
    default:
      return createMessage('check.format.number');
  }
}

/** A tuple with more values than there are axes lists the terms of a progression. */
function describeTupleFormat(length: number): Message {
  if (length <= AXIS_LETTERS.length)
    return createMessage('check.format.tuple', { example: createPointTemplate(length) });
  const terms = Array.from({ length }, (_, index) => createSymbol(`a${index + 1}`));
  return createMessage('check.format.template', { example: createList('plain', terms) });
}

function createPointTemplate(dimension: number): Expr {
  return createList('point', AXIS_LETTERS.slice(0, dimension).map(createSymbol));
}
