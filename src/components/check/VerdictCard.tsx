import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sentence } from '@/components/formula/Sentence';
import { ActionButton } from '@/components/shared/ActionButton';
import { Card } from '@/components/shared/Card';
import { SpringIn } from '@/components/shared/SpringIn';
import { ThemedText } from '@/components/shared/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import type { Message } from '@/services/math';
import { speakMessage } from '@/services/math/printing/speech';
import { SIZE, SPACING, usePalette } from '@/theme';

interface VerdictCardProps {
  kind: 'correct' | 'incorrect';
  messages: readonly Message[];
  onWalkThrough: () => void;
  onShowSolution: () => void;
}

const APPEARANCES = {
  correct: { Icon: CircleCheck, color: 'success' },
  incorrect: { Icon: Lightbulb, color: 'accent' },
} as const;

export function VerdictCard({
  kind,
  messages,
  onWalkThrough,
  onShowSolution,
}: VerdictCardProps): ReactNode {
  const t = useTranslate();
  const palette = usePalette();
  const printOptions = usePrintOptions();
  const { Icon, color } = APPEARANCES[kind];
  const heading = t(`check.heading.${kind}`);
  useAnnouncement(
    [heading, ...messages.map((message) => speakMessage(message, printOptions))].join('\n')
  );

  return (
    <SpringIn>
      <Card style={[styles.card, { borderColor: palette[color] }]}>
        <View role="status" style={styles.messages}>
          <View style={styles.heading}>
            <Icon size={SIZE.icon} color={palette[color]} />
            <ThemedText size="lg" weight="semiBold" color={color} style={styles.headingText}>
              {heading}
            </ThemedText>
          </View>
          {messages.map((message) => (
            <Sentence key={message.key} message={message} />
          ))}
        </View>
        {kind === 'incorrect' && (
          <ActionButton
            variant="tonal"
            icon={Footprints}
            label={t('check.walkThrough')}
            onPress={onWalkThrough}
          />
        )}
        <ActionButton
          variant={kind === 'correct' ? 'tonal' : 'plain'}
          label={t('check.showSolution')}
          onPress={onShowSolution}
        />
      </Card>
    </SpringIn>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    borderWidth: 2,
    gap: SPACING.xs,
  },
  messages: { gap: SPACING.xs, marginBottom: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headingText: { flex: 1 },
});
