import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/shared/ListCard';
import { SectionHeading } from '@/components/shared/SectionHeading';
import type { UnitConverter } from '@/hooks/units/useUnitConverter';
import { useTranslate } from '@/hooks/useTranslate';
import type { Conversion } from '@/services/units/convertAmount';
import { listUnits } from '@/services/units/unitTable';
import { SPACING } from '@/theme';
import { ConversionContext, ConversionRow } from './ConversionRow';

interface ConversionTableProps {
  conversion: Conversion;
  onSelectUnit: UnitConverter['selectUnit'];
}

/** The amount in every unit of its category. A press on a row makes that unit the target. */
export function ConversionTable({ conversion, onSelectUnit }: ConversionTableProps): ReactNode {
  const t = useTranslate();
  const { to } = conversion;
  return (
    <ConversionContext value={conversion}>
      <View>
        <SectionHeading style={styles.heading}>{t('units.tableHeading')}</SectionHeading>
        <ListCard role="radiogroup" aria-label={t('units.tableHeading')}>
          {listUnits(to.category).map((unit, index) => (
            <ConversionRow
              key={unit.id}
              unit={unit}
              isTarget={unit === to}
              hasDivider={index > 0}
              onSelectUnit={onSelectUnit}
            />
          ))}
        </ListCard>
      </View>
    </ConversionContext>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.xs } });
