import { startTransition, useCallback, useMemo, useState } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/services/drawing/box';
import {
  HOME_CAMERA,
  needsRedraw,
  panCamera,
  ZOOM_STEP,
  zoomCamera,
  type Camera,
} from '@/services/drawing/graph/camera';

export interface GraphCamera {
  /** Follows the fingers on the UI thread. */
  readonly liveCamera: SharedValue<Camera>;
  /** The camera that React draws the graph for. It catches up with `liveCamera` now and then. */
  readonly drawnCamera: Camera;
  readonly gesture: SimultaneousGesture;
  /** Moves the camera for a button, a key or the mouse wheel, and redraws at once. */
  readonly updateCamera: (update: (camera: Camera) => Camera) => void;
}

/** In dp. Two quick drags are not a double tap. */
const MAX_TAP_DISTANCE = 20;

/** The camera of a full-screen graph of `size`. A number line moves only sideways. */
export function useGraphCamera({ width, height }: Size, isNumberLine: boolean): GraphCamera {
  const liveCamera = useSharedValue(HOME_CAMERA);
  const requestedCamera = useSharedValue(HOME_CAMERA);
  const [drawnCamera, setDrawnCamera] = useState(HOME_CAMERA);

  // As a transition, a redraw yields to the frames of a gesture that is still in progress.
  const redrawGraph = useCallback(
    (camera: Camera) => startTransition(() => setDrawnCamera(camera)),
    []
  );

  const moveCamera = useCallback(
    (target: Camera, forcesRedraw: boolean): void => {
      'worklet';
      const camera = isNumberLine ? { x: target.x, y: 0, zoom: target.zoom } : target;
      liveCamera.set(camera);
      if (forcesRedraw || needsRedraw(requestedCamera.get(), camera, width, height)) {
        requestedCamera.set(camera);
        scheduleOnRN(redrawGraph, camera);
      }
    },
    [liveCamera, requestedCamera, redrawGraph, isNumberLine, width, height]
  );

  const gesture = useMemo(() => {
    const zoomAround = (factor: number, x: number, y: number): Camera => {
      'worklet';
      return zoomCamera(liveCamera.get(), factor, x - width / 2, y - height / 2);
    };
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        moveCamera(panCamera(liveCamera.get(), changeX, changeY), false);
      })
      .onEnd(() => moveCamera(liveCamera.get(), true));
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        moveCamera(zoomAround(scaleChange, focalX, focalY), false);
      })
      .onEnd(() => moveCamera(liveCamera.get(), true));
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => moveCamera(zoomAround(ZOOM_STEP, x, y), true));
    // On the web each gesture measures the view, which is slow once `pan` has moved the drawing.
    return Gesture.Simultaneous(doubleTap, pinch, pan);
  }, [liveCamera, moveCamera, width, height]);

  const updateCamera = useCallback(
    (update: (camera: Camera) => Camera) => moveCamera(update(liveCamera.get()), true),
    [liveCamera, moveCamera]
  );

  return { liveCamera, drawnCamera, gesture, updateCamera };
}
