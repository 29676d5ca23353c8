import { useEffect, useRef, type CSSProperties, type KeyboardEvent, type ReactNode } from 'react';
import {
  HOME_CAMERA,
  panCamera,
  ZOOM_STEP,
  zoomCamera,
  type Camera,
} from '@/services/drawing/graph/camera';
import type { GraphSurfaceProps } from './GraphSurface';

/** In dp. */
const KEY_PAN_DISTANCE = 48;

/** The wheel distance, in pixels, that doubles the zoom. A trackpad pinch reports smaller ones. */
const WHEEL_DOUBLING_DISTANCE = 350;
const PINCH_DOUBLING_DISTANCE = 100;

const KEY_ACTIONS: Readonly<Record<string, ((camera: Camera) => Camera) | undefined>> = {
  ArrowLeft: (camera) => panCamera(camera, KEY_PAN_DISTANCE, 0),
  ArrowRight: (camera) => panCamera(camera, -KEY_PAN_DISTANCE, 0),
  ArrowUp: (camera) => panCamera(camera, 0, KEY_PAN_DISTANCE),
  ArrowDown: (camera) => panCamera(camera, 0, -KEY_PAN_DISTANCE),
  '+': (camera) => zoomCamera(camera, ZOOM_STEP, 0, 0),
  '-': (camera) => zoomCamera(camera, 1 / ZOOM_STEP, 0, 0),
  Home: () => HOME_CAMERA,
};

const STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  borderRadius: 'inherit',
  outlineOffset: -2,
};

/** Adds the mouse wheel and the keyboard, which a phone lacks. */
export function GraphSurface({
  description,
  updateCamera,
  children,
}: GraphSurfaceProps): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const element = elementRef.current;
    if (element === null) return;
    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top, width, height } = element.getBoundingClientRect();
      const doublingDistance = event.ctrlKey ? PINCH_DOUBLING_DISTANCE : WHEEL_DOUBLING_DISTANCE;
      const factor = 2 ** (-event.deltaY / doublingDistance);
      const focusX = event.clientX - left - width / 2;
      const focusY = event.clientY - top - height / 2;
      updateCamera((camera) => zoomCamera(camera, factor, focusX, focusY));
    };
    // React's own wheel listener is passive, so it could not prevent the browser's page zoom.
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [updateCamera]);

  function handleKeyDown(event: KeyboardEvent): void {
    const action = KEY_ACTIONS[event.key];
    if (action === undefined || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    updateCamera(action);
  }

  return (
    <div
      ref={elementRef}
      role="img"
      aria-label={description}
      tabIndex={0}
      onKeyDown={handleKeyDown}
      style={STYLE}
    >
      {children}
    </div>
  );
}
