import { containsSymbol, countOccurrences, listNodes } from '../algebra/searchExpr';
import { memoizeByObject } from '../memoize';
import type { Model, Relation } from '../model/model';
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

/** By symbol. */
type Dependents = Record<string, Dependent | undefined>;

/** A relation with those of its symbols that are neither known nor dependent. */
interface OpenRelation {
  readonly relation: Relation;
  readonly unknowns: readonly string[];
}

/** Dividing by a difference gives the equation a pole, beside which roots crowd together. */
const POLE_COST = 8;

/** Roots and trigonometric functions keep an equation from being a polynomial. */
const ROOT_COST = 10;
const TRIGONOMETRY_COST = 100;

/** Well above the error of the finite differences. */
const INDEPENDENCE_THRESHOLD = 1e-6;

/** By symbol. The cost is infinite for a symbol that cannot be isolated. */
const getIsolationCosts = memoizeByObject((relation: Relation) =>
  Object.fromEntries(
    relation.symbols.map((symbol) => [symbol, computeIsolationCost(relation, symbol)])
  )
);

/** The ways to reach an equation that fixes one unknown. They depend on no value. */
export function listPlans(model: Model, knownSymbols: SymbolSet): SubstitutionPlan[] {
  const openRelations = listOpenRelations(model, knownSymbols);
  return listParameters(model, openRelations).flatMap((parameter) =>
    findPlans(model, openRelations, parameter)
  );
}

/** The first unknown that has a plan. */
export function findPlannableSymbol(model: Model, knownSymbols: SymbolSet): string | undefined {
  const openRelations = listOpenRelations(model, knownSymbols);
  return listParameters(model, openRelations).find(
    (parameter) => findPlans(model, openRelations, parameter).length > 0
  );
}

export function listRelations({ links, closing }: SubstitutionPlan): Relation[] {
  return [...links.map(({ relation }) => relation), closing];
}

function listOpenRelations({ relations, sample }: Model, knownSymbols: SymbolSet): OpenRelation[] {
  if (!sample) return [];
  return relations
    .filter(({ condition, compute }) => !condition && !compute)
    .map((relation) => ({
      relation,
      unknowns: relation.symbols.filter((symbol) => !knownSymbols.has(symbol)),
    }))
    .filter(({ unknowns }) => unknowns.length > 0);
}

/** A plan starts at a relation with at most two unknowns, and finds only roots above 0. */
function listParameters({ quantities }: Model, openRelations: readonly OpenRelation[]): string[] {
  const startSymbols = openRelations.flatMap(({ unknowns }) =>
    unknowns.length <= 2 ? unknowns : []
  );
  return Object.values(quantities)
    .filter(
      ({ isResultOnly, domain, canVanish }) => !isResultOnly && domain !== 'real' && !canVanish
    )
    .map(({ symbol }) => symbol)
    .filter((symbol) => startSymbols.includes(symbol));
}

/** Expresses one unknown after another in terms of `parameter`. The unused relations close a plan. */
function findPlans(
  model: Model,
  allRelations: readonly OpenRelation[],
  parameter: string
): SubstitutionPlan[] {
  const dependents: Dependents = { [parameter]: { links: [], elasticity: 1 } };
  let openRelations = removeUnknown(allRelations, parameter);
  let link = findCheapestLink(openRelations, dependents);
  while (link) {
    const { symbol, relation } = link;
    const derivative = computeDerivative(model, relation, dependents);
    dependents[symbol] = {
      links: [...collectLinks(relation, dependents), link],
      elasticity: -derivative / getSensitivities(relation, model)[symbol],
    };
    openRelations = removeUnknown(
      openRelations.filter((open) => open.relation !== relation),
      symbol
    );
    link = findCheapestLink(openRelations, dependents);
  }
  return openRelations
    .filter(
      ({ relation, unknowns }) =>
        unknowns.length === 0 && isIndependent(model, relation, dependents)
    )
    .map(({ relation }) => ({
      parameter,
      links: collectLinks(relation, dependents),
      closing: relation,
    }));
}

function findCheapestLink(
  openRelations: readonly OpenRelation[],
  dependents: Dependents
): Link | null {
  let cheapest: Link | null = null;
  let minCost = Infinity;
  for (const { relation, unknowns } of openRelations.filter((open) => open.unknowns.length === 1)) {
    const symbol = unknowns[0];
    const cost = relation.symbols.reduce(
      (sum, operand) => sum + (dependents[operand]?.links.length ?? 0),
      getIsolationCosts(relation)[symbol]
    );
    if (cost < minCost) {
      cheapest = { symbol, relation };
      minCost = cost;
    }
  }
  return cheapest;
}

function removeUnknown(openRelations: readonly OpenRelation[], symbol: string): OpenRelation[] {
  return openRelations.map((open) =>
    open.unknowns.includes(symbol)
      ? { relation: open.relation, unknowns: open.unknowns.filter((name) => name !== symbol) }
      : open
  );
}

function computeIsolationCost({ expr, symbols }: Relation, symbol: string): number {
  if (countOccurrences(expr, symbol) > 1) return Infinity;
  const nodes = listNodes(expr);
  if (nodes.some((node) => node.kind === 'call' && containsSymbol(node, symbol))) {
    return TRIGONOMETRY_COST;
  }
  const isInPower = nodes.some((node) => node.kind === 'power' && containsSymbol(node, symbol));
  const keepsRoot = nodes
    .filter((node) => node.kind === 'root' && !containsSymbol(node, symbol))
    .some((root) => symbols.some((name) => containsSymbol(root, name)));
  if (isInPower || keepsRoot) return ROOT_COST;
  const divisors = nodes
    .flatMap((node) =>
      node.kind === 'product' && containsSymbol(node, symbol) ? node.factors : []
    )
    .filter((factor) => !containsSymbol(factor, symbol));
  return divisors.flatMap(listNodes).some(({ kind }) => kind === 'negation') ? POLE_COST : 0;
}

function collectLinks({ symbols }: Relation, dependents: Dependents): Link[] {
  const links = new Set<Link>();
  symbols.forEach((symbol) => dependents[symbol]?.links.forEach((link) => links.add(link)));
  return [...links];
}

/** The relative change of left − right in `relation` with the parameter. */
function computeDerivative(model: Model, relation: Relation, dependents: Dependents): number {
  const sensitivities = getSensitivities(relation, model);
  return relation.symbols.reduce(
    (sum, symbol) => sum + sensitivities[symbol] * (dependents[symbol]?.elasticity ?? 0),
    0
  );
}

/** False if `relation` holds for every value of the parameter. */
function isIndependent(model: Model, relation: Relation, dependents: Dependents): boolean {
  return Math.abs(computeDerivative(model, relation, dependents)) > INDEPENDENCE_THRESHOLD;
}
