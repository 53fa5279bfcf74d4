const fs = require('node:fs');
const path = require('node:path');
const {
  button,
  card,
  expect,
  expectPdfPage,
  goToTab,
  openDrone,
  shown,
  test,
} = require('./support');
const { settled } = require('./support/audit');
const { holdToExit } = require('./support/inspection');
const { openSampleWallet } = require('./support/sampleWallet');

const PICTURE = path.join(__dirname, '../docs/screenshots/overview.png');
const MAX_BYTES = 400_000;

const sideBySide = screens => `
  <body style="margin: 0">
    <div style="display: flex; gap: 24px; width: max-content; padding: 24px; background: #e2e8f0">
      ${screens
        .map(
          png =>
            `<img width="312" style="border: 5px solid #0f172a; border-radius: 26px" src="data:image/png;base64,${png.toString(
              'base64',
            )}">`,
        )
        .join('')}
    </div>
  </body>`;

test('the overview picture', async ({ page }) => {
  const screens = [];
  async function capture(text) {
    await expect(shown(page, text).first()).toBeVisible();
    await settled(page);
    screens.push(await page.screenshot());
  }
  await page.context().grantPermissions(['notifications']);
  await openSampleWallet(page);

  await capture('Survey quad');
  await openDrone(page, 'Survey quad');
  await capture('Third-party liability');
  await card(page, 'Third-party liability').click();
  await expectPdfPage(page, 1, 3);
  await expect(page.getByRole('toolbar').locator('canvas')).toHaveCount(3);
  await capture('Example Mutual');
  await goToTab(page, 'Home');
  await button(page, 'Control Mode').click();
  await capture('QR code');
  await holdToExit(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await goToTab(page, 'Documents');
  await capture('Hull insurance');

  const board = await page.context().newPage();
  await board.setViewportSize({ width: 1800, height: 800 });
  await board.setContent(sideBySide(screens));
  await board.locator('div').screenshot({ path: PICTURE, scale: 'css' });
  expect(fs.statSync(PICTURE).size).toBeLessThan(MAX_BYTES);
});
