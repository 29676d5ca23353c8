import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeypadContext } from '@/components/keypad/keypadController';
import { ActionButton } from '@/components/shared/ActionButton';
import { IconButton } from '@/components/shared/IconButton';
import { appendListItem, getFieldTexts, listCells, removeListItem } from '@/services/input/drafts';
import { createMessage } from '@/services/math';
import type { ListField } from '@/services/solver/core';
import { createStylesHook, RADIUS, SPACING } from '@/theme';
import { CellGroup } from './CellGroup';
import { CellInput } from './CellInput';
import { FieldLabel } from './FieldLabel';
import { useFieldCells, useFormSelector, useFormStore } from './formStore';
import { getCellWidth, useFormWidth, useMaxColumnCount } from './gridMetrics';

/** A longer item does not fit into half a row beside its remove button. */
const MAX_SHORT_ITEM_LENGTH = 6;

export function ListInput({ field }: { field: ListField }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { keypad } = useKeypadContext();
  const formStore = useFormStore();
  const { editDrafts } = formStore.getState();
  const cells = useFieldCells(field);
  const hasLongItem = useFormSelector(({ form }) =>
    getFieldTexts(field, form.drafts).some((text) => text.length > MAX_SHORT_ITEM_LENGTH)
  );
  const columnCount = Math.min(useMaxColumnCount(), hasLongItem ? 1 : 2);
  const width = getCellWidth(useFormWidth(), columnCount);

  function addItem(): void {
    editDrafts((drafts) => appendListItem(field, drafts));
    keypad.focusInput(listCells(field, formStore.getState().form.drafts)[cells.length].id);
  }

  return (
    <CellGroup cells={cells} heading={<FieldLabel field={field} variant="heading" />}>
      {cells.map((cell, index) => (
        <CellInput
          key={cell.id}
          field={field}
          cell={cell}
          name={createMessage('input.listItemName', { position: index + 1 })}
          width={width}
          accessory={
            cells.length > field.minCount && (
              <IconButton
                icon={X}
                color="muted"
                accessibilityLabel={t('input.removeItem', { position: index + 1 })}
                onPress={() => editDrafts((drafts) => removeListItem(field, drafts, index))}
                style={styles.removeButton}
              />
            )
          }
        />
      ))}
      {cells.length < field.maxCount && (
        <ActionButton
          variant="plain"
          icon={Plus}
          label={t('input.addItem')}
          onPress={addItem}
          style={[styles.addButton, { width }]}
        />
      )}
    </CellGroup>
  );
}

const useStyles = createStylesHook((palette) => ({
  // The full-size target reaches over the padding and the border of its frame.
  removeButton: { marginVertical: -SPACING.xs, marginLeft: -SPACING.xs, marginRight: -14 },
  addButton: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.md,
    borderColor: palette.outline,
  },
}));
