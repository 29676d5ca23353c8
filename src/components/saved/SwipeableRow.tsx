import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ThemedText } from '@/components/shared/ThemedText';
import { TouchTarget } from '@/components/shared/TouchTarget';
import { createStylesHook, RADIUS, SIZE, SPACING, usePalette } from '@/theme';

const ACTION_WIDTH = 88;

export type SwipeableRef = RefObject<SwipeableMethods | null>;

export interface RowAction {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

interface SwipeableRowProps {
  actions: readonly RowAction[];
  /** True from the start of a swipe until the row has closed. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  /** Lets the list close the row that was open before. */
  onSwipeStart: (rowRef: SwipeableRef) => void;
  children: ReactNode;
}

/** A card that reveals `actions` on a swipe to the left. */
export function SwipeableRow({
  actions,
  isOpen,
  onOpenChange,
  onSwipeStart,
  children,
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipeStart(): void {
    onOpenChange(true);
    onSwipeStart(swipeableRef);
  }

  function renderAction({ label, icon: Icon, isDestructive, onPress }: RowAction): ReactNode {
    const color = isDestructive ? 'onDestructive' : 'text';
    return (
      <TouchTarget
        key={label}
        onPress={() => {
          swipeableRef.current?.close();
          onPress();
        }}
        style={[styles.action, isDestructive && styles.destructiveAction]}
      >
        <Icon size={SIZE.icon} color={palette[color]} />
        <ThemedText size="xs" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </ThemedText>
      </TouchTarget>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={SIZE.touchTarget}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => onOpenChange(false)}
      // A closed row mounts no buttons, so they cost no render time and take no focus.
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {isOpen && actions.map(renderAction)}
        </View>
      )}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { marginBottom: SPACING.sm + SPACING.xs, borderRadius: RADIUS.lg },
  content: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.surface },
  actions: { flexDirection: 'row', backgroundColor: palette.tint },
  action: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  destructiveAction: { backgroundColor: palette.destructive },
  label: { maxWidth: '100%', textAlign: 'center' },
}));
