import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useI18n } from '@/hooks/useTranslate';
import type { SolveRecord } from '@/store/helpers/entrySchemas';

/** Returns a function that prints a record's day in the app's language, and for history its time. */
export function useRecordDateFormatter(): (record: SolveRecord) => string {
  const { t, language } = useI18n();
  const todayStart = useTodayStart();
  return useMemo(() => {
    const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
      new Intl.DateTimeFormat(language, options);
    const dayFormat = createFormat({ month: 'short', day: 'numeric' });
    const dayAndYearFormat = createFormat({ year: 'numeric', month: 'short', day: 'numeric' });
    const timeFormat = createFormat({ hour: 'numeric', minute: '2-digit' });

    function formatDay(date: Date): string {
      const dayStart = getDayStart(date.getTime());
      if (dayStart === todayStart) return t('saved.today');
      if (dayStart === getDayStart(todayStart - 1)) return t('saved.yesterday');
      const isThisYear = date.getFullYear() === new Date(todayStart).getFullYear();
      return (isThisYear ? dayFormat : dayAndYearFormat).format(date);
    }

    return ({ createdAt, saved }) => {
      const date = new Date(createdAt);
      return saved ? formatDay(date) : `${formatDay(date)} · ${timeFormat.format(date)}`;
    };
  }, [language, t, todayStart]);
}

/** The timestamp of the last local midnight. It is refreshed whenever the screen comes into view. */
function useTodayStart(): number {
  const [todayStart, setTodayStart] = useState(() => getDayStart(Date.now()));
  useFocusEffect(
    useCallback(() => {
      const refreshTodayStart = (): void => setTodayStart(getDayStart(Date.now()));
      refreshTodayStart();
      const subscription = AppState.addEventListener('change', refreshTodayStart);
      return () => subscription.remove();
    }, [])
  );
  return todayStart;
}

function getDayStart(timestamp: number): number {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}
