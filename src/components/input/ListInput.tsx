import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { FRAME_INSET } from '@/components/mathField/MathField';
import { ActionButton } from '@/components/shared/ActionButton';
import { IconButton } from '@/components/shared/IconButton';
import { useFieldCells, useFormStore } from '@/hooks/input/formStore';
import { useKeypadContext } from '@/hooks/keypad/keypadController';
import { useTranslate } from '@/hooks/useTranslate';
import { appendListItem, listCells, removeListItem } from '@/services/input/drafts';
import { createMessage } from '@/services/math';
import type { ListField } from '@/services/solver/core';
import { createStylesHook, RADIUS, SIZE, SPACING } from '@/theme';
import { CellGroup } from './CellGroup';
import { CellInput } from './CellInput';
import { FieldLabel } from './FieldLabel';
import { getCellWidth, useFormWidth, useHasOverlongText, useMaxColumnCount } from './gridMetrics';

const REMOVE_BUTTON_WIDTH = SIZE.touchTarget - FRAME_INSET;

export function ListInput({ field }: { field: ListField }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { keypad } = useKeypadContext();
  const formStore = useFormStore();
  const { editDrafts } = formStore.getState();
  const cells = useFieldCells(field);
  const formWidth = useFormWidth();
  const columnWidth = getCellWidth(formWidth, Math.min(useMaxColumnCount(), 2));
  const isRemovable = cells.length > field.minCount;
  const reservedWidth = isRemovable ? REMOVE_BUTTON_WIDTH : 0;
  const width = useHasOverlongText(cells, columnWidth - reservedWidth) ? formWidth : columnWidth;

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
          reservedWidth={reservedWidth}
          accessory={
            isRemovable && (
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
  removeButton: { marginVertical: -SPACING.xs, marginLeft: -SPACING.xs, marginRight: -FRAME_INSET },
  addButton: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.md,
    borderColor: palette.outline,
  },
}));
