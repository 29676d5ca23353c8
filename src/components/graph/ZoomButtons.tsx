import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import type { GraphCamera } from '@/hooks/graph/useGraphCamera';
import { useTranslate } from '@/hooks/useTranslate';
import type { Box, Size } from '@/services/drawing/box';
import {
  HOME_CAMERA,
  MAX_ZOOM,
  MIN_ZOOM,
  ZOOM_STEP,
  zoomCamera,
} from '@/services/drawing/graph/camera';
import { createStylesHook, SIZE, SPACING } from '@/theme';

interface ZoomButtonsProps {
  zoom: number;
  updateCamera: GraphCamera['updateCamera'];
}

const BUTTON_COUNT = 3;
const BUTTON_PITCH = SIZE.touchTarget + SPACING.sm;

/** Leaves room for the tick labels on the bottom edge while the x-axis is out of view. */
const BOTTOM_INSET = SPACING.lg;

/** Floats over the bottom right corner of the graph. */
export const ZoomButtons = memo(function ZoomButtons({
  zoom,
  updateCamera,
}: ZoomButtonsProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        accessibilityLabel={t('graph.zoomOut')}
        color="primary"
        disabled={zoom <= MIN_ZOOM}
        onPress={() => updateCamera((camera) => zoomCamera(camera, 1 / ZOOM_STEP, 0, 0))}
        style={styles.button}
      />
      <IconButton
        icon={Plus}
        accessibilityLabel={t('graph.zoomIn')}
        color="primary"
        disabled={zoom >= MAX_ZOOM}
        onPress={() => updateCamera((camera) => zoomCamera(camera, ZOOM_STEP, 0, 0))}
        style={styles.button}
      />
      <IconButton
        icon={LocateFixed}
        accessibilityLabel={t('graph.reset')}
        color="primary"
        onPress={() => updateCamera(() => HOME_CAMERA)}
        style={styles.button}
      />
    </View>
  );
});

/** The part of a graph of this size that the buttons cover. */
export function getZoomButtonsBox({ width, height }: Size): Box {
  const minX = width - BUTTON_COUNT * BUTTON_PITCH;
  const maxY = height - BOTTOM_INSET;
  return { minX, minY: maxY - SIZE.touchTarget, maxX: width, maxY };
}

const useStyles = createStylesHook((palette) => ({
  row: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: BOTTOM_INSET,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  button: { backgroundColor: palette.tint },
}));
