import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { RecordActions } from '@/hooks/saved/useRecordActions';
import { useRecordDateFormatter } from '@/hooks/saved/useRecordDateFormatter';
import type { SolveRecord } from '@/store/helpers/entrySchemas';
import { SPACING } from '@/theme';
import { RecordRow } from './RecordRow';
import type { SwipeableRef } from './SwipeableRow';

interface RecordListProps {
  records: readonly SolveRecord[];
  actions: RecordActions;
  /** Scrolls with the rows, which leaves them the whole height of a landscape screen. */
  header: ReactElement;
  emptyState: ReactElement;
}

/** It has its own gesture root, so that the gesture libraries stay out of the app's start-up. */
export function RecordList({ records, actions, header, emptyState }: RecordListProps): ReactNode {
  const formatDate = useRecordDateFormatter();
  const openRowRef = useRef<SwipeableRef>(null);

  const closeOtherRow = useCallback((rowRef: SwipeableRef) => {
    if (openRowRef.current !== rowRef) openRowRef.current?.current?.close();
    openRowRef.current = rowRef;
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <FlatList
        data={records}
        keyExtractor={(record) => record.id}
        renderItem={({ item: record }) => (
          <RecordRow
            record={record}
            actions={actions}
            formatDate={formatDate}
            onSwipeStart={closeOtherRow}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { paddingHorizontal: SPACING.md },
});
