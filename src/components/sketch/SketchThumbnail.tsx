import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { paintThumbnail, THUMBNAIL_SIDE } from '@/services/sketch/paintThumbnail';
import type { SolverId } from '@/services/solver/catalog/sections';
import { SIZE, usePalette } from '@/theme';

/** The small, unlabeled figure of a Geometry solver. The name beside it is its description. */
export function SketchThumbnail({ solverId }: { solverId: SolverId }): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={SIZE.thumbnail}
      height={SIZE.thumbnail}
      viewBox={`0 0 ${THUMBNAIL_SIDE} ${THUMBNAIL_SIDE}`}
      style={styles.thumbnail}
    >
      {paintThumbnail(solverId, palette).map((pathProps, index) => (
        <Path key={index} {...pathProps} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ thumbnail: { flexShrink: 0 } });
