import { memo, type ReactNode } from 'react';
import { ChipRow } from '@/components/shared/ChipRow';
import { useTranslate } from '@/hooks/useTranslate';
import { UNIT_CATEGORIES, type UnitCategory } from '@/services/units/unitTable';

interface CategoryChipsProps {
  category: UnitCategory;
  onSelect: (category: UnitCategory) => void;
}

export const CategoryChips = memo(function CategoryChips({
  category,
  onSelect,
}: CategoryChipsProps): ReactNode {
  const t = useTranslate();
  return (
    <ChipRow
      accessibilityLabel={t('units.categories')}
      options={UNIT_CATEGORIES.map((id) => ({ id, label: t(`units.category.${id}`) }))}
      selectedId={category}
      onSelect={onSelect}
    />
  );
});
