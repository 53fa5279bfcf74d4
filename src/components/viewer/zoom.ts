export const MIN_ZOOM = 1;
export const MAX_ZOOM = 6;
export const ZOOM_STEP = 1.5;
export const DOUBLE_TAP_ZOOM = 2.5;

export type Size = { width: number; height: number };

/** Measured from the centre of the frame, which is where views scale from. */
export type Point = { x: number; y: number };

/** How far the picture is enlarged, and where its centre is. */
export type Framing = Point & { zoom: number };

export const CENTRE: Point = { x: 0, y: 0 };
export const WHOLE_PICTURE: Framing = { ...CENTRE, zoom: MIN_ZOOM };

function clamp(value: number, low: number, high: number): number {
  return Math.min(Math.max(value, low), high);
}

export function clampZoom(zoom: number): number {
  // Steps in and out again can end a rounding error above the least zoom.
  return zoom < MIN_ZOOM + 1e-6 ? MIN_ZOOM : Math.min(zoom, MAX_ZOOM);
}

/** Zooms so that what is under `anchor` stays there. */
export function zoomAbout(
  framing: Framing,
  factor: number,
  anchor: Point,
): Framing {
  const zoom = clampZoom(framing.zoom * factor);
  const growth = zoom / framing.zoom;
  return {
    zoom,
    x: anchor.x + (framing.x - anchor.x) * growth,
    y: anchor.y + (framing.y - anchor.y) * growth,
  };
}

/** The largest size at which all of the picture is in the frame. */
export function fitInside(picture: Size, frame: Size): Size {
  const scale = Math.min(
    frame.width / picture.width,
    frame.height / picture.height,
  );
  return { width: picture.width * scale, height: picture.height * scale };
}

/** Stops the picture's edges at the frame's, and centres a side that is shorter than the frame. */
export function keepInFrame(
  framing: Framing,
  picture: Size,
  frame: Size,
): Framing {
  const { width, height } = fitInside(picture, frame);
  const slackX = Math.max(0, (width * framing.zoom - frame.width) / 2);
  const slackY = Math.max(0, (height * framing.zoom - frame.height) / 2);
  return {
    zoom: framing.zoom,
    x: clamp(framing.x, -slackX, slackX),
    y: clamp(framing.y, -slackY, slackY),
  };
}
