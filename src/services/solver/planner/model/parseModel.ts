import {
  collectSymbolNames,
  createMessage,
  formula,
  mapChildren,
  parseFormula,
  type AngleUnit,
  type Expr,
} from '@/services/math';
import { tidyExpr } from '../algebra/tidyExpr';
import type { CaseDeclaration, RelationDeclaration, SystemDeclaration } from './declaration';
import {
  createConstantAngle,
  listQuantities,
  type Comparison,
  type Model,
  type Relation,
} from './model';

const DEGREES_PREFIX = 'degrees';

const parsedModels = new WeakMap<SystemDeclaration, Record<string, readonly Model[]>>();

/** One Model for each case of `system`. Its formulas are parsed on first use. */
export function getModels(
  system: SystemDeclaration,
  angleUnit: AngleUnit,
  method: string | null
): readonly Model[] {
  const variants = parsedModels.get(system) ?? {};
  parsedModels.set(system, variants);
  const variantKey = `${angleUnit}/${method}`;
  variants[variantKey] ??= (system.cases ?? [{}]).map((systemCase) =>
    parseModel(system, systemCase, angleUnit, method)
  );
  return variants[variantKey];
}

function parseModel(
  system: SystemDeclaration,
  { condition, sample }: CaseDeclaration,
  angleUnit: AngleUnit,
  method: string | null
): Model {
  return {
    angleUnit,
    quantities: Object.fromEntries(
      listQuantities(system).map((quantity) => [quantity.symbol, quantity])
    ),
    relations: system.relations
      .filter(([, , options]) => (options?.method ?? method) === method)
      .map((relation) => parseRelation(relation, condition, angleUnit)),
    exactFormulas: (system.exactFormulas ?? []).map((relation) =>
      parseRelation(relation, condition, angleUnit)
    ),
    rules: (system.rules ?? []).map(([source, messageKey, options]) => ({
      ...options,
      ...parseComparison(source, angleUnit),
      message: createMessage(messageKey),
    })),
    assumption: condition ? parseComparison(condition, angleUnit) : null,
    sample,
  };
}

function parseRelation(
  [source, explanationKey, options = {}]: RelationDeclaration,
  assumption: string | undefined,
  angleUnit: AngleUnit
): Relation {
  const { condition, origin } = options;
  return {
    ...options,
    ...parseComparison(source, angleUnit),
    explanation: createMessage(
      explanationKey,
      origin ? { equation: parseFormula(origin) } : undefined
    ),
    condition: condition && condition !== assumption ? parseComparison(condition, angleUnit) : null,
    hasAngleFactor: hasAngleFactor(source),
    hasTrigonometry: /sin|cos|tan/.test(source),
    hasVariableExponent: /\^\D/.test(source),
  };
}

function hasAngleFactor(source: string): boolean {
  return source.includes('°') && source.includes('pi');
}

function parseComparison(source: string, angleUnit: AngleUnit): Comparison {
  // In radians, the π of the full turn cancels the π of the circle: α/360° · 2πr becomes rα.
  const cancelsPi = angleUnit === 'rad' && hasAngleFactor(source);
  const replaceDegrees = (node: Expr): Expr => {
    if (node.kind !== 'symbol' || !node.name.startsWith(DEGREES_PREFIX)) {
      return mapChildren(node, replaceDegrees);
    }
    const degrees = Number(node.name.slice(DEGREES_PREFIX.length));
    return cancelsPi ? formula`${degrees} pi / 180` : createConstantAngle(degrees, angleUnit);
  };
  const parsed = replaceDegrees(parseFormula(source.replace(/(\d+)°/g, `${DEGREES_PREFIX}$1`)));
  const expr = cancelsPi ? tidyExpr(parsed) : parsed;
  if (expr.kind !== 'relation') throw new Error(`Formula is not a comparison: source=${source}`);
  return { expr, symbols: collectSymbolNames(expr).filter((name) => name !== 'ellipsis') };
}
