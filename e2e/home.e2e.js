const {
  addDrone,
  button,
  card,
  deleteDrone,
  expect,
  expectPdfPage,
  goToTab,
  heading,
  importDocument,
  makePdf,
  openDocument,
  openDrone,
  pickFile,
  setTextSize,
  shown,
  test,
} = require('./support');
const { holdToExit } = require('./support/inspection');
const { openFleet } = require('./support/sampleFleet');

const WHOLE = { ratio: 1 };

test('with eight drones, two whole cards are on the first screen, and a long serial keeps to one line', async ({
  page,
}) => {
  await openFleet(page, 8);
  for (const text of [
    'Fleet policy expires in 21 days',
    'Control Mode',
    'OP-12345',
    'Back up your recent changes',
    'Drone 1',
    'Drone 2',
  ]) {
    await expect(card(page, text), text).toBeInViewport(WHOLE);
  }
  await page.setViewportSize({ width: 320, height: 640 });
  await openDrone(page, 'Drone 1');
  const serial = await shown(page, '1581F5FHD23AB0010000').boundingBox();
  expect(serial.height).toBeLessThan(20);
});

test("the longest badge breaks no namesake's serial at 320 px", async ({
  page,
}) => {
  const serial = '1581F5FHD23AB0019999';
  await openFleet(page, 1);
  await addDrone(page, 'Drone 1', { 'Serial number': serial });
  await importDocument(page, { title: 'Permit', drone: `Drone 1 (${serial})` });
  await page.setViewportSize({ width: 320, height: 640 });
  await goToTab(page, 'Home');
  await expect(card(page, serial)).toContainText('Validity not confirmed');
  expect((await shown(page, serial).boundingBox()).height).toBeLessThan(20);
});

test('at 320 px and 200% text, Control Mode, a status and the warning before a replacement are in view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextSize(page, 200);
  await openFleet(page, 2);
  await expect(button(page, 'Control Mode')).toBeInViewport(WHOLE);

  await openDocument(page, 'Registration card');
  await expect(shown(page, 'Valid')).toBeInViewport(WHOLE);
  const linesOfFirstWord = await heading(page, 'Registration card').evaluate(
    ({ firstChild }) => {
      const word = new globalThis.Range();
      word.setStart(firstChild, 0);
      word.setEnd(firstChild, 'Registration'.length);
      return word.getClientRects().length;
    },
  );
  expect(linesOfFirstWord).toBe(1);

  await button(page, 'Replace file').click();
  await pickFile(page, makePdf());
  await expect(
    shown(page, 'The current file cannot be brought back.'),
  ).toBeInViewport(WHOLE);
});

test('the notice that a drone deleted far down the list leaves is in view', async ({
  page,
}) => {
  await openFleet(page, 8);
  await importDocument(page, {
    title: 'Hull',
    type: 'Insurance',
    drone: 'Drone 7',
  });
  await openDrone(page, 'Drone 7');
  await deleteDrone(page);
  await expect(
    shown(page, '1 insurance document needs a drone'),
  ).toBeInViewport(WHOLE);
});

test("any of eight drones' insurance is open in three taps from Home, with no scrolling down", async ({
  page,
}) => {
  await openFleet(page, 8);
  await page.evaluate(() => {
    globalThis.scrolledDown = false;
    globalThis.addEventListener('click', () => (globalThis.taps += 1), true);
    globalThis.addEventListener(
      'scroll',
      ({ target }) => (globalThis.scrolledDown ||= target.scrollTop > 0),
      true,
    );
  });
  for (let number = 1; number <= 8; number++) {
    const name = `Drone ${number}`;
    await page.evaluate(() => (globalThis.taps = 0));
    await button(page, 'Control Mode').click();
    await button(page, name).click();
    await expect(
      page.getByRole('heading', { name: /^Drone \d/ }).first(),
    ).toHaveText(name);
    await card(page, 'Fleet policy').first().click();
    await expectPdfPage(page, 1, 1);
    await expect(heading(page, 'Fleet policy')).toBeVisible();
    expect(
      await page.evaluate(() => [globalThis.taps, globalThis.scrolledDown]),
    ).toEqual([3, false]);
    const file = await page
      .getByRole('document', { name: 'Fleet policy' })
      .boundingBox();
    expect(file.height).toBeGreaterThan(600);
    await button(page, 'Back').click();
    await holdToExit(page);
  }
});

test('the chips reach the last of 200 drones', async ({ page }) => {
  await openFleet(page, 200);
  await button(page, 'Control Mode').click();
  await button(page, 'Drone 1').hover();
  await expect(async () => {
    await page.mouse.wheel(3000, 0);
    expect(await button(page, 'Drone 200').count()).toBe(1);
  }).toPass({ intervals: [50], timeout: 30_000 });
  await button(page, 'Drone 200').click();
  await expect(page.getByRole('heading', { name: 'Drone 200' })).toBeInViewport(
    WHOLE,
  );
  await expect(card(page, 'Fleet policy')).toBeInViewport(WHOLE);
});
