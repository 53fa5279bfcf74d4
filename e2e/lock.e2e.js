const { PNG } = require('pngjs');
const {
  addDrone,
  button,
  expect,
  field,
  goToTab,
  heading,
  openWallet,
  sheet,
  shown,
  test,
} = require('./support');
const {
  addAuthenticator,
  holdToExit,
  setVisibility,
  stayAway,
} = require('./support/inspection');

const lockSwitch = page => page.getByRole('switch', { name: 'App lock' });

/** Ends on Home with the lock on. Gives the authenticator, which now recognises nobody. */
async function openWithLock(page) {
  await page.clock.install();
  const reader = await addAuthenticator(page);
  await openWallet(page);
  await addDrone(page, 'Quad');
  await goToTab(page, 'Settings');
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).toBeChecked();
  await goToTab(page, 'Home');
  await reader.recognise(false);
  return reader;
}

async function expectLocked(page) {
  await expect(heading(page, 'Drone Wallet is locked')).toBeVisible();
  expect(await page.locator('#root').innerText()).not.toMatch(/Quad|Home|Save/);
  await expect(page.getByRole('button')).toHaveText(['Unlock']);
}

/** Presses until it opens, since a press during an earlier prompt only waits for that one. */
async function unlock(page, reader) {
  await reader.recognise(true);
  await expect(async () => {
    if (await button(page, 'Unlock').isVisible()) {
      await button(page, 'Unlock').click({ timeout: 1000 });
    }
    await expect(button(page, 'Unlock')).toBeHidden({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
}

test('acceptance check 11: app lock', async ({ page }) => {
  const reader = await openWithLock(page);
  await stayAway(page, 30);
  await expect(shown(page, 'Quad')).toBeVisible();

  await setVisibility(page, 'hidden');
  await expect(page.getByTestId('cover')).toBeVisible();
  const { data } = PNG.sync.read(await page.screenshot());
  expect(data.every((byte, index) => byte === data[index % 4])).toBe(true);

  await stayAway(page, 120);
  await expectLocked(page);
  await button(page, 'Unlock').click();
  await expectLocked(page);
  await unlock(page, reader);
  await expect(shown(page, 'Quad')).toBeVisible();
});

test('a reload and leaving control mode lock, and a deleted credential shuts nobody out', async ({
  page,
}) => {
  const reader = await openWithLock(page);
  await button(page, 'Control Mode').click();
  await holdToExit(page);
  await expectLocked(page);
  await unlock(page, reader);

  await reader.recognise(false);
  await reader.forget();
  await page.reload();
  await expectLocked(page);
  await unlock(page, reader);
  await expect(shown(page, 'Quad')).toBeVisible();
});

test('a form and its sheet are out of reach under the lock, and come back as they were', async ({
  page,
}) => {
  const reader = await openWithLock(page);
  await button(page, 'Add drone').click();
  await field(page, 'Name').fill('Half done');
  await button(page, 'Back').click();
  await expect(sheet(page)).toBeVisible();

  await stayAway(page, 90);
  await expectLocked(page);
  for (let presses = 0; presses < 4; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[inert] :focus')).toHaveCount(0);
  }
  await unlock(page, reader);
  await button(sheet(page), 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Half done');
});

test('with no authenticator the lock can be turned off, and not on', async ({
  page,
}) => {
  const reader = await openWithLock(page);
  await reader.remove();
  await page.reload();
  await expect(
    shown(page, 'Unlock unavailable; turn off lock in device settings'),
  ).toBeVisible();
  await button(page, 'Turn off app lock').click();
  await goToTab(page, 'Settings');
  await lockSwitch(page).click();
  await expect(sheet(page)).toContainText('Set a passcode first');
  await button(page, 'Close').click();
  await expect(lockSwitch(page)).not.toBeChecked();
});
