import { z } from 'zod/v3';
import { SECTIONS } from '@/services/solver/catalog/sections';
import { requestSchema } from '@/store/helpers/entrySchemas';

interface LinkedRoute {
  readonly name: string;
  readonly params?: object;
  readonly state?: { routes: LinkedRoute[] };
}

/** A URL has no null: it gives an empty or missing `method` instead. */
const linkedRequestSchema = requestSchema.extend({
  method: z.string().min(1).nullable().catch(null),
});

const solverInputSchema = z.union([
  linkedRequestSchema.partial({ mode: true, method: true, inputs: true }),
  linkedRequestSchema.pick({ solverId: true }),
]);

const sectionSchema = z.object({
  sectionId: z.string().refine((id) => SECTIONS.some((section) => section.id === id)),
});

const walkThroughSchema = linkedRequestSchema.extend({
  stageIndex: z.coerce.number().int().nonnegative().optional().catch(undefined),
});

const optionalTextSchema = z.string().optional().catch(undefined);

/** The converter replaces a category or a unit that it does not know. */
const unitsSchema = z.object({
  category: optionalTextSchema,
  from: optionalTextSchema,
  to: optionalTextSchema,
  amount: optionalTextSchema,
});

/**
 * Validates the params that a URL gave a stack route, and puts the routes that Back leads to
 * before it. A damaged request falls back to its solver's input screen. An unknown section or
 * solver gives no route.
 */
export function resolveLinkedRoute(route: LinkedRoute): LinkedRoute[] {
  const { name, params, state } = route;
  if (name === 'Tabs')
    return [{ ...route, state: state && { routes: state.routes.map(validateTabRoute) } }];
  const routes =
    name === 'Section' ? [parseRoute(name, sectionSchema, params)] : parseRequestRoutes(route);
  return routes.filter((parsedRoute) => parsedRoute !== null);
}

function validateTabRoute({ name, params }: LinkedRoute): LinkedRoute {
  return name === 'Units' ? { name, params: unitsSchema.optional().parse(params) } : { name };
}

function parseRequestRoutes({ name, params }: LinkedRoute): (LinkedRoute | null)[] {
  const inputRoute = parseRoute('SolverInput', solverInputSchema, params);
  if (name === 'SolverInput') return [inputRoute];
  const solutionRoute =
    name === 'Graph' ? parseRoute('Solution', linkedRequestSchema, params) : null;
  const schema = name === 'WalkThrough' ? walkThroughSchema : linkedRequestSchema;
  return [inputRoute, solutionRoute, parseRoute(name, schema, params)];
}

function parseRoute(
  name: string,
  schema: z.ZodType<object, z.ZodTypeDef, unknown>,
  params: unknown
): LinkedRoute | null {
  const result = schema.safeParse(params);
  return result.success ? { name, params: result.data } : null;
}
