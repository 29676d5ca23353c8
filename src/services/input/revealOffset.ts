/** A vertical extent, in the coordinates of the scrolled content. */
interface Extent {
  readonly top: number;
  readonly height: number;
}

/** The nearest scroll offset that shows `region`, or its top if it is taller than `viewport`. */
export function getRevealOffset(viewport: Extent, region: Extent): number {
  const minOffset = region.top + region.height - viewport.height;
  return Math.max(0, Math.min(region.top, Math.max(viewport.top, minOffset)));
}
