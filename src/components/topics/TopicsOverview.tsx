import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { listSolverIds, SECTIONS } from '@/services/solver/catalog/sections';
import { SIZE, SPACING, usePalette } from '@/theme';
import { FavoriteChips } from './FavoriteChips';
import { SectionBadge } from './SectionBadge';

/** The favorites and the list of sections. */
export const TopicsOverview = memo(function TopicsOverview(): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <FavoriteChips />
      <SectionHeading>{t('tab.topics')}</SectionHeading>
      <ListCard>
        {SECTIONS.map((section, index) => (
          <ListRow
            key={section.id}
            title={t(`section.${section.id}`)}
            subtitle={t('topics.solverCount', { count: listSolverIds(section).length })}
            leading={<SectionBadge sectionId={section.id} />}
            trailing={<ChevronRight size={SIZE.smallIcon} color={palette.muted} />}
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
