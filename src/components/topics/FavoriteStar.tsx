import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchTarget } from '@/components/shared/TouchTarget';
import { useTranslate } from '@/hooks/useTranslate';
import type { SolverId } from '@/services/solver/catalog/sections';
import { useStoreSelector } from '@/store/StoreProvider';
import { RADIUS, SIZE } from '@/theme';
import { StarIcon } from './StarIcon';

interface FavoriteStarProps {
  solverId: SolverId;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteStar({ solverId, style }: FavoriteStarProps): ReactNode {
  const t = useTranslate();
  const isFavorite = useStoreSelector((state) => state.favorites.includes(solverId));
  const toggleFavorite = useStoreSelector((state) => state.toggleFavorite);
  return (
    <TouchTarget
      role="checkbox"
      aria-label={t('topics.favorite', { name: t(`solver.${solverId}`) })}
      aria-checked={isFavorite}
      onPress={() => toggleFavorite(solverId)}
      style={[styles.button, style]}
    >
      <StarIcon size={SIZE.icon} isFilled={isFavorite} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.pill },
});
