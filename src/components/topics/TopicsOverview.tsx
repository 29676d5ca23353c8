import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { RowChevron } from '@/components/shared/RowChevron';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { useTranslate } from '@/hooks/useTranslate';
import { listSolverIds, SECTIONS } from '@/services/solver/catalog/sections';
import { useStoreSelector } from '@/store/StoreProvider';
import { SPACING } from '@/theme';
import { FavoriteChips } from './FavoriteChips';
import { SectionBadge } from './SectionBadge';

/** The favorites and the list of sections. */
export const TopicsOverview = memo(function TopicsOverview(): ReactNode {
  const t = useTranslate();
  const navigation = useNavigation();
  // Checked here, so that a launch without favorites does not evaluate Paper's Chip.
  const hasFavorites = useStoreSelector((state) => state.favorites.length > 0);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasFavorites && <FavoriteChips />}
      <SectionHeading>{t('tab.topics')}</SectionHeading>
      <ListCard>
        {SECTIONS.map((section, index) => (
          <ListRow
            key={section.id}
            title={t(`section.${section.id}`)}
            subtitle={t('topics.solverCount', { count: listSolverIds(section).length })}
            leading={<SectionBadge sectionId={section.id} />}
            trailing={<RowChevron />}
            hasDivider={index > 0}
            onPress={() => navigation.navigate('Section', { sectionId: section.id })}
          />
        ))}
      </ListCard>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
