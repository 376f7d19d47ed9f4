export const MAX_SCALE = 6;

interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's centre from the viewport's. */
export interface Zoom extends Point {
  scale: number;
}

export const initialZoom: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the image by `change`, as far as its edges allow. */
export function panZoom(
  { scale, x, y }: Zoom,
  change: Point,
  viewport: Size,
): Zoom {
  const limitX = (viewport.width * (scale - 1)) / 2;
  const limitY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + change.x, -limitX, limitX),
    y: clampValue(y + change.y, -limitY, limitY),
  };
}

/** Multiplies the scale by `factor`. The content under `focus`, in viewport coordinates, stays in position. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: Point,
  viewport: Size,
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x + viewport.width / 2 - focus.x) * growth,
    y: (zoom.y + viewport.height / 2 - focus.y) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, change, viewport);
}
