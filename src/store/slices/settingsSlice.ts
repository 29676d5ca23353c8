import type { StateCreator } from 'zustand';
import type { LanguageCode } from '@/i18n/languages';
import type { MathSettings } from '@/services/solver/core';

export interface Settings extends MathSettings {
  readonly decimals: number;
  readonly language: LanguageCode | 'system';
  readonly theme: 'system' | 'light' | 'dark';
}

export interface SettingsSlice {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export const DEFAULT_SETTINGS: Settings = {
  decimals: 4,
  angleUnit: 'deg',
  pi: 'exact',
  language: 'system',
  theme: 'system',
};

export const createSettingsSlice: StateCreator<SettingsSlice> = (set) => ({
  settings: DEFAULT_SETTINGS,
  updateSettings: (changes) => set(({ settings }) => ({ settings: { ...settings, ...changes } })),
});
