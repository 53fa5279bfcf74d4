const jsQR = require('jsqr');
const { PNG } = require('pngjs');
const { button } = require('./controls');
const { fillIn } = require('./flows');

/** From Home in a wallet without one. Ends on the QR. */
async function addOperatorId(page, idText, values) {
  await page.getByRole('button', { name: /^Operator ID/ }).click();
  await fillIn(page, { 'Operator ID': idText, ...values });
  await button(page, 'Save').click();
  await button(page, 'Edit').waitFor();
}

/** Reads a screenshot as a scanner would, black on white only. `margin` is the white left of the code, in modules. */
async function scanScreen(page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  });
  if (!code) {
    return null;
  }
  const { topLeftCorner, topRightCorner, bottomLeftCorner } = code.location;
  const moduleSize =
    (topRightCorner.x - topLeftCorner.x) / (17 + 4 * code.version);
  const row = Math.round((topLeftCorner.y + bottomLeftCorner.y) / 2);
  const isWhite = x => data.readUInt32BE((row * width + x) * 4) === 0xffffffff;
  // Starts past the code's own smoothed edge.
  let edge = Math.floor(topLeftCorner.x) - 3;
  while (edge >= 0 && isWhite(edge)) {
    edge -= 1;
  }
  return { text: code.data, margin: (topLeftCorner.x - edge) / moduleSize };
}

/** Presses the exit button and keeps it down. */
async function pressExit(page) {
  await button(page, 'Hold to exit').hover();
  await page.mouse.down();
}

async function holdToExit(page) {
  await pressExit(page);
  await button(page, 'Hold to exit').waitFor({ state: 'hidden' });
  await page.mouse.up();
}

/** Gives the browser a fingerprint reader, as Chromium's virtual authenticator. */
async function addAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const reader = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    recognise: isUserVerified =>
      session.send('WebAuthn.setUserVerified', { ...reader, isUserVerified }),
    forget: () => session.send('WebAuthn.clearCredentials', reader),
    remove: () => session.send('WebAuthn.removeVirtualAuthenticator', reader),
  };
}

/** A headless page is never hidden, so this tells it that it is. */
function setVisibility(page, state) {
  return page.evaluate(value => {
    const { document } = globalThis;
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new globalThis.Event('visibilitychange'));
  }, state);
}

/** Needs `page.clock.install()` before the app loads. */
async function stayAway(page, seconds) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(seconds * 1000);
  await setVisibility(page, 'visible');
}

module.exports = {
  addAuthenticator,
  addOperatorId,
  holdToExit,
  pressExit,
  scanScreen,
  setVisibility,
  stayAway,
};
