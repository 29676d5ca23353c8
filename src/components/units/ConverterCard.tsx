import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Formula } from '@/components/formula/Formula';
import { InputRegion } from '@/components/mathField/InputRegion';
import { IssueNotice } from '@/components/mathField/IssueNotice';
import { MathInput } from '@/components/mathField/MathInput';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ThemedText } from '@/components/shared/ThemedText';
import { useKeypadContext } from '@/hooks/keypad/keypadController';
import { useAmountSize } from '@/hooks/units/useAmountSize';
import type { UnitConverter } from '@/hooks/units/useUnitConverter';
import { useTranslate } from '@/hooks/useTranslate';
import type { Expr, MessageKey } from '@/services/math';
import { createStylesHook, SPACING } from '@/theme';
import { ResultButton } from './ResultButton';
import { UnitButton } from './UnitButton';

const AMOUNT_INPUT_ID = 'amount';

/** The next key press usually resolves these issues, so they are not shown during typing. */
const INCOMPLETE_TEXT_KEYS: readonly MessageKey[] = [
  'reader.missingAfter',
  'reader.unclosedBracket',
];

/** The amount and its result, each with its unit. It must be inside a KeypadArea. */
export function ConverterCard({ converter }: { converter: UnitConverter }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { keypad } = useKeypadContext();
  const isTyping = useStore(keypad.store, (state) => state.activeId === AMOUNT_INPUT_ID);
  const { text, isSample, setText, from, to, conversion, issue, selectUnit, swapUnits } = converter;
  const inputSize = useAmountSize(text || t('units.amount'));
  const isIssueVisible = issue && !(isTyping && INCOMPLETE_TEXT_KEYS.includes(issue.message.key));

  return (
    <InputRegion>
      <Card>
        <View style={styles.row}>
          <MathInput
            inputId={AMOUNT_INPUT_ID}
            accessibilityLabel={t('units.amount')}
            placeholder={isSample ? text : t('units.amount')}
            size={inputSize}
            weight="bold"
            value={isSample ? '' : text}
            onChangeText={setText}
          />
          <UnitButton side="from" unit={from} onSelectUnit={selectUnit} />
        </View>
        {isIssueVisible && (
          <View style={styles.issue}>
            <IssueNotice issue={issue} text={text} onChangeText={setText} />
          </View>
        )}
        <View style={[styles.row, styles.swapRow]}>
          <View style={styles.rule} />
          <IconButton
            icon={ArrowUpDown}
            color="primary"
            accessibilityLabel={t('units.swap')}
            onPress={swapUnits}
            style={styles.swapButton}
          />
          <View style={styles.rule} />
        </View>
        <View style={styles.row}>
          <View role="status" style={styles.result}>
            {conversion ? (
              <ResultButton result={conversion.result} unit={to} isAnnounced={isTyping} />
            ) : (
              <ThemedText aria-hidden size="xxl" color="muted">
                –
              </ThemedText>
            )}
          </View>
          <UnitButton side="to" unit={to} onSelectUnit={selectUnit} />
        </View>
        {conversion && !isPlainNumber(conversion.amount.expr) && (
          <View style={styles.preview}>
            <Formula expr={conversion.equation} />
          </View>
        )}
      </Card>
    </InputRegion>
  );
}

function isPlainNumber(expr: Expr): boolean {
  return (expr.kind === 'negation' ? expr.operand : expr).kind === 'number';
}

const useStyles = createStylesHook((palette) => ({
  issue: { paddingVertical: SPACING.sm },
  preview: { marginTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swapRow: { zIndex: 1, marginVertical: -SPACING.xs, pointerEvents: 'box-none' },
  swapButton: { backgroundColor: palette.tint },
  rule: { flex: 1, height: 1, backgroundColor: palette.divider },
  result: { flex: 1 },
}));
