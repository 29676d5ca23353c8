import Footprints from 'lucide-react-native/icons/footprints';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import type { SubmitForm } from '@/hooks/input/useFormSubmission';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, SPACING } from '@/theme';

/** The two ways to work a problem without seeing its answer first. */
export function TutorButtons({ onSubmit }: { onSubmit: SubmitForm }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  return (
    <View style={styles.row}>
      <ActionButton
        variant="plain"
        icon={Footprints}
        label={t('input.walkThrough')}
        onPress={() => onSubmit('WalkThrough')}
        style={styles.button}
      />
      <ActionButton
        variant="plain"
        icon={ListChecks}
        label={t('input.checkAnswer')}
        onPress={() => onSubmit('CheckAnswer')}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, backgroundColor: palette.tint },
}));
