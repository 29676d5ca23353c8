import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { EmptyState } from '@/components/shared/EmptyState';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { SketchThumbnail } from '@/components/sketch/SketchThumbnail';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslate } from '@/hooks/useTranslate';
import type { TopicMatches } from '@/services/search/topicsSearch';
import { hasSketch } from '@/services/sketch/sketchCatalog';
import { getHomeSection, type SolverId } from '@/services/solver/catalog/sections';
import { SPACING } from '@/theme';
import { ConversionOffer } from './ConversionOffer';
import { SectionBadge } from './SectionBadge';
import { SolverRow, type SolverRowProps } from './SolverRow';

/** The rows that fill a phone's screen render at once, and the others in short later batches. */
const INITIAL_ROW_COUNT = 9;
const BATCH_ROW_COUNT = 3;

interface SearchResultsProps extends TopicMatches {
  onChangeQuery: (query: string) => void;
}

export const SearchResults = memo(function SearchResults({
  conversion,
  solverIds,
  onChangeQuery,
}: SearchResultsProps): ReactNode {
  const t = useTranslate();
  const listRef = useRef<FlatList<SolverId>>(null);
  const summary = t('search.resultCount', { count: solverIds.length + (conversion ? 1 : 0) });
  useAnnouncement(summary);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [solverIds]);

  return (
    <FlatList
      ref={listRef}
      data={solverIds}
      keyExtractor={(solverId) => solverId}
      renderItem={({ item, index }) => (
        <ResultRow solverId={item} isFirst={index === 0} isLast={index === solverIds.length - 1} />
      )}
      ListHeaderComponent={
        <>
          <View role="status">
            <SectionHeading>{summary}</SectionHeading>
          </View>
          {conversion && <ConversionOffer conversion={conversion} />}
        </>
      }
      ListEmptyComponent={
        conversion ? null : (
          <EmptyState
            icon={SearchX}
            title={t('search.noResults.title')}
            text={t('search.noResults.text')}
          >
            <ActionButton
              variant="tonal"
              label={t('search.browseTopics')}
              onPress={() => onChangeQuery('')}
            />
          </EmptyState>
        )
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const ResultRow = memo(function ResultRow(props: SolverRowProps): ReactNode {
  const t = useTranslate();
  const { solverId } = props;
  const sectionId = getHomeSection(solverId).id;
  return (
    <SolverRow
      {...props}
      subtitle={t(`section.${sectionId}`)}
      leading={
        hasSketch(solverId) ? (
          <SketchThumbnail solverId={solverId} />
        ) : (
          <SectionBadge sectionId={sectionId} />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
