import type { TFunction } from 'i18next';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { RecordActions } from '@/hooks/saved/useRecordActions';
import type { SolveRecord } from '@/store/helpers/entrySchemas';
import type { RowAction } from './SwipeableRow';

/** What both the swipe and the menu offer for `record`. */
export function listRowActions(
  record: SolveRecord,
  actions: RecordActions,
  t: TFunction
): RowAction[] {
  return [
    {
      label: record.saved ? t('saved.rename') : t('saved.save'),
      icon: record.saved ? Pencil : Bookmark,
      onPress: () => actions.openDialog({ record, view: 'title' }),
    },
    {
      label: t('saved.delete'),
      icon: Trash2,
      isDestructive: true,
      onPress: () => actions.deleteWithUndo(record),
    },
  ];
}
