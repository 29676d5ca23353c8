import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { useTranslate } from '@/hooks/useTranslate';
import type { ConversionRequest } from '@/services/search/conversionSearch';
import { createStylesHook, RADIUS, SIZE, SPACING, usePalette } from '@/theme';

/** The search result that opens the Units tab. */
export function ConversionOffer({ conversion }: { conversion: ConversionRequest }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const t = useTranslate();
  const navigation = useNavigation();
  const { category, from, to } = conversion;
  const unitNames = [from, to].flatMap((id) => (id ? t(`unit.${id}`) : []));

  function openConverter(): void {
    Keyboard.dismiss();
    navigation.navigate('Tabs', { screen: 'Units', params: conversion });
  }

  return (
    <ListCard style={styles.card}>
      <ListRow
        title={t('search.convertUnits')}
        subtitle={from ? unitNames.join(' – ') : category && t(`units.category.${category}`)}
        leading={
          <View style={styles.badge}>
            <Ruler size={SIZE.icon} color={palette.primary} />
          </View>
        }
        onPress={openConverter}
      />
    </ListCard>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { marginBottom: SPACING.sm },
  badge: {
    padding: (SIZE.thumbnail - SIZE.icon) / 2,
    borderRadius: RADIUS.md,
    backgroundColor: palette.tint,
  },
}));
