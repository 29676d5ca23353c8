import { createMessage, createSymbol, type MessageKey } from '@/services/math';
import type { SolverId } from '../catalog/sections';
import type { Method } from '../core';
import type { QuantityDeclaration, RuleDeclaration, Sample, SystemDeclaration } from '../planner';

export interface Figure extends SystemDeclaration {
  readonly id: SolverId;
  /** The example of each mode, whose keys are its knowns. The first fixes the whole figure. */
  readonly modes: readonly Sample[];
  /** The example of the `any` mode. A theorem has no such mode. */
  readonly anyExample?: Sample;
  readonly methods?: readonly Method[];
}

type RemovePrefix<Key, Prefix extends string> = Key extends `${Prefix}${infer Name}` ? Name : never;
type QuantityName = RemovePrefix<MessageKey, 'quantity.'>;
type DefinitionName = RemovePrefix<MessageKey, 'geometry.define.'>;

export function defineLength(name: QuantityName): QuantityDeclaration {
  return { labelKey: `quantity.${name}`, domain: 'positive', dimension: 1 };
}

export function defineArea(name: QuantityName): QuantityDeclaration {
  return { ...defineLength(name), dimension: 2 };
}

export function defineAngle(name: QuantityName, maxDegrees: number): QuantityDeclaration {
  return { ...defineLength(name), dimension: 0, maxDegrees };
}

/** A length that appears only in steps. Its sentence names `symbol`, and may name `side`. */
export function defineAuxiliaryLength(
  name: DefinitionName,
  symbol: string,
  side?: string
): QuantityDeclaration {
  const params = { symbol: createSymbol(symbol), ...(side && { side: createSymbol(side) }) };
  const definition = createMessage(`geometry.define.${name}`, params);
  return { definition, domain: 'positive', dimension: 1 };
}

/** An auxiliary length that can be 0 or negative. */
export function defineAuxiliaryOffset(
  name: DefinitionName,
  symbol: string,
  side: string
): QuantityDeclaration {
  return { ...defineAuxiliaryLength(name, symbol, side), domain: 'real' };
}

export const SIDE = defineLength('side');
export const HEIGHT = defineLength('height');
export const DIAGONAL = defineLength('diagonal');
export const RADIUS = defineLength('radius');
export const DIAMETER = defineLength('diameter');
export const ANGLE = defineAngle('angle', 180);
export const CENTRAL_ANGLE = defineAngle('angle', 360);
export const AREA = defineArea('area');
export const VOLUME: QuantityDeclaration = { ...defineLength('volume'), dimension: 3 };

export const PERIMETER_AND_AREA = { perimeter: defineLength('perimeter'), area: AREA };
export const CIRCLE_RADII = { r: defineLength('inradius'), R: defineLength('circumradius') };
export const SURFACE_AND_VOLUME = { surface: defineArea('surface'), volume: VOLUME };
export const SOLID_MEASURES = {
  base: defineArea('baseArea'),
  lateral: defineArea('lateralArea'),
  ...SURFACE_AND_VOLUME,
};
export const SPHERE_RADII = {
  r: defineLength('insphereRadius'),
  R: defineLength('circumsphereRadius'),
};

/** A solid's surface includes its base and something at least as large that covers it. */
export const SURFACE_RULES: readonly RuleDeclaration[] = [
  ['S > 2 B', 'geometry.rule.surfaceTooSmall'],
  ['S > L', 'geometry.rule.lateralOverSurface'],
];
