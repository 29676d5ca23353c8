import { containsSymbol, countOccurrences, listNodes } from './algebra/searchExpr';
import type { Model, Relation } from './model';
import { getSensitivities } from './sensitivities';

/** A relation that expresses `symbol` in terms of the parameter and earlier links. */
export interface Link {
  readonly symbol: string;
  readonly relation: Relation;
}

/** Putting `links`, in order, into `closing` leaves an equation in `parameter` alone. */
export interface SubstitutionPlan {
  readonly parameter: string;
  readonly links: readonly Link[];
  readonly closing: Relation;
}

/** A Set of symbols, or a Map by symbol. */
type SymbolSet = Pick<ReadonlySet<string>, 'has'>;

/** A symbol that is expressed in terms of the parameter. */
interface Dependent {
  readonly links: readonly Link[];
  /** The derivative of its logarithm by that of the parameter, at the sample. */
  readonly elasticity: number;
}

/** Roots and trigonometric functions keep an equation from being a polynomial. */
const ROOT_COST = 10;
const TRIGONOMETRY_COST = 100;

/** Well above the error of the finite differences. */
const INDEPENDENCE_THRESHOLD = 1e-6;

const isolationCosts = new WeakMap<Relation, Readonly<Record<string, number>>>();

/** The unknowns that an equation may be written in. Numeric root finding needs positive ones. */
export function listParameters({ quantities }: Model, knownSymbols: SymbolSet): string[] {
  return Object.values(quantities)
    .filter(({ isResultOnly, domain }) => !isResultOnly && domain !== 'real')
    .map(({ symbol }) => symbol)
    .filter((symbol) => !knownSymbols.has(symbol));
}

/** The ways to reach an equation that fixes `parameter`. They depend on no value. */
export function findPlans(
  model: Model,
  knownSymbols: SymbolSet,
  parameter: string
): SubstitutionPlan[] {
  if (!model.sample) return [];
  const dependents = new Map<string, Dependent>([[parameter, { links: [], elasticity: 1 }]]);
  const entries = model.relations
    .filter(({ condition, compute }) => !condition && !compute)
    .map((relation) => ({
      relation,
      unknowns: relation.symbols.filter((name) => name !== parameter && !knownSymbols.has(name)),
    }));
  const linkRelations: Relation[] = [];

  for (;;) {
    const link = findCheapestLink(entries, dependents);
    if (!link) break;
    const { symbol, relation } = link;
    const change = sumChanges(listChanges(model, relation, dependents));
    dependents.set(symbol, {
      links: [...collectLinks(relation, dependents), link],
      elasticity: -change / getSensitivities(model, relation)[symbol],
    });
    linkRelations.push(relation);
    for (const { unknowns } of entries) {
      if (unknowns.includes(symbol)) unknowns.splice(unknowns.indexOf(symbol), 1);
    }
  }
  return entries
    .filter(({ relation, unknowns }) => unknowns.length === 0 && !linkRelations.includes(relation))
    .map(({ relation }) => relation)
    .filter((relation) => isIndependent(model, relation, dependents))
    .map((closing) => ({ parameter, links: collectLinks(closing, dependents), closing }));
}

function findCheapestLink(
  entries: readonly { relation: Relation; unknowns: readonly string[] }[],
  dependents: ReadonlyMap<string, Dependent>
): Link | null {
  let cheapest: Link | null = null;
  let minCost = Infinity;
  for (const { relation, unknowns } of entries) {
    if (unknowns.length !== 1) continue;
    const symbol = unknowns[0];
    const cost = relation.symbols.reduce(
      (sum, operand) => sum + (dependents.get(operand)?.links.length ?? 0),
      getIsolationCosts(relation)[symbol]
    );
    if (cost < minCost) {
      cheapest = { symbol, relation };
      minCost = cost;
    }
  }
  return cheapest;
}

/** By symbol. The cost is infinite for a symbol that cannot be isolated. */
function getIsolationCosts(relation: Relation): Readonly<Record<string, number>> {
  const costs =
    isolationCosts.get(relation) ??
    Object.fromEntries(
      relation.symbols.map((symbol) => [symbol, computeIsolationCost(relation, symbol)])
    );
  isolationCosts.set(relation, costs);
  return costs;
}

function computeIsolationCost({ expr, symbols }: Relation, symbol: string): number {
  if (countOccurrences(expr, symbol) > 1) return Infinity;
  const nodes = listNodes(expr).filter((node) =>
    symbols.some((name) => containsSymbol(node, name))
  );
  if (nodes.some((node) => node.kind === 'call' && containsSymbol(node, symbol))) {
    return TRIGONOMETRY_COST;
  }
  const needsRoot = nodes.some((node) =>
    containsSymbol(node, symbol) ? node.kind === 'power' : node.kind === 'root'
  );
  return needsRoot ? ROOT_COST : 0;
}

function collectLinks({ symbols }: Relation, dependents: ReadonlyMap<string, Dependent>): Link[] {
  return [...new Set(symbols.flatMap((symbol) => dependents.get(symbol)?.links ?? []))];
}

/** What each dependent symbol adds to the derivative of `relation` by the parameter. */
function listChanges(
  model: Model,
  relation: Relation,
  dependents: ReadonlyMap<string, Dependent>
): number[] {
  const sensitivities = getSensitivities(model, relation);
  return relation.symbols.map(
    (symbol) => sensitivities[symbol] * (dependents.get(symbol)?.elasticity ?? 0)
  );
}

function sumChanges(changes: readonly number[]): number {
  return changes.reduce((sum, change) => sum + change, 0);
}

/** False if `relation` holds for every value of the parameter. */
function isIndependent(
  model: Model,
  relation: Relation,
  dependents: ReadonlyMap<string, Dependent>
): boolean {
  const scale = sumChanges(Object.values(getSensitivities(model, relation)).map(Math.abs));
  const change = sumChanges(listChanges(model, relation, dependents));
  return Math.abs(change) > INDEPENDENCE_THRESHOLD * scale;
}
