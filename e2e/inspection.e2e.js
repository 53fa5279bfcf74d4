const {
  addDrone,
  button,
  card,
  expect,
  expectNoOverflow,
  goToTab,
  heading,
  importDocument,
  openWallet,
  setTextSize,
  shown,
  test,
} = require('./support');
const {
  addOperatorId,
  holdToExit,
  pressExit,
  scanScreen,
} = require('./support/inspection');

const LONGEST = 'gbr-OP-9WM5cgtwGC37-0O1lI-abcdefgh-12345';

async function enterControlMode(page) {
  await goToTab(page, 'Home');
  await button(page, 'Control Mode').click();
  await expect(heading(page, 'Control Mode')).toBeVisible();
}

test('acceptance check 4: expired document in control mode', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-03-10T11:00:00Z' });
  await openWallet(page);
  await addDrone(page, 'Quad');
  await importDocument(page, {
    title: 'Policy',
    drone: 'Quad',
    expiry: '2027-03-09',
  });
  await enterControlMode(page);
  await expect(
    card(page, 'Policy').getByText('Expired', { exact: true }),
  ).toBeVisible();
  await expect(shown(page, 'Today, 10 Mar 2027')).toBeVisible();
});

for (const idText of ['OP-12345', LONGEST]) {
  test(`acceptance check 5: operator ID QR of ${idText.length} characters`, async ({
    page,
  }) => {
    async function expectScan() {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await expect(page.getByRole('heading', { level: 1 })).toHaveCSS(
          'color',
          colorScheme === 'dark' ? 'rgb(236, 240, 246)' : 'rgb(15, 23, 42)',
        );
        const { text, margin } = await scanScreen(page);
        expect(text).toBe(idText);
        expect(margin).toBeGreaterThanOrEqual(4);
      }
    }
    await openWallet(page);
    await addOperatorId(page, idText);
    await expectScan();
    await enterControlMode(page);
    await expectScan();
  });
}

test('scrolling through control mode shows each document once, and each opens read-only', async ({
  page,
}) => {
  await openWallet(page);
  await addDrone(page, 'Quad');
  await addDrone(page, 'Wing');
  const papers = ['Quad', 'Quad', 'Quad', 'Wing', 'Wing', null, null].map(
    (drone, index) => ({ title: `Paper ${index}`, drone }),
  );
  for (const paper of papers) {
    await importDocument(page, paper);
  }
  await enterControlMode(page);
  await card(page, 'Paper 6').click();
  await expect(shown(page, 'Page 1 of 1')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Edit|Share|Delete|Replace|link/i }),
  ).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(shown(page, /^Paper \d$/)).toHaveText(
    papers.map(({ title }) => title),
  );
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('only a full hold, or the keyboard, leaves control mode', async ({
  page,
}) => {
  const filled = async () =>
    (await page.getByTestId('hold-progress').boundingBox()).width;
  await openWallet(page);
  await enterControlMode(page);
  await button(page, 'Hold to exit').click();
  await page.keyboard.press('Escape');
  await pressExit(page);
  await expect.poll(filled, { intervals: [20] }).toBeGreaterThan(0);
  await page.mouse.up();
  await expect.poll(filled).toBe(0);
  await page.waitForTimeout(1500);
  await expect(heading(page, 'Control Mode')).toBeVisible();

  await holdToExit(page);
  await expect(heading(page, 'Drone Wallet')).toBeVisible();

  await enterControlMode(page);
  await button(page, 'Hold to exit').press('Enter');
  await expect(heading(page, 'Drone Wallet')).toBeVisible();
});

test('the longest ID fits and scans at 320 px and 200% text', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextSize(page, 200);
  await openWallet(page);
  await addOperatorId(page, LONGEST);
  await expectNoOverflow(page);
  await enterControlMode(page);
  await expectNoOverflow(page);
  expect((await scanScreen(page)).text).toBe(LONGEST);
});
