import type { Bindings, Message, MessageKey, Value } from '@/services/math';
import type { SolverId } from '../../catalog/sections';

/** A `count` is a positive integer. */
type QuantityDomain = 'positive' | 'real' | 'count';

export interface QuantityDeclaration {
  /** Absent for an auxiliary quantity, which appears only in steps. */
  readonly labelKey?: MessageKey;
  /** Introduces an auxiliary quantity before the first step that uses it. */
  readonly definition?: Message;
  /** The name in formulas. The default comes from the quantity's key. */
  readonly symbol?: string;
  readonly domain: QuantityDomain;
  /** The power of the length unit. */
  readonly dimension: 0 | 1 | 2 | 3;
  /** Set for an angle only: its exclusive upper bound. */
  readonly maxDegrees?: number;
  /** Never offered as a field. */
  readonly isResultOnly?: boolean;
  /** A derived value may be 0 although the domain is `positive`. */
  readonly canVanish?: boolean;
  /** Replaces the generic message when no value of the domain can be derived. */
  readonly failureKey?: MessageKey;
  /** If no value can be derived, the status is `noSolution` with this message. */
  readonly noSolutionKey?: MessageKey;
}

export interface RelationOptions {
  /** A comparison that must be known to hold, or be the condition of the current case. */
  readonly condition?: string;
  /** As a last resort, it is solved for the quantity on which its `condition` depends. */
  readonly canDecideCondition?: boolean;
  /** The equation that the relation is simplified from, which its sentence shows. */
  readonly origin?: string;
  /** The id of the only method that uses the relation. */
  readonly method?: string;
  /** Used for a quantity only if no other relation gives that quantity accurately. */
  readonly isFallback?: boolean;
  /** Gives the left side where the right side is only displayed, such as an infinite series. */
  readonly compute?: (values: Bindings) => Value;
  /** If an angle from the relation fits no solution, the status is `noSolution` with this message. */
  readonly noSolutionKey?: MessageKey;
}

/** `source` is a formula for `parseFormula`, in which `180°` follows the angle setting. */
export type RelationDeclaration = readonly [
  source: string,
  explanationKey: MessageKey,
  options?: RelationOptions,
];

export interface RuleOptions {
  /** For a rule that derived values can break merely because π is approximated. */
  readonly isForGivensOnly?: boolean;
  /** A violation has the status `noSolution`, with its working, instead of `invalid`. */
  readonly isNoSolution?: boolean;
  /** The solver that the message names. `keys` maps input keys to those of its `any` mode. */
  readonly redirect?: {
    readonly solverId: SolverId;
    readonly keys: Readonly<Record<string, string>>;
  };
}

/** `source` is a comparison that every solution satisfies. */
export type RuleDeclaration = readonly [
  source: string,
  messageKey: MessageKey,
  options?: RuleOptions,
];

/** Values by quantity key from which all others follow one relation at a time. Angles in degrees. */
export type Sample = Readonly<Record<string, number | string>>;

export interface CaseDeclaration {
  /** A comparison that is assumed before its operands are known. */
  readonly condition?: string;
  /** Without a sample, relations are never put into each other. */
  readonly sample?: Sample;
}

/** What the planner solves: a figure, a theorem or a progression. */
export interface SystemDeclaration {
  /** By input or answer key. */
  readonly quantities: Readonly<Record<string, QuantityDeclaration>>;
  /** In the order in which a textbook applies them. */
  readonly relations: readonly RelationDeclaration[];
  /** Further formulas for their left sides, used only where they avoid a rounded result. */
  readonly exactFormulas?: readonly RelationDeclaration[];
  readonly rules?: readonly RuleDeclaration[];
  /** Each case is solved separately, and their solutions are merged. */
  readonly cases?: readonly CaseDeclaration[];
  /** The answers that come first. */
  readonly mainKeys: readonly string[];
  /**
   * Groups of interchangeable keys. Of solutions that differ only in the order within the groups,
   * the one with the larger values first is kept.
   */
  readonly symmetries?: readonly (readonly string[])[];
}
