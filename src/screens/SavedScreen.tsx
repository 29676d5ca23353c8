import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { EmptyRecordList } from '@/components/saved/EmptyRecordList';
import { HistoryHeader } from '@/components/saved/HistoryHeader';
import { RecordDialog } from '@/components/saved/RecordDialog';
import { RecordList } from '@/components/saved/RecordList';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { SearchField } from '@/components/shared/SearchField';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useRecordActions } from '@/hooks/saved/useRecordActions';
import { useRecordList, type RecordSegment } from '@/hooks/saved/useRecordList';
import { useTranslate } from '@/hooks/useTranslate';
import { SPACING } from '@/theme';

const SEGMENTS: readonly RecordSegment[] = ['saved', 'history'];

export function SavedScreen(): ReactNode {
  const t = useTranslate();
  const [segment, setSegment] = useState<RecordSegment>('saved');
  const [query, setQuery] = useState('');
  const { records, hasRecords, status } = useRecordList(segment, query);
  const { actions, dialog, unwrittenTitles } = useRecordActions();

  const header = (
    <View style={styles.header}>
      <SegmentedControl
        accessibilityLabel={t('saved.segments')}
        options={SEGMENTS.map((id) => ({ id, label: t(`saved.segment.${id}`) }))}
        selectedId={segment}
        onSelect={setSegment}
      />
      {hasRecords && segment === 'saved' && (
        <SearchField label={t('saved.search')} value={query} onChangeText={setQuery} />
      )}
      {hasRecords && segment === 'history' && <HistoryHeader />}
    </View>
  );
  const emptyState = hasRecords ? (
    <EmptyState icon={SearchX} text={t('saved.noMatch')} />
  ) : (
    <EmptyRecordList segment={segment} status={status} />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenFrame title={t('tab.saved')} variant="tab">
        <RecordList records={records} actions={actions} header={header} emptyState={emptyState} />
        {dialog && (
          <RecordDialog
            {...dialog}
            initialTitle={unwrittenTitles[dialog.record.id] ?? dialog.record.title}
            actions={actions}
          />
        )}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm + SPACING.xs },
});
