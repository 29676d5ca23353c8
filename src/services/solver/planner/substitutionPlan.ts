import { containsSymbol, countOccurrences, listNodes } from './algebra/searchExpr';
import { memoizeByObject } from './memoize';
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

/** By symbol. */
type Dependents = Record<string, Dependent | undefined>;

/** A relation with those of its symbols that are neither known nor dependent. */
interface OpenRelation {
  readonly relation: Relation;
  readonly unknowns: readonly string[];
}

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

/** The unknowns that an equation may be written in. Only roots above 0 are found. */
export function listParameters({ quantities }: Model, knownSymbols: SymbolSet): string[] {
  return Object.values(quantities)
    .filter(
      ({ isResultOnly, domain, canVanish }) => !isResultOnly && domain !== 'real' && !canVanish
    )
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
  const dependents: Dependents = { [parameter]: { links: [], elasticity: 1 } };
  let openRelations = model.relations
    .filter(({ condition, compute }) => !condition && !compute)
    .map((relation): OpenRelation => ({
      relation,
      unknowns: relation.symbols.filter((name) => name !== parameter && !knownSymbols.has(name)),
    }));

  let link = findCheapestLink(openRelations, dependents);
  while (link) {
    const { symbol, relation } = link;
    const derivative = computeDerivative(model, relation, dependents);
    dependents[symbol] = {
      links: [...collectLinks(relation, dependents), link],
      elasticity: -derivative / getSensitivities(relation, model)[symbol],
    };
    openRelations = removeLink(openRelations, link);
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

/** `openRelations` without the relation of `link`, and without its symbol among the unknowns. */
function removeLink(openRelations: readonly OpenRelation[], link: Link): OpenRelation[] {
  return openRelations
    .filter(({ relation }) => relation !== link.relation)
    .map((open) =>
      open.unknowns.includes(link.symbol)
        ? {
            relation: open.relation,
            unknowns: open.unknowns.filter((name) => name !== link.symbol),
          }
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
  return isInPower || keepsRoot ? ROOT_COST : 0;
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
