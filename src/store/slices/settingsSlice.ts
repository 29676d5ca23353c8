import { z } from 'zod/v3';
import { LANGUAGE_CODES, type LanguageCode } from '@/i18n/languages';
import type { MathSettings } from '@/services/solver/core';
import type { KeyFormat } from '@/services/storage/snapshot';
import { reuseIfEqual } from '../helpers/reuseIfEqual';
import type { SliceContext } from '../types';

export interface Settings extends MathSettings {
  readonly decimals: number;
  readonly language: LanguageCode | 'system';
  readonly theme: 'system' | 'light' | 'dark';
}

export interface SettingsSlice {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export const MAX_DECIMALS = 10;

export const DEFAULT_SETTINGS: Settings = {
  decimals: 4,
  angleUnit: 'deg',
  pi: 'exact',
  language: 'system',
  theme: 'system',
};

/** A missing or damaged field falls back to its default, and affects no other. */
const settingsSchema = z.object({
  decimals: z.number().int().min(0).max(MAX_DECIMALS).catch(DEFAULT_SETTINGS.decimals),
  angleUnit: z.enum(['deg', 'rad']).catch(DEFAULT_SETTINGS.angleUnit),
  pi: z.enum(['exact', '3.14', '22/7']).catch(DEFAULT_SETTINGS.pi),
  language: z.enum(['system', ...LANGUAGE_CODES]).catch(DEFAULT_SETTINGS.language),
  theme: z.enum(['system', 'light', 'dark']).catch(DEFAULT_SETTINGS.theme),
});

const SETTINGS_FORMAT: KeyFormat<Readonly<Record<string, unknown>>> = {
  key: 'settings',
  schema: z.record(z.unknown()),
  emptyDocument: {},
  retriesFailedChanges: true,
};

export function createSettingsSlice({ set, get, queue }: SliceContext): SettingsSlice {
  const updateFields = queue.registerKey(SETTINGS_FORMAT, (fields) =>
    set({ settings: reuseIfEqual<Settings>(get().settings, settingsSchema.parse(fields)) })
  );
  return {
    settings: DEFAULT_SETTINGS,
    updateSettings: (changes) => {
      const write = updateFields((fields) => ({ ...DEFAULT_SETTINGS, ...fields, ...changes }));
      void get().trackWrite(write);
    },
  };
}
