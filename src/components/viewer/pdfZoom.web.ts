import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { clampZoom, DOUBLE_TAP_ZOOM, MIN_ZOOM } from './zoom';

type ScreenPoint = [x: number, y: number];

const PAGE_GUTTER = 8;
/** While a gesture lasts, pages are stretched instead of drawn again. */
const REDRAW_DELAY_MS = 200;
const WHEEL_PIXELS_PER_DOUBLING = 200;

function watchPinch(
  element: HTMLElement,
  signal: AbortSignal,
  onPinch: (factor: number, at: ScreenPoint) => void,
): void {
  let lastGap = 0;
  const onTouch = (event: TouchEvent) => {
    const [a, b] = event.touches;
    if (!a || !b) {
      return;
    }
    event.preventDefault();
    const gap = Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY) || 1;
    if (event.type === 'touchmove' && lastGap > 0) {
      onPinch(gap / lastGap, [
        (a.clientX + b.clientX) / 2,
        (a.clientY + b.clientY) / 2,
      ]);
    }
    lastGap = gap;
  };
  element.addEventListener('touchstart', onTouch, { signal, passive: false });
  element.addEventListener('touchmove', onTouch, { signal, passive: false });
}

/** Fits pages to the width, adds pinch, Ctrl+wheel and double click, and gives a way to zoom by a factor. */
export function attachPdfZoom(
  viewer: PDFViewer,
  signal: AbortSignal,
  onZoom: (zoom: number) => void,
): (factor: number) => void {
  const { container } = viewer;
  const firstPage = viewer.getPageView(0);
  let zoom = MIN_ZOOM;

  const wantedScale = () =>
    (zoom * (container.clientWidth - 2 * PAGE_GUTTER) * firstPage.scale) /
    firstPage.width;

  const fit = () => {
    // A screen that is covered by another has no width.
    if (container.clientWidth > 0) {
      viewer.currentScale = wantedScale();
      viewer.update();
    }
  };

  const zoomBy = (factor: number, at?: ScreenPoint) => {
    const box = container.getBoundingClientRect();
    zoom = clampZoom(zoom * factor);
    viewer.updateScale({
      scaleFactor: wantedScale() / firstPage.scale,
      origin: at
        ? [at[0] - box.left, at[1] - box.top]
        : [box.width / 2, box.height / 2],
      drawingDelay: REDRAW_DELAY_MS,
    });
    if (zoom === MIN_ZOOM) {
      // `updateScale` rounds, which would leave a large page slightly too wide.
      fit();
    }
    onZoom(zoom);
  };

  fit();
  container.scrollTop = 0;
  const resizing = new ResizeObserver(fit);
  resizing.observe(container);
  signal.addEventListener('abort', () => resizing.disconnect());

  watchPinch(container, signal, zoomBy);
  container.addEventListener(
    'wheel',
    event => {
      // A trackpad's pinch arrives as Ctrl+wheel.
      if (event.ctrlKey) {
        event.preventDefault();
        zoomBy(2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), [
          event.clientX,
          event.clientY,
        ]);
      }
    },
    { signal, passive: false },
  );
  container.addEventListener(
    'dblclick',
    ({ clientX, clientY }) =>
      zoomBy(zoom > MIN_ZOOM ? 0 : DOUBLE_TAP_ZOOM, [clientX, clientY]),
    { signal },
  );

  return factor => zoomBy(factor);
}
