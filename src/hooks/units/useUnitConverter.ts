import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import type { TabScreenProps } from '@/navigation/types';
import { getReadIssue, type ReadIssue } from '@/services/math/reader/readError';
import type { ConversionRequest } from '@/services/search/conversionSearch';
import { convertText, type Conversion } from '@/services/units/convertAmount';
import {
  getUnit,
  listUnits,
  UNIT_CATEGORIES,
  type Unit,
  type UnitCategory,
  type UnitId,
} from '@/services/units/unitTable';

export type ConversionSide = 'from' | 'to';

type UnitPair = Readonly<Record<ConversionSide, UnitId>>;

interface ConversionOutcome {
  /** Null if the text is blank or has an issue. */
  readonly conversion: Conversion | null;
  readonly issue: ReadIssue | null;
}

export interface UnitConverter extends ConversionOutcome {
  readonly category: UnitCategory;
  readonly from: Unit;
  readonly to: Unit;
  readonly text: string;
  /** True while `text` is SAMPLE_AMOUNT and not the user's. */
  readonly isSample: boolean;
  readonly setText: (text: string) => void;
  readonly setCategory: (category: UnitCategory) => void;
  readonly selectUnit: (side: ConversionSide, id: UnitId) => void;
  /** Keeps the typed text, so that swapping twice restores everything. */
  readonly swapUnits: () => void;
}

/** Converted until the user types. It is a placeholder, so the first key press replaces it. */
const SAMPLE_AMOUNT = '1';

const DEFAULT_PAIRS: Readonly<Record<UnitCategory, UnitPair>> = {
  length: { from: 'meter', to: 'centimeter' },
  mass: { from: 'kilogram', to: 'gram' },
  velocity: { from: 'meter-per-second', to: 'kilometer-per-hour' },
  power: { from: 'kilowatt', to: 'watt' },
  pressure: { from: 'atmosphere', to: 'hectopascal' },
  temperature: { from: 'celsius', to: 'fahrenheit' },
  time: { from: 'hour', to: 'minute' },
  energy: { from: 'kilocalorie', to: 'kilojoule' },
  data: { from: 'gigabyte', to: 'megabyte' },
};

/** A change of params renders the navigators, so it waits for a pause in typing. */
const AMOUNT_DEBOUNCE_MS = 1000;

/**
 * The state of the Units screen. It lives in the route's params, so that a link or a reload
 * restores it. Each category remembers its own pair of units.
 */
export function useUnitConverter({ route, navigation }: TabScreenProps<'Units'>): UnitConverter {
  const printOptions = usePrintOptions();
  const [typedText, setText] = useAmountParam({ route, navigation });
  const text = typedText ?? SAMPLE_AMOUNT;
  const { category, from, to } = resolveUnits(route.params ?? {});
  const pairsRef = useRef(DEFAULT_PAIRS);

  const outcome = useMemo((): ConversionOutcome => {
    if (text.trim() === '') return { conversion: null, issue: null };
    try {
      return { conversion: convertText(text, from, to, printOptions), issue: null };
    } catch (error) {
      return { conversion: null, issue: getReadIssue(error) };
    }
  }, [text, from, to, printOptions]);

  const setCategory = useCallback(
    (nextCategory: UnitCategory) => {
      pairsRef.current = { ...pairsRef.current, [from.category]: { from: from.id, to: to.id } };
      navigation.setParams({ category: nextCategory, ...pairsRef.current[nextCategory] });
    },
    [navigation, from, to]
  );

  const selectUnit = useCallback(
    (side: ConversionSide, id: UnitId) =>
      navigation.setParams({ from: from.id, to: to.id, [side]: id }),
    [navigation, from, to]
  );

  function swapUnits(): void {
    navigation.setParams({ from: to.id, to: from.id });
  }

  return {
    ...outcome,
    category,
    from,
    to,
    text,
    isSample: typedText === undefined,
    setText,
    setCategory,
    selectUnit,
    swapUnits,
  };
}

/** The `amount` param as local state, so that a key press renders only this screen. */
function useAmountParam({
  route,
  navigation,
}: TabScreenProps<'Units'>): [string | undefined, (text: string) => void] {
  const amount = route.params?.amount;
  const [text, setText] = useState(amount);
  const [previousAmount, setPreviousAmount] = useState(amount);
  if (amount !== previousAmount) {
    setPreviousAmount(amount);
    setText(amount);
  }

  useEffect(() => {
    if (text === amount) return;
    const timeout = setTimeout(() => navigation.setParams({ amount: text }), AMOUNT_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [navigation, text, amount]);

  return [text, setText];
}

/** Replaces what is missing or unknown in `request` with defaults. */
function resolveUnits(
  request: ConversionRequest
): Pick<UnitConverter, 'category' | ConversionSide> {
  const category = UNIT_CATEGORIES.find((id) => id === request.category) ?? 'length';
  const units = listUnits(category);
  const defaults = DEFAULT_PAIRS[category];
  const from = units.find(({ id }) => id === request.from) ?? getUnit(defaults.from);
  const defaultTargetId = from.id === defaults.to ? defaults.from : defaults.to;
  const to = units.find(({ id }) => id === request.to) ?? getUnit(defaultTargetId);
  return { category, from, to };
}
