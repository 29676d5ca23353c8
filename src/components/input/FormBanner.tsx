import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sentence } from '@/components/formula/Sentence';
import { IssueNotice } from '@/components/mathField/IssueNotice';
import { useFormSelector } from '@/hooks/input/formStore';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { describeKnowns } from '@/services/input/knownsHint';
import { speakMessage } from '@/services/math/printing/speech';
import type { KnownsAnalysis } from '@/services/solver/core';
import { createStylesHook, RADIUS, SIZE, SPACING, usePalette } from '@/theme';
import { useKnownsAnalysis } from './KnownsProvider';
import { RedirectButton } from './RedirectButton';

/** What concerns the inputs together: an issue that no one field has, or the hint of mode `any`. */
export function FormBanner(): ReactNode {
  const styles = useStyles();
  const analysis = useKnownsAnalysis();
  const issue = useFormSelector(({ issues }) => issues.find(({ cellIds }) => cellIds.length === 0));
  if (!issue) return analysis && <KnownsHint analysis={analysis} />;
  return (
    <View style={[styles.banner, styles.issue]}>
      <IssueNotice issue={issue}>
        {issue.redirect && <RedirectButton request={issue.redirect} />}
      </IssueNotice>
    </View>
  );
}

function KnownsHint({ analysis }: { analysis: KnownsAnalysis }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const fields = useFormSelector(({ form }) => form.mode.fields);
  const message = describeKnowns(analysis, fields);
  useAnnouncement(speakMessage(message, usePrintOptions()));

  const Icon = analysis.isComplete ? CircleCheck : Lightbulb;
  return (
    <View role="status" style={[styles.banner, styles.hint]}>
      <Icon size={SIZE.smallIcon} color={analysis.isComplete ? palette.success : palette.primary} />
      <Sentence message={message} size="sm" style={styles.sentence} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  banner: {
    marginHorizontal: SPACING.md,
    marginVertical: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  issue: { borderWidth: 2, borderColor: palette.error, backgroundColor: palette.surface },
  hint: { flexDirection: 'row', gap: SPACING.sm, backgroundColor: palette.tint },
  sentence: { flex: 1 },
}));
