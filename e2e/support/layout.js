const { expect } = require('@playwright/test');

/** Sets the browser's text size, as its settings would. Call it before the app loads. */
async function setTextSize(page, percent) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: (16 * percent) / 100 },
  });
}

/** Runs in the page. Names the text and controls that leave the screen or are cut off where no scrolling helps. */
function findOverflow() {
  const { document, getComputedStyle } = globalThis;
  const frame = document.getElementById('root').getBoundingClientRect();

  function isOutSideways(element) {
    const { left, right } = element.getBoundingClientRect();
    const cutOff =
      !element.matches('input') &&
      element.clientWidth > 0 &&
      element.scrollWidth > element.clientWidth + 1;
    return cutOff || left < frame.left - 1 || right > frame.right + 1;
  }

  function isClipped(element) {
    let box = element.getBoundingClientRect();
    for (let up = element.parentElement; up; up = up.parentElement) {
      const { overflowY } = getComputedStyle(up);
      const around = up.getBoundingClientRect();
      if (overflowY === 'auto' || overflowY === 'scroll') {
        box = around;
      } else if (
        overflowY !== 'visible' &&
        (box.top < around.top - 1 || box.bottom > around.bottom + 1)
      ) {
        return true;
      }
    }
    return false;
  }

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
    .filter(element => isOutSideways(element) || isClipped(element))
    .map(element => element.ariaLabel ?? element.textContent);
}

async function expectNoOverflow(page) {
  await expect.poll(() => page.evaluate(findOverflow)).toEqual([]);
}

module.exports = { expectNoOverflow, findOverflow, setTextSize };
