const { execFile } = require('node:child_process');
const { promisify } = require('node:util');
const { startSentryServer } = require('../__tests__/support/sentryServer');
const { version } = require('../package.json');
const {
  button,
  card,
  expect,
  goToTab,
  heading,
  openWallet,
  shown,
  test,
} = require('./support');
const { BUILD_DIR } = require('./support/settings');

const SECRET = 'Haftpflicht-Meier.pdf';

const queued = page =>
  page.evaluate(() =>
    JSON.parse(globalThis.localStorage['drone-wallet-diagnostics'] ?? '[]'),
  );

const connectPolicy = async page =>
  (await page.locator('meta[http-equiv]').getAttribute('content')).match(
    /connect-src [^;]*/,
  )[0];

/** An uncaught error and an unhandled rejection. The fixture is told to expect them. */
async function causeErrors(page, app) {
  await page.evaluate(secret => {
    setTimeout(() => {
      throw new TypeError(secret);
    });
    setTimeout(() => Promise.reject(new RangeError(secret)));
  }, SECRET);
  await expect.poll(() => app.faults.length).toBe(2);
  app.faults.length = 0;
  await expect.poll(() => queued(page)).toHaveLength(2);
}

async function openPage(page, name) {
  await goToTab(page, 'Settings');
  await button(page, name).click();
  await expect(heading(page, name)).toBeVisible();
}

test('About loads the licences only when it opens, and lists them to the end', async ({
  page,
}) => {
  const fetched = [];
  page.on('request', request => fetched.push(request.url()));
  await openWallet(page);
  await goToTab(page, 'Settings');
  expect(fetched.join()).not.toContain('licences');

  await openPage(page, 'About');
  await expect(shown(page, `Version ${version}`)).toBeVisible();
  await card(page, 'Inter').click();
  await expect(page.getByText('The Inter Project Authors')).toBeVisible();
  expect(fetched.join()).toContain('licences');

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(card(page, 'whatwg-fetch')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 60_000 });
});

test('without a DSN errors stay in the browser, and the page may reach no other host', async ({
  page,
  app,
}) => {
  await openWallet(page);
  await causeErrors(page, app);
  await page.clock.install();
  await page.reload();
  await openPage(page, 'Diagnostics');
  await page.clock.runFor(60_000);

  await expect(shown(page, 'Nothing is sent')).toBeVisible();
  expect(await connectPolicy(page)).toBe("connect-src 'self' blob:");
  expect(await queued(page)).toHaveLength(2);
});

test('with a DSN scrubbed errors are sent on reconnecting, and stay queued until accepted', async ({
  page,
  app,
}) => {
  test.setTimeout(300_000);
  const sentry = await startSentryServer();
  // Inside the served build, so that the same server has it.
  await promisify(execFile)(
    'npx',
    ['vite', 'build', '--logLevel=error', `--outDir=${BUILD_DIR}/reporting`],
    { env: { ...process.env, SENTRY_DSN: sentry.dsn } },
  );
  const reconnect = async () => {
    await app.context.setOffline(true);
    await app.context.setOffline(false);
  };

  try {
    await openWallet(page, './reporting/');
    expect(await connectPolicy(page)).toBe(
      `connect-src 'self' blob: ${sentry.origin}`,
    );
    await openPage(page, 'Diagnostics');
    await expect(shown(page, 'Error reports go to Sentry')).toBeVisible();
    await causeErrors(page, app);

    // A second tab cannot open the wallet, which gives an error from the app's own code.
    const second = await app.context.newPage();
    sentry.answers = Array(9).fill(500);
    await second.goto(page.url());
    await expect(heading(second, 'The wallet is open elsewhere')).toBeVisible();
    await expect.poll(() => sentry.requests).not.toEqual([]);
    await second.close();
    expect(await queued(page)).toHaveLength(3);

    sentry.answers = [];
    await reconnect();
    await expect.poll(() => queued(page)).toEqual([]);
    const errors = sentry.accepted().map(event => event.exception.values[0]);
    expect(errors.slice(0, 2)).toEqual([
      { type: 'TypeError' },
      { type: 'RangeError' },
    ]);
    expect(errors[2].stacktrace.frames[0].filename).toMatch(
      /^app:\/\/\/index-[\w-]+\.js$/,
    );
    expect(sentry.bytes).not.toContain(SECRET);
    expect(sentry.bytes).not.toMatch(/^(referer|cookie):/im);
  } finally {
    sentry.stop();
    app.faults = app.faults.filter(fault => !fault.includes(sentry.origin));
  }
});
