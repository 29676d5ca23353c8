import type { LucideIcon } from 'lucide-react-native';
import Braces from 'lucide-react-native/icons/braces';
import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Divide from 'lucide-react-native/icons/divide';
import Equal from 'lucide-react-native/icons/equal';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Shapes from 'lucide-react-native/icons/shapes';
import Spline from 'lucide-react-native/icons/spline';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SectionId } from '@/services/solver/catalog/sections';
import { RADIUS, SIZE, useActiveColorScheme } from '@/theme';
import { SECTION_COLORS } from '@/theme/sectionColors';

/** 12% opacity, as the alpha digits of a hex color. */
const BACKGROUND_ALPHA = '1F';

const SECTION_ICONS: Readonly<Record<SectionId, LucideIcon>> = {
  geometry: Shapes,
  equations: Equal,
  'analytic-geometry': LocateFixed,
  'quadratic-function': Spline,
  'linear-function': TrendingUp,
  'linear-system': Braces,
  'circle-equation': CircleDot,
  sequences: ChartColumns,
  algebra: Divide,
  vectors: MoveUpRight,
};

export function SectionBadge({ sectionId }: { sectionId: SectionId }): ReactNode {
  const color = SECTION_COLORS[sectionId][useActiveColorScheme()];
  const Icon = SECTION_ICONS[sectionId];
  return (
    <View style={[styles.badge, { backgroundColor: color + BACKGROUND_ALPHA }]}>
      <Icon size={SIZE.icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZE.thumbnail,
    height: SIZE.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
