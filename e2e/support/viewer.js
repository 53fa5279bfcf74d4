const { expect } = require('@playwright/test');
const { PNG } = require('pngjs');

const CANNOT_DISPLAY = 'Cannot display; share to open elsewhere.';

const pdfSheet = (page, number) =>
  page.locator(`.pdfViewer .page[data-page-number="${number}"]`);

/** How many pixels of a PDF page's canvas are not paper white. */
function inkOnSheet(page, number) {
  return pdfSheet(page, number)
    .locator('canvas')
    .evaluateAll(([canvas]) => {
      if (!canvas?.width) {
        return 0;
      }
      const { data } = canvas
        .getContext('2d')
        .getImageData(0, 0, canvas.width, canvas.height);
      let ink = 0;
      for (let at = 0; at < data.length; at += 4) {
        ink += data[at + 3] > 0 && data[at] < 200 ? 1 : 0;
      }
      return ink;
    });
}

/** Waits until the viewer is on that page and has really drawn it. */
async function expectPdfPage(page, number, total) {
  await expect(
    page.getByText(`Page ${number} of ${total}`, { exact: true }),
  ).toBeVisible();
  await expect(pdfSheet(page, number)).toBeInViewport();
  await expect(pdfSheet(page, number)).toHaveAttribute('data-loaded', 'true');
  await expect(pdfSheet(page, number)).not.toHaveClass(/loading/);
  await expect.poll(() => inkOnSheet(page, number)).toBeGreaterThan(5);
}

/** However long the PDF, only a screenful of thumbnails and a few pages are drawn. */
async function expectFewCanvases(page) {
  const strip = page.getByRole('toolbar', { name: 'Page thumbnails' });
  await expect(strip.locator('canvas').first()).toBeVisible();
  expect(await strip.locator('canvas').count()).toBeLessThanOrEqual(7);
  expect(await strip.getByRole('button').count()).toBeLessThanOrEqual(30);
  expect(
    await page.getByRole('document').locator('.page canvas').count(),
  ).toBeLessThanOrEqual(10);
}

const picture = (page, title) =>
  page.getByRole('img', { name: title, exact: true });

/** Waits until the screen shows many colours where the picture lies, which no backdrop does. */
async function expectPicture(page, title) {
  await expect(picture(page, title)).toBeVisible();
  const coloursShown = async () => {
    const { x, y, width, height } = await picture(page, title).boundingBox();
    const clip = { x, y, width, height: height / 2 };
    const { data } = PNG.sync.read(await page.screenshot({ clip }));
    return new Set(new Uint32Array(Uint8Array.from(data).buffer)).size;
  };
  await expect.poll(coloursShown).toBeGreaterThan(100);
}

/** Moves two real touch points from `from` to `to` pixels apart. */
async function pinch(page, { x, y }, from, to) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, gap) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gap
        ? [
            { id: 0, x: x - gap / 2, y },
            { id: 1, x: x + gap / 2, y },
          ]
        : [],
    });
  await touch('touchStart', from);
  for (let step = 1; step <= 12; step++) {
    await touch('touchMove', from + ((to - from) * step) / 12);
  }
  await touch('touchEnd');
}

module.exports = {
  CANNOT_DISPLAY,
  expectFewCanvases,
  expectPdfPage,
  expectPicture,
  pdfSheet,
  picture,
  pinch,
};
