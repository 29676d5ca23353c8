import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/shared/ListRow';
import { ThemedDialog } from '@/components/shared/ThemedDialog';
import { ThemedText } from '@/components/shared/ThemedText';
import { useTranslate } from '@/hooks/useTranslate';
import { SIZE, usePalette } from '@/theme';
import LICENSES from '../../../assets/licenses.json';

/** The licenses of the bundled fonts and icons. Their legal texts are not translated. */
export function LicensesDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const palette = usePalette();
  const t = useTranslate();
  const [expandedTitle, setExpandedTitle] = useState<string | null>(null);
  const list = LICENSES.map(({ title, licenseName, text }, index) => {
    const isExpanded = title === expandedTitle;
    const Chevron = isExpanded ? ChevronUp : ChevronDown;
    return (
      <View key={title}>
        <ListRow
          aria-expanded={isExpanded}
          title={title}
          subtitle={licenseName}
          trailing={<Chevron size={SIZE.smallIcon} color={palette.muted} />}
          hasDivider={index > 0}
          onPress={() => setExpandedTitle(isExpanded ? null : title)}
        />
        {isExpanded && (
          <ThemedText size="xs" color="muted" accessibilityLanguage="en">
            {text}
          </ThemedText>
        )}
      </View>
    );
  });

  return (
    <ThemedDialog
      title={t('settings.licenses')}
      actions={[{ label: t('common.close'), onPress: onDismiss }]}
      onDismiss={onDismiss}
      list={list}
    />
  );
}
