const { expect } = require('@playwright/test');

/** Sets the browser's text size, as its settings would. Call it before the app loads. */
async function setTextSize(page, percent) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: (16 * percent) / 100 },
  });
}

/** Fails on text or a control that leaves the screen sideways or is cut off by its own box. */
async function expectNoOverflow(page) {
  const offenders = await page.evaluate(() => {
    const { document } = globalThis;
    const frame = document.getElementById('root').getBoundingClientRect();
    return [
      ...document.querySelectorAll(
        '[dir="auto"], [role="button"], input, textarea',
      ),
    ]
      .filter(
        element =>
          element.checkVisibility() &&
          !element.closest(
            '[aria-hidden="true"] *, [role="toolbar"], [role="document"]',
          ),
      )
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        const cutOff =
          !element.matches('input') &&
          element.clientWidth > 0 &&
          element.scrollWidth > element.clientWidth + 1;
        return cutOff || left < frame.left - 1 || right > frame.right + 1;
      })
      .map(element => element.ariaLabel ?? element.textContent);
  });
  expect(offenders).toEqual([]);
}

module.exports = { expectNoOverflow, setTextSize };
