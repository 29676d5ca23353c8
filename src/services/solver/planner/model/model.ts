import {
  convertFromDegrees,
  createAngle,
  createValue,
  type AngleUnit,
  type Message,
  type NumberExpr,
  type RelationExpr,
} from '@/services/math';
import type {
  QuantityDeclaration,
  RelationOptions,
  RuleOptions,
  Sample,
  SystemDeclaration,
} from './declaration';
import { getSymbolName } from './quantitySymbol';

export interface ModelQuantity extends QuantityDeclaration {
  readonly key: string;
  readonly symbol: string;
}

/** An equation or an inequality with two sides. */
export interface Comparison {
  readonly expr: RelationExpr;
  readonly symbols: readonly string[];
}

export interface Relation extends Comparison, Omit<RelationOptions, 'condition'> {
  readonly explanation: Message;
  readonly condition: Comparison | null;
  /** True if an angle is a factor of a length, an area or a volume, as in l = rα. */
  readonly hasAngleFactor: boolean;
  readonly hasTrigonometry: boolean;
  /** True for a power such as qⁿ, whose inverse depends on the values. */
  readonly hasVariableExponent: boolean;
}

export interface Rule extends Comparison, RuleOptions {
  readonly message: Message;
}

/** One case of a SystemDeclaration, parsed for one angle unit and one method. */
export interface Model {
  readonly angleUnit: AngleUnit;
  /** By symbol. */
  readonly quantities: Readonly<Record<string, ModelQuantity>>;
  readonly relations: readonly Relation[];
  readonly exactFormulas: readonly Relation[];
  readonly rules: readonly Rule[];
  readonly assumption: Comparison | null;
  readonly sample?: Sample;
}

export function listQuantities(system: SystemDeclaration): ModelQuantity[] {
  return Object.entries(system.quantities).map(([key, declaration]) => ({
    key,
    symbol: getSymbolName(key),
    ...declaration,
  }));
}

export function isAngle(quantity: QuantityDeclaration): boolean {
  return quantity.maxDegrees !== undefined;
}

/** An angle of `degrees`, written in `angleUnit`. */
export function createConstantAngle(degrees: number, angleUnit: AngleUnit): NumberExpr {
  return createAngle(convertFromDegrees(createValue(degrees), angleUnit), angleUnit);
}
