import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DrawingCanvas } from '@/components/drawing/DrawingCanvas';
import { useGraphCamera } from '@/hooks/graph/useGraphCamera';
import { useLabelSettings } from '@/hooks/useLabelSettings';
import type { Size } from '@/services/drawing/box';
import { applyCamera, OVERSCAN } from '@/services/drawing/graph/camera';
import { describeGraph } from '@/services/drawing/graph/describeGraph';
import { frameGraph } from '@/services/drawing/graph/graphView';
import { layoutGraph } from '@/services/drawing/graph/layoutGraph';
import type { GraphSpec } from '@/services/solver/core';
import { GraphSurface } from './GraphSurface';
import { getZoomButtonsBox, ZoomButtons } from './ZoomButtons';

interface GraphExplorerProps {
  graph: GraphSpec;
  size: Size;
}

/**
 * A graph that can be panned and zoomed. A gesture only transforms the finished drawing, on the UI
 * thread. The drawing carries the inverse of the camera that it was made for, so that a redraw
 * changes both in one commit and nothing jumps.
 */
export function GraphExplorer({ graph, size }: GraphExplorerProps): ReactNode {
  const settings = useLabelSettings();
  const isNumberLine = graph.axes === 'numberLine';
  const { liveCamera, drawnCamera, gesture, updateCamera } = useGraphCamera(size, isNumberLine);

  const description = useMemo(
    () => describeGraph(graph, false, settings.printOptions),
    [graph, settings]
  );
  const shapes = useMemo(() => {
    const view = applyCamera(frameGraph(graph, size), drawnCamera);
    return layoutGraph(graph, view, { ...settings, reservedBoxes: [getZoomButtonsBox(size)] });
  }, [graph, size, drawnCamera, settings]);

  const liveStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveCamera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  const inverseTransform = [
    { scale: 1 / drawnCamera.zoom },
    { translateX: -drawnCamera.x },
    { translateY: -drawnCamera.y },
  ];

  return (
    <>
      <GraphSurface description={description} updateCamera={updateCamera}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View style={[styles.canvas, liveStyle]}>
              <View style={{ transform: inverseTransform }}>
                <DrawingCanvas shapes={shapes} {...size} margin={OVERSCAN} />
              </View>
            </Animated.View>
          </View>
        </GestureDetector>
      </GraphSurface>
      <ZoomButtons zoom={drawnCamera.zoom} updateCamera={updateCamera} />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN, pointerEvents: 'none' },
});
