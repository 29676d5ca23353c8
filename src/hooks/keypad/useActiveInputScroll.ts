import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { getRevealOffset } from '@/services/input/revealOffset';
import { SPACING } from '@/theme';
import type { KeypadController } from './keypadController';

interface ActiveInputScroll {
  readonly scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the only child of the ScrollView. */
  readonly contentRef: RefObject<View | null>;
}

/** Scrolls the active input into view when it changes, the keypad opens or the content grows. */
export function useActiveInputScroll(keypad: KeypadController): ActiveInputScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealActiveInput = useCallback(() => {
    const region = keypad.getActiveHandle()?.regionRef.current;
    if (!region || !contentRef.current || viewportRef.current.height === 0) return;
    region.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const paddedRegion = { top: top - SPACING.sm, height: height + 2 * SPACING.sm };
      const offset = getRevealOffset(viewportRef.current, paddedRegion);
      if (offset !== viewportRef.current.top)
        scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, [keypad]);

  useEffect(() => keypad.store.subscribe(revealActiveInput), [keypad, revealActiveInput]);

  return {
    contentRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onContentSizeChange: revealActiveInput,
      onScroll: ({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealActiveInput();
      },
    },
  };
}
