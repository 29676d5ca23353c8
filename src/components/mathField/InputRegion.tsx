import { createContext, useContext, useRef, type ReactNode, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

const RegionContext = createContext<RefObject<View | null>>({ current: null });

/**
 * The view that is scrolled into sight while a MathInput inside it is active: the input with its
 * label and its messages.
 */
export function InputRegion(viewProps: ViewProps): ReactNode {
  const regionRef = useRef<View>(null);
  return (
    <RegionContext value={regionRef}>
      <View {...viewProps} ref={regionRef} collapsable={false} />
    </RegionContext>
  );
}

export function useInputRegionRef(): RefObject<View | null> {
  return useContext(RegionContext);
}
