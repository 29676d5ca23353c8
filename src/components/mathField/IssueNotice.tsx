import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sentence } from '@/components/formula/Sentence';
import { ActionButton } from '@/components/shared/ActionButton';
import { ThemedText } from '@/components/shared/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { speakMessage } from '@/services/math/printing/speech';
import type { ReadIssue } from '@/services/math/reader/readError';
import type { TextRange } from '@/services/math/reader/token';
import { createStylesHook, SIZE, SPACING, usePalette } from '@/theme';

/** The characters shown on each side of the fault. */
const EXCERPT_CONTEXT_LENGTH = 14;

interface IssueNoticeProps {
  issue: ReadIssue;
  /** The typed text that `issue.range` refers to. */
  text?: string;
  /** Receives the whole text with the chosen meaning of an ambiguous number. */
  onChangeText?: (text: string) => void;
  children?: ReactNode;
}

/** Says what is wrong with an input and where, and announces it. */
export function IssueNotice({
  issue,
  text = '',
  onChangeText,
  children,
}: IssueNoticeProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { message, range, interpretations } = issue;
  useAnnouncement(speakMessage(message, usePrintOptions()));

  const hasExcerpt = range && !interpretations && range.end - range.start < text.trim().length;
  return (
    <View style={styles.notice}>
      <View role="alert" accessible style={styles.row}>
        <CircleAlert size={SIZE.smallIcon} color={palette.error} />
        <View style={styles.fill}>
          <Sentence message={message} size="sm" color="error" />
          {hasExcerpt && <Excerpt text={text} range={range} />}
        </View>
      </View>
      {interpretations && (
        <View style={styles.row}>
          {interpretations.map((interpretation) => (
            <ActionButton
              key={interpretation.label}
              variant="tonal"
              label={interpretation.label}
              onPress={() => onChangeText?.(interpretation.text)}
              style={styles.interpretation}
            />
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

function Excerpt({ text, range }: { text: string; range: TextRange }): ReactNode {
  const styles = useStyles();
  const start = Math.max(0, range.start - EXCERPT_CONTEXT_LENGTH);
  const end = range.end + EXCERPT_CONTEXT_LENGTH;
  return (
    <ThemedText aria-hidden color="muted">
      {start > 0 && '…'}
      {text.slice(start, range.start)}
      <ThemedText weight="bold" color="onDestructive" style={styles.fault}>
        {` ${text.slice(range.start, range.end)} `}
      </ThemedText>
      {text.slice(range.end, end)}
      {end < text.length && '…'}
    </ThemedText>
  );
}

const useStyles = createStylesHook((palette) => ({
  notice: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1, gap: SPACING.xs },
  interpretation: { flex: 1, minHeight: SIZE.touchTarget },
  fault: { backgroundColor: palette.destructive },
}));
