import { expandBox } from '../box';
import { addPoints } from '../plane';
import type { GraphView } from './graphView';

/**
 * How the user has moved a graph from its opening view: scaled by `zoom` around the center of the
 * frame, then shifted by `x` and `y` dp.
 */
export interface Camera {
  readonly x: number;
  readonly y: number;
  readonly zoom: number;
}

export const HOME_CAMERA: Camera = { x: 0, y: 0, zoom: 1 };

/** View transforms are single-precision floats, which limits the range of the zoom. */
export const MIN_ZOOM = 1 / 64;
export const MAX_ZOOM = 256;

/** The factor of one step of a zoom button, a zoom key or a double tap. */
export const ZOOM_STEP = 2;

/** The dp that are drawn beyond each edge of the frame. */
export const OVERSCAN = 180;

/** Beyond this magnification of a drawing, its strokes and labels look out of proportion. */
const MAX_MAGNIFICATION = 1.4;

// The 'worklet' directives let gesture callbacks call these functions on the UI thread.

export function panCamera(camera: Camera, deltaX: number, deltaY: number): Camera {
  'worklet';
  return { x: camera.x + deltaX, y: camera.y + deltaY, zoom: camera.zoom };
}

/** The focus, in dp from the center of the frame, stays over the same point of the graph. */
export function zoomCamera(camera: Camera, factor: number, focusX: number, focusY: number): Camera {
  'worklet';
  const zoom = Math.min(Math.max(camera.zoom * factor, MIN_ZOOM), MAX_ZOOM);
  const appliedFactor = zoom / camera.zoom;
  return {
    x: focusX + (camera.x - focusX) * appliedFactor,
    y: focusY + (camera.y - focusY) * appliedFactor,
    zoom,
  };
}

/** Whether a drawing made for `drawn` no longer fills a frame of this size well under `current`. */
export function needsRedraw(
  drawn: Camera,
  current: Camera,
  width: number,
  height: number
): boolean {
  'worklet';
  const magnification = current.zoom / drawn.zoom;
  const shiftX = Math.abs(current.x - drawn.x * magnification);
  const shiftY = Math.abs(current.y - drawn.y * magnification);
  // A part of the overscan is kept in reserve for the time that the redraw takes.
  const usableOverscan = 0.75 * OVERSCAN;
  return (
    magnification > MAX_MAGNIFICATION ||
    (width / 2 + usableOverscan) * magnification - shiftX < width / 2 ||
    (height / 2 + usableOverscan) * magnification - shiftY < height / 2
  );
}

/** The view that `camera` makes of the opening view, with overscan. */
export function applyCamera({ viewport, frame }: GraphView, camera: Camera): GraphView {
  return {
    viewport: {
      modelCenter: viewport.modelCenter,
      screenCenter: addPoints(viewport.screenCenter, [camera.x, camera.y]),
      xScale: viewport.xScale * camera.zoom,
      yScale: viewport.yScale * camera.zoom,
    },
    frame,
    canvas: expandBox(frame, OVERSCAN),
  };
}
