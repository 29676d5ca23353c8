import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { ChipScroller } from '@/components/shared/ChipScroller';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { useTranslate } from '@/hooks/useTranslate';
import { useStoreSelector } from '@/store/StoreProvider';
import { RADIUS } from '@/theme';
import { StarIcon } from './StarIcon';

export function FavoriteChips(): ReactNode {
  const t = useTranslate();
  const navigation = useNavigation();
  const favorites = useStoreSelector((state) => state.favorites);
  return (
    <>
      <SectionHeading>{t('topics.favorites')}</SectionHeading>
      <ChipScroller>
        {favorites.map((solverId) => (
          <Chip
            key={solverId}
            icon={({ size }) => <StarIcon size={size} isFilled />}
            onPress={() => navigation.navigate('SolverInput', { solverId })}
            style={styles.chip}
            textStyle={styles.label}
          >
            {t(`solver.${solverId}`)}
          </Chip>
        ))}
      </ChipScroller>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.md, borderWidth: 0 },
  // The label's margins set the height of a Chip's pressable area: 20 + 2 · 14 = 48 dp.
  label: { marginVertical: 14 },
});
