import type { Size } from './photo-size';

interface Point {
  readonly x: number;
  readonly y: number;
}

/** How much a page is enlarged, and how far its middle is from the middle of its frame. */
interface Zoom extends Point {
  readonly scale: number;
}

export const WHOLE_PAGE: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Stops where the page's edge would come into the frame. */
export function dragged({ scale, x, y }: Zoom, by: Point, frame: Size): Zoom {
  'worklet';
  const roomX = (frame.width * (scale - 1)) / 2;
  const roomY = (frame.height * (scale - 1)) / 2;
  return {
    scale,
    x: Math.min(roomX, Math.max(-roomX, x + by.x)),
    y: Math.min(roomY, Math.max(-roomY, y + by.y)),
  };
}

/** Whatever is under the focus, a point of the frame, stays under it. */
export function zoomed(zoom: Zoom, factor: number, focus: Point, frame: Size): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const shift = {
    x: (frame.width / 2 + zoom.x - focus.x) * growth,
    y: (frame.height / 2 + zoom.y - focus.y) * growth,
  };
  return dragged({ ...zoom, scale }, shift, frame);
}
