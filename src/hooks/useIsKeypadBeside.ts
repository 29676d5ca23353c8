import { useWindowDimensions } from 'react-native';

const MIN_STACKED_HEIGHT = 560;

/** True in a landscape window that is too low for the keypad to fit under the content. */
export function useIsKeypadBeside(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MIN_STACKED_HEIGHT;
}
