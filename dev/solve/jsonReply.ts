import { computeRoot, convertToDegrees, type Expr, type Value } from '@/services/math';
import { convertToNotation } from '@/services/math/printing/convertToNotation';
import type { PrintOptions } from '@/services/math/printing/notation';
import { convertToExactForm } from '@/services/math/printing/numberNotation';
import { printNotationAsText } from '@/services/math/printing/plainText';
import type { AnswerData, Branch, Solution } from '@/services/solver/core';
import { printNotationAsLatex } from './latex';

type ValueSerializer = (value: Value) => unknown;

/** One line of `npm run solve -- --json`. The format is described in docs/development.md. */
export function createJsonReply(
  solution: Solution,
  options: PrintOptions
): Record<string, unknown> {
  const printLatex = (expr: Expr | null): string | null =>
    expr && printNotationAsLatex(convertToNotation(expr, options));
  const printExactForm = (value: Value): string | undefined => {
    const notation = convertToExactForm(value, options);
    return notation ? printNotationAsText(notation) : undefined;
  };
  const { status, message, steps, branches, graph } = solution;
  return {
    status,
    message: message && options.translate(message),
    steps: steps.map((step) => ({
      text: options.translate(step.explanation),
      formula: printLatex(step.formula),
      substituted: printLatex(step.substituted),
    })),
    branches: branches.map((branch) => serializeBranch(branch, (value) => value.double)),
    exact: branches.map((branch) => serializeBranch(branch, printExactForm)),
    graph: graph && {
      ...graph,
      objects: graph.objects.map(({ type, params, role }) => ({ type, params, role })),
    },
  };
}

function serializeBranch(
  { answers }: Branch,
  serializeValue: ValueSerializer
): Record<string, unknown> {
  return Object.fromEntries(
    answers.map(({ key, data }) => [key, serializeAnswer(data, serializeValue)])
  );
}

function serializeAnswer(data: AnswerData, serializeValue: ValueSerializer): unknown {
  switch (data.kind) {
    case 'number':
      return serializeValue(data.value);
    case 'angle':
      return serializeValue(convertToDegrees(data.value, data.unit));
    case 'integer':
      return data.digits;
    case 'factors':
      return data.primePowers;
    case 'roots':
    case 'tuple':
      return data.values.map(serializeValue);
    case 'points':
      return data.points.map((point) => point.map(serializeValue));
    case 'line':
    case 'generalCircle':
      return data.coefficients.map(serializeValue);
    case 'circle':
      return [...data.center, computeRoot(data.radiusSquared)].map(serializeValue);
    case 'set':
      return data.intervals.map(({ low, high, isLowClosed, isHighClosed }) => [
        low && serializeValue(low),
        high && serializeValue(high),
        isLowClosed,
        isHighClosed,
      ]);
    case 'choice':
      return data.id;
    case 'expression':
      return undefined;
    case 'undefined':
      return null;
  }
}
