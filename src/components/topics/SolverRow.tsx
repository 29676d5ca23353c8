import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { ListRow } from '@/components/shared/ListRow';
import { useTranslate } from '@/hooks/useTranslate';
import type { SolverId } from '@/services/solver/catalog/sections';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

export interface SolverRowProps {
  solverId: SolverId;
  isFirst: boolean;
  isLast: boolean;
}

type RowContentProps = Pick<ComponentProps<typeof ListRow>, 'subtitle' | 'leading' | 'accessory'>;

/** Opens a solver. A virtualized list has no card around its rows, so each row draws its slice. */
export function SolverRow({
  solverId,
  isFirst,
  isLast,
  ...contentProps
}: SolverRowProps & RowContentProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const navigation = useNavigation();

  function openSolver(): void {
    Keyboard.dismiss();
    navigation.navigate('SolverInput', { solverId });
  }

  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      <ListRow
        {...contentProps}
        title={t(`solver.${solverId}`)}
        hasDivider={!isFirst}
        onPress={openSolver}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  slice: { paddingHorizontal: SPACING.md, backgroundColor: palette.surface },
  firstSlice: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  lastSlice: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
}));
