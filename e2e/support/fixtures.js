const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { test: base, expect } = require('@playwright/test');

/** A browser on a profile of its own that outlives it, as a user's does. */
class UserBrowser {
  /** Page errors, policy violations and requests to other hosts. Any of them fails the test. */
  faults = [];
  context = null;

  constructor(chromium, profile, url) {
    Object.assign(this, { chromium, profile, url });
  }

  /** Starts the browser and gives its first page, still blank. */
  async start(contextOptions) {
    this.context = await this.chromium.launchPersistentContext(
      this.profile,
      contextOptions,
    );
    this.context.on('weberror', failure =>
      this.faults.push(failure.error().stack ?? String(failure.error())),
    );
    this.context.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        this.faults.push(message.text());
      }
    });
    this.context.on('request', request => {
      const { protocol, host } = new URL(request.url());
      if (protocol.startsWith('http') && host !== new URL(this.url).host) {
        this.faults.push(`Request to another host: ${request.url()}`);
      }
    });
    return this.context.pages()[0];
  }

  async close() {
    await this.context?.close();
    this.context = null;
  }

  /** Finds the browser's processes now, so that the function it gives can end them with no delay. */
  async prepareKill() {
    const { context } = this;
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const leader = processInfo.find(({ type }) => type === 'browser');
    return async () => {
      const gone = new Promise(resolve => context.once('close', resolve));
      // Playwright starts each browser as a process group of its own.
      process.kill(-leader.id, 'SIGKILL');
      await gone;
      this.context = null;
    };
  }

  /** Ends the browser with no chance to save anything. */
  async kill() {
    await (
      await this.prepareKill()
    )();
  }

  /** Closes the browser if it runs, starts it on the same profile, and gives a new page with the app. */
  async restart(contextOptions) {
    await this.close();
    const page = await this.start(contextOptions);
    await page.goto(this.url);
    return page;
  }
}

const test = base.extend({
  app: async ({ playwright, baseURL }, provide) => {
    const profile = await fs.mkdtemp(path.join(os.tmpdir(), 'wallet-e2e-'));
    const app = new UserBrowser(playwright.chromium, profile, baseURL);
    await provide(app);
    await app.close();
    await fs.rm(profile, { recursive: true, force: true, maxRetries: 5 });
    expect(app.faults).toEqual([]);
  },

  /** Blank, so that a test can set the clock or the text size before `openWallet`. */
  page: async ({ app }, provide) => provide(await app.start()),
});

module.exports = { test, expect };
