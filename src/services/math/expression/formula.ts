import { createValue, type Value } from '../number/value';
import { parseTokens } from '../reader/parser';
import type { Token } from '../reader/token';
import { convertToExpr, createNumber, createSymbol } from './builders';
import { evaluateExpr } from './evaluate';
import { mapChildren, unwrapGroup } from './traversal';
import type { Expr, Operand } from './types';

const SOURCE_TOKEN_PATTERN = /\d+(?:\.\d+)?|[A-Za-z#]\w*'*|<=|>=|!=|\S/g;
const PLACEHOLDER_PREFIX = '#';

const SOURCE_SIGNS: Readonly<Record<string, string | undefined>> = {
  '<=': '≤',
  '>=': '≥',
  '!=': '≠',
  sqrt: '√',
  cbrt: '∛',
};

const FUNCTION_NAME_PATTERN = /^(sin|cos|tan|cot|arcsin|arccos|arctan|log|abs|vec)$/;

const parsedTemplates = new WeakMap<TemplateStringsArray, Expr>();

/**
 * Parses a formula written in source code: `V = pi r^2 h / 3`. The grammar is that of typed text,
 * except that names have several letters, so factors are separated by spaces. `*` prints as a dot.
 * It adds `sqrt cbrt abs vec`, the functions of FunctionName, ±, and every RelationOperator.
 */
export function parseFormula(source: string): Expr {
  const tokens = (source.match(SOURCE_TOKEN_PATTERN) ?? []).map(createSourceToken);
  return removeGroups(parseTokens(tokens));
}

/** Template tag for `parseFormula` with operands put in: formula`${unknown} = -b / (2 a)`. */
export function formula(template: TemplateStringsArray, ...operands: Operand[]): Expr {
  let expr = parsedTemplates.get(template);
  if (expr === undefined) {
    const source = template.reduce(
      (text, part, index) => `${text} ${PLACEHOLDER_PREFIX}${index - 1} ${part}`
    );
    expr = parseFormula(source);
    parsedTemplates.set(template, expr);
  }
  return operands.length === 0 ? expr : fillPlaceholders(expr, operands);
}

/** Template tag for arithmetic that no step shows: compute`${b}^2 - 4 ${a} ${c}`. In degrees. */
export function compute(template: TemplateStringsArray, ...operands: Operand[]): Value {
  return evaluateExpr(formula(template, ...operands));
}

function createSourceToken(text: string, index: number): Token {
  const range = { start: index, end: index + 1 };
  if (/^\d/.test(text))
    return { kind: 'operand', expr: createNumber(createValue(Number(text))), text, range };
  const sign = SOURCE_SIGNS[text];
  if (sign !== undefined || FUNCTION_NAME_PATTERN.test(text) || !/^[A-Za-z#]/.test(text)) {
    return { kind: 'sign', sign: sign ?? text, text, range };
  }
  return { kind: 'operand', expr: createSymbol(text), text, range };
}

/** Brackets in source only give the structure. Printing adds those that precedence needs. */
function removeGroups(expr: Expr): Expr {
  return mapChildren(unwrapGroup(expr), removeGroups);
}

function fillPlaceholders(expr: Expr, operands: readonly Operand[]): Expr {
  const fillNode = (node: Expr): Expr =>
    node.kind === 'symbol' && node.name[0] === PLACEHOLDER_PREFIX
      ? convertToExpr(operands[Number(node.name.slice(1))])
      : mapChildren(node, fillNode);
  return fillNode(expr);
}
