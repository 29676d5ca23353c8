import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasCompactHeight } from '@/hooks/useHasCompactHeight';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, SIZE, SPACING } from '@/theme';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

/** The header does not scroll, so a title follows the system font size only up to this factor. */
const MAX_TITLE_FONT_SCALE = 1.25;

interface ScreenFrameProps {
  title: string;
  /** A `tab` has a large title. A `stack` screen has a back button. */
  variant: 'tab' | 'stack';
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  maxWidth?: number;
  children?: ReactNode;
}

/** The header and the centered column of a screen. The content handles the bottom inset. */
export function ScreenFrame({
  title,
  variant,
  actions,
  maxWidth = SIZE.readableWidth,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = variant === 'tab';
  const isCompact = useHasCompactHeight();
  const hasLargeTitle = isTab && !isCompact;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.column, { maxWidth }]}>
        <View
          style={[styles.header, isTab && styles.tabHeader, hasLargeTitle && styles.largeHeader]}
        >
          {!isTab && (
            <IconButton
              icon={ArrowLeft}
              accessibilityLabel={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <ThemedText
            role="heading"
            size={hasLargeTitle ? 'xxl' : 'lg'}
            weight={isTab ? 'bold' : 'semiBold'}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={[styles.title, !isTab && styles.stackTitle]}
          >
            {title}
          </ThemedText>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: palette.background },
  column: { flex: 1, width: '100%' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs },
  tabHeader: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  largeHeader: { paddingTop: SPACING.lg },
  title: { flex: 1, minWidth: 0 },
  // One line stays within the height of the back button, so only a wrapped title gains space.
  stackTitle: { paddingVertical: SPACING.sm },
}));
