import { z } from 'zod/v3';
import { isSolverId, SECTIONS } from '@/services/solver/catalog/sections';

export interface LinkedRoute {
  readonly name: string;
  readonly params?: object;
}

const scalarSchema = z.union([z.number().finite(), z.string()]);

const solverSchema = z.object({ solverId: z.string().refine(isSolverId) });

const requestSchema = solverSchema.extend({
  mode: z.string(),
  method: z.string().min(1).nullable().catch(null),
  inputs: z.record(z.union([scalarSchema, z.array(scalarSchema)])),
});

const solverInputSchema = z.union([
  requestSchema.partial({ mode: true, method: true, inputs: true }),
  solverSchema,
]);

const sectionSchema = z.object({
  sectionId: z.string().refine((id) => SECTIONS.some((section) => section.id === id)),
});

/**
 * Validates the params that a URL gave a stack route. A damaged request falls back to its solver's
 * input screen. Returns null for an unknown section or solver.
 */
export function validateLinkedRoute({ name, params }: LinkedRoute): LinkedRoute | null {
  if (name === 'Section') return parseRoute(name, sectionSchema, params);
  return (
    parseRoute(name, requestSchema, params) ?? parseRoute('SolverInput', solverInputSchema, params)
  );
}

function parseRoute(
  name: string,
  schema: z.ZodType<object, z.ZodTypeDef, unknown>,
  params: unknown
): LinkedRoute | null {
  const result = schema.safeParse(params);
  return result.success ? { name, params: result.data } : null;
}
