import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemedText } from '@/components/shared/ThemedText';
import { useHasCompactHeight } from '@/hooks/useHasCompactHeight';
import { useTranslate } from '@/hooks/useTranslate';
import { SavedScreen } from '@/screens/SavedScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TopicsScreen } from '@/screens/TopicsScreen';
import { UnitsScreen } from '@/screens/UnitsScreen';
import { createStylesHook, RADIUS, SIZE, SPACING, usePalette } from '@/theme';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import type { TabParams } from './types';

const BAR_HEIGHT = 68;
const COMPACT_BAR_HEIGHT = 52;

/** Four labels share one line, so they follow the system font size only up to this factor. */
const MAX_LABEL_FONT_SCALE = 1.25;

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const isCompact = useHasCompactHeight();

  function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
    return {
      title,
      tabBarAccessibilityLabel: title,
      tabBarIcon: ({ focused, color }) => (
        <View style={[styles.icon, styles.indicator, focused && styles.activeIndicator]}>
          <Icon size={SIZE.smallIcon} color={color} />
        </View>
      ),
      tabBarLabel: ({ focused }) => (
        <ThemedText
          size="xs"
          weight={focused ? 'semiBold' : 'regular'}
          color={focused ? 'primary' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={isCompact ? styles.labelBesideIcon : styles.labelBelowIcon}
        >
          {title}
        </ThemedText>
      ),
    };
  }

  return (
    <Tabs.Navigator
      screenLayout={({ children }) => (
        <ScreenErrorBoundary variant="tab">{children}</ScreenErrorBoundary>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: isCompact ? 'beside-icon' : 'below-icon',
        tabBarStyle: { height: (isCompact ? COMPACT_BAR_HEIGHT : BAR_HEIGHT) + insets.bottom },
        tabBarItemStyle: styles.item,
        tabBarIconStyle: [styles.icon, isCompact && styles.iconBesideLabel],
      }}
    >
      <Tabs.Screen
        name="Topics"
        getComponent={() => TopicsScreen}
        options={createTabOptions(t('tab.topics'), Shapes)}
      />
      <Tabs.Screen
        name="Units"
        getComponent={() => UnitsScreen}
        options={createTabOptions(t('tab.units'), Ruler)}
      />
      <Tabs.Screen
        name="Saved"
        getComponent={() => SavedScreen}
        options={createTabOptions(t('tab.saved'), Bookmark)}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={createTabOptions(t('tab.settings'), Settings)}
      />
    </Tabs.Navigator>
  );
}

const useStyles = createStylesHook((palette) => ({
  // Sized by content, so that a long label takes width from the other tabs and is not truncated.
  item: { flex: undefined, flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  icon: { width: 56, height: 32 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
  },
  activeIndicator: { backgroundColor: palette.tint },
  iconBesideLabel: { marginVertical: SPACING.xs },
  labelBelowIcon: { marginTop: SPACING.xs },
  labelBesideIcon: { marginStart: SPACING.xs },
}));
