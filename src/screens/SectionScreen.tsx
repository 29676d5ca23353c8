import type { ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { SectionSolverRow } from '@/components/topics/SectionSolverRow';
import { useTranslate } from '@/hooks/useTranslate';
import type { StackScreenProps } from '@/navigation/types';
import { SECTIONS } from '@/services/solver/catalog/sections';
import { SPACING } from '@/theme';

/** A tall phone's first screenful. SectionList counts a group's header and footer as cells too. */
const INITIAL_CELL_COUNT = 20;

export function SectionScreen({ route }: StackScreenProps<'Section'>): ReactNode {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const { sectionId } = route.params;
  const groups = SECTIONS.find((section) => section.id === sectionId)?.groups ?? [];
  return (
    <ScreenFrame title={t(`section.${sectionId}`)} variant="stack">
      <SectionList
        sections={groups.map(({ id, solverIds }) => ({ key: id, data: solverIds }))}
        keyExtractor={(solverId) => solverId}
        renderSectionHeader={({ section: group }) => (
          <SectionHeading>{t(`group.${group.key}`)}</SectionHeading>
        )}
        renderItem={({ item, index, section: group }) => (
          <SectionSolverRow
            solverId={item}
            isFirst={index === 0}
            isLast={index === group.data.length - 1}
          />
        )}
        initialNumToRender={INITIAL_CELL_COUNT}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.md } });
