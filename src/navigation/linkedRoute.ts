import { z } from 'zod/v3';
import { SECTIONS } from '@/services/solver/catalog/sections';
import { requestSchema } from '@/store/helpers/entrySchemas';

export interface LinkedRoute {
  readonly name: string;
  readonly params?: object;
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

/**
 * Validates the params that a URL gave a stack route. A damaged request falls back to its solver's
 * input screen. Returns null for an unknown section or solver.
 */
export function validateLinkedRoute({ name, params }: LinkedRoute): LinkedRoute | null {
  if (name === 'Section') return parseRoute(name, sectionSchema, params);
  return (
    parseRoute(name, linkedRequestSchema, params) ??
    parseRoute('SolverInput', solverInputSchema, params)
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
