import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { EmptyState } from '@/components/shared/EmptyState';
import type { RecordSegment } from '@/hooks/saved/useRecordList';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReadStatus } from '@/services/storage/storedKey';
import { useStoreSelector } from '@/store/StoreProvider';
import { SPACING, usePalette } from '@/theme';

interface EmptyRecordListProps {
  segment: RecordSegment;
  status: ReadStatus;
}

/** What a segment without records shows: that it is loading, has failed to load, or is empty. */
export function EmptyRecordList({ segment, status }: EmptyRecordListProps): ReactNode {
  const t = useTranslate();
  const palette = usePalette();
  const navigation = useNavigation();
  const loadStoredData = useStoreSelector((state) => state.loadStoredData);

  switch (status) {
    case 'loading':
      return (
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label={t('saved.loading')}
          size="large"
          color={palette.primary}
          style={styles.spinner}
        />
      );
    case 'failed':
      return (
        <EmptyState icon={TriangleAlert} text={t('saved.readFailed')}>
          <ActionButton variant="tonal" label={t('saved.retry')} onPress={loadStoredData} />
        </EmptyState>
      );
    case 'ready':
      return (
        <EmptyState
          icon={segment === 'saved' ? Bookmark : Clock}
          text={segment === 'saved' ? t('saved.emptySaved') : t('saved.emptyHistory')}
        >
          <ActionButton
            variant="tonal"
            label={t('saved.browseTopics')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Topics' })}
          />
        </EmptyState>
      );
  }
}

const styles = StyleSheet.create({ spinner: { paddingVertical: SPACING.xxl } });
