import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { useTranslate } from '@/hooks/useTranslate';
import type { SolveRequest } from '@/services/solver/core';
import { SIZE } from '@/theme';

/** Opens another solver with the values filled in. Back returns to the current one. */
export function RedirectButton({ request }: { request: SolveRequest }): ReactNode {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <ActionButton
      variant="tonal"
      icon={ArrowRight}
      label={t('input.openSolver', { name: t(`solver.${request.solverId}`) })}
      onPress={() => navigation.dispatch(StackActions.push('SolverInput', request))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minHeight: SIZE.touchTarget } });
