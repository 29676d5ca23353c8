import { createContext, useContext } from 'react';
import type { ScaledSize } from 'react-native';

export const WindowMetricsContext = createContext<ScaledSize | null>(null);

/** The window's size and font scale. Unlike `useWindowDimensions`, a call adds no subscription. */
export function useWindowMetrics(): ScaledSize {
  const metrics = useContext(WindowMetricsContext);
  if (!metrics) throw new Error('useWindowMetrics was called outside RootProviders');
  return metrics;
}
