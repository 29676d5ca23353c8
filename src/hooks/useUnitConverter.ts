import { useCallback, useMemo, useState } from 'react';
import type { ReadIssue } from '@/services/math/reader/readError';
import { getReadIssue } from '@/services/math/reader/readText';
import { convertText, type Conversion } from '@/services/units/convertAmount';
import { getUnit, type Unit, type UnitCategory, type UnitId } from '@/services/units/unitTable';
import { usePrintOptions } from './usePrintOptions';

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

/** The state of the Units screen. Each category remembers its own pair of units. */
export function useUnitConverter(): UnitConverter {
  const printOptions = usePrintOptions();
  const [typedText, setText] = useState<string | null>(null);
  const text = typedText ?? SAMPLE_AMOUNT;
  const [category, setCategory] = useState<UnitCategory>('length');
  const [pairs, setPairs] = useState(DEFAULT_PAIRS);
  const from = getUnit(pairs[category].from);
  const to = getUnit(pairs[category].to);

  const outcome = useMemo((): ConversionOutcome => {
    if (text.trim() === '') return { conversion: null, issue: null };
    try {
      return { conversion: convertText(text, from, to, printOptions), issue: null };
    } catch (error) {
      return { conversion: null, issue: getReadIssue(error) };
    }
  }, [text, from, to, printOptions]);

  const selectUnit = useCallback(
    (side: ConversionSide, id: UnitId) =>
      setPairs((current) => ({ ...current, [category]: { ...current[category], [side]: id } })),
    [category]
  );

  function swapUnits(): void {
    setPairs({ ...pairs, [category]: { from: to.id, to: from.id } });
  }

  return {
    ...outcome,
    category,
    from,
    to,
    text,
    isSample: typedText === null,
    setText,
    setCategory,
    selectUnit,
    swapUnits,
  };
}
