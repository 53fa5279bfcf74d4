const path = require('node:path');
const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');
const { findOverflow } = require('./layout');

const TALLEST = 2400;

/** Runs in the page. Names whatever can be pressed but lacks a role, a name or a 44 px target. */
function findPoorControls() {
  const { document, getComputedStyle } = globalThis;
  const CONTROL = `input, textarea, ${[
    'button',
    'checkbox',
    'combobox',
    'radio',
    'switch',
    'tab',
  ]
    .map(role => `[role="${role}"]`)
    .join()}`;

  function faultOf(element) {
    if (!element.matches(CONTROL)) {
      const pressable = getComputedStyle(element).cursor === 'pointer';
      return pressable && !element.closest(CONTROL) && 'no role';
    }
    const { width, height } = element.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < 44) {
      return `${width} x ${height} px`;
    }
    return !(element.ariaLabel ?? element.textContent).trim() && 'no name';
  }

  return [...document.querySelectorAll('#root *')]
    .filter(
      element =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"], [inert]'),
    )
    .flatMap(element => {
      const fault = faultOf(element);
      return fault ? `${fault}: ${element.outerHTML.slice(0, 200)}` : [];
    });
}

/** Runs in the page. How much of the screen in front is scrolled out of sight. */
function hiddenHeight() {
  const { document, getComputedStyle } = globalThis;
  const hidden = [...document.querySelectorAll('#root div')]
    .filter(
      element =>
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden="true"], [role="document"]'),
    )
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hidden);
}

/** Waits until two frames in a row are laid out alike, so that a rising sheet is not measured. */
function settled(page) {
  return page.evaluate(async () => {
    const { document, requestAnimationFrame } = globalThis;
    const layout = () =>
      [...document.querySelectorAll('[dir="auto"]')]
        .map(element => element.getBoundingClientRect().top)
        .join();
    await document.fonts.ready;
    let before;
    do {
      before = layout();
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    } while (layout() !== before);
  });
}

async function axeViolations(page) {
  // The app has no frames, so the slower mode that reaches into them adds nothing.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${failureSummary} ${html.slice(0, 200)}`,
    ),
  );
}

async function findFaults(page) {
  return [
    ...(await page.evaluate(findOverflow)).map(text => `cut off: ${text}`),
    ...(await page.evaluate(findPoorControls)),
    ...(await axeViolations(page)),
  ];
}

/** With E2E_PICTURES set to a folder, keeps a picture there for a person to look at. */
async function keepPicture(page, name) {
  if (process.env.E2E_PICTURES) {
    await page.screenshot({
      path: path.join(process.env.E2E_PICTURES, `${name}.png`),
    });
  }
}

/**
 * Checks the screen in front. The light theme is checked as the user has it. The dark one is checked
 * in a window as tall as the content, so that rows further down are drawn too.
 */
async function auditScreen(page, name) {
  const size = page.viewportSize();
  async function audit(colorScheme) {
    const label = `${size.width}-${colorScheme}-${name}`;
    await page.emulateMedia({ colorScheme });
    await settled(page);
    await keepPicture(page, label);
    expect.soft(await findFaults(page), label).toEqual([]);
  }

  await audit('light');
  const height = Math.min(
    TALLEST,
    size.height + (await page.evaluate(hiddenHeight)),
  );
  await page.setViewportSize({ ...size, height });
  await audit('dark');
  await page.setViewportSize(size);
}

module.exports = { auditScreen, findFaults, settled };
