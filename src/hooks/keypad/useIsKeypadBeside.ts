import { useWindowMetrics } from '@/hooks/useWindowMetrics';

const MIN_STACKED_HEIGHT = 560;

/** True in a landscape window that is too low for the keypad to fit under the content. */
export function useIsKeypadBeside(): boolean {
  const { width, height } = useWindowMetrics();
  return width > height && height < MIN_STACKED_HEIGHT;
}
