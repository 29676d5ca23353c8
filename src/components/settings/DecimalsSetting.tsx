import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Formula } from '@/components/formula/Formula';
import { IconButton } from '@/components/shared/IconButton';
import { ThemedText } from '@/components/shared/ThemedText';
import { useSettings } from '@/hooks/useSettings';
import { useTranslate } from '@/hooks/useTranslate';
import { compute, createChain } from '@/services/math';
import { MAX_DECIMALS } from '@/store/slices/settingsSlice';
import { useStoreSelector } from '@/store/StoreProvider';
import { createStylesHook, RADIUS, SIZE, SPACING } from '@/theme';

const SAMPLE = createChain([compute`sqrt(2)`]);

/** The width that the two buttons and the padding take from the sample. */
const STEPPER_INSET = 2 * (SIZE.touchTarget + SPACING.xs);

export function DecimalsSetting(): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { decimals } = useSettings();
  const updateSettings = useStoreSelector((state) => state.updateSettings);
  const valueText = t('settings.decimals.count', { count: decimals });
  return (
    <View style={styles.setting}>
      <ThemedText weight="medium">{t('settings.decimals')}</ThemedText>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          color="primary"
          accessibilityLabel={t('settings.decimals.fewer')}
          accessibilityValue={{ text: valueText }}
          disabled={decimals === 0}
          onPress={() => updateSettings({ decimals: decimals - 1 })}
          style={styles.button}
        />
        <View role="status" style={styles.value}>
          <ThemedText weight="semiBold" color="primary">
            {valueText}
          </ThemedText>
          <Formula expr={SAMPLE} size="sm" align="center" inset={STEPPER_INSET} />
        </View>
        <IconButton
          icon={Plus}
          color="primary"
          accessibilityLabel={t('settings.decimals.more')}
          accessibilityValue={{ text: valueText }}
          disabled={decimals === MAX_DECIMALS}
          onPress={() => updateSettings({ decimals: decimals + 1 })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  setting: { gap: SPACING.sm, paddingVertical: SPACING.sm + SPACING.xs },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.xl + SPACING.xs,
    backgroundColor: palette.background,
  },
  value: { flex: 1, alignItems: 'center' },
  button: { backgroundColor: palette.tint },
}));
