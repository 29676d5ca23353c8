import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { SPACING } from '@/theme';

const SPRING_CONFIG = { toValue: 1, stiffness: 320, damping: 24, useNativeDriver: true };

/** Fades and lifts its children into view when it mounts, unless motion is reduced. */
export function SpringIn({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const animation = Animated.spring(progress, SPRING_CONFIG);
    animation.start();
    return animation.stop;
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SPACING.md, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
