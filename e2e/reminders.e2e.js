const {
  button,
  expect,
  field,
  goToTab,
  heading,
  importDocument,
  openDocument,
  openWallet,
  shown,
  test,
} = require('./support');

const PAGE_ONLY = 'In a browser, reminders fire only while this page is open.';
const POLICY = { title: 'Liability', expiry: '2027-04-19' };

const allow = page => page.context().grantPermissions(['notifications']);
/** Granting a list denies whatever is not on it. */
const deny = page => page.context().grantPermissions([]);

/** Opens the app at noon in Berlin on 10 March, and keeps each real notification that it creates. */
async function openAtNoon(page) {
  await page.clock.install({ time: '2027-03-10T11:00:00Z' });
  await page.addInitScript(() => {
    globalThis.created = [];
    globalThis.Notification = new Proxy(globalThis.Notification, {
      construct(Real, args) {
        globalThis.created.push(new Real(...args));
        return globalThis.created.at(-1);
      },
    });
  });
  await openWallet(page);
}

/** Jumps to a time, as a computer that slept does, and gives the notifications so far. */
async function notificationsAt(page, time) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(Date.parse(time) - now);
  return page.evaluate(() =>
    globalThis.created.map(({ title, body }) => ({ title, body })),
  );
}

async function openReminders(page) {
  await goToTab(page, 'Settings');
  await button(page, 'Reminders').click();
  await expect(heading(page, 'Reminders')).toBeVisible();
}

const toggle = page => page.getByRole('switch', { name: 'Expiry reminders' });

test('acceptance check 6: reminder scheduling', async ({ page }) => {
  await allow(page);
  await openAtNoon(page);
  await importDocument(page, {
    ...POLICY,
    values: { 'Reminder lead days': '30' },
  });
  await expect(shown(page, '20 Mar 2027 at about 09:00')).toBeVisible();
  await expect(shown(page, PAGE_ONLY)).toBeVisible();

  expect(await notificationsAt(page, '2027-03-20T07:59:00Z')).toEqual([]);
  const one = [{ title: 'Liability', body: 'Expires on 19 Apr 2027' }];
  expect(await notificationsAt(page, '2027-03-20T08:00:01Z')).toEqual(one);
  expect(await notificationsAt(page, '2027-03-22T08:30:00Z')).toEqual(one);

  await goToTab(page, 'Home');
  await page.evaluate(() =>
    globalThis.created[0].dispatchEvent(new Event('click')),
  );
  await expect(button(page, 'Share file')).toBeVisible();
  await expect(shown(page, 'Was due on 20 Mar 2027')).toBeVisible();
});

test('acceptance check 7: permission denied', async ({ page }) => {
  await deny(page);
  await openAtNoon(page);
  await importDocument(page, POLICY);
  await expect(
    shown(page, 'None: notifications are not allowed'),
  ).toBeVisible();

  await openReminders(page);
  const banner = shown(page, 'Notifications are turned off');
  await toggle(page).click();
  await expect(banner).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(button(page, 'Reminders')).toHaveAccessibleDescription('Off');
  await button(page, 'Reminders').click();
  await toggle(page).click();
  await expect(banner).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Reminders')).toHaveAccessibleDescription(
    'Blocked',
  );
  await button(page, 'Reminders').click();
  await expect(banner).toBeVisible();
  expect(await notificationsAt(page, '2027-03-21T11:00:00Z')).toEqual([]);

  await page.context().clearPermissions();
  await allow(page);
  await button(page, 'Check again').click();
  await expect(banner).toHaveCount(0);
  await openDocument(page, POLICY.title);
  await expect(shown(page, '22 Mar 2027 at about 09:00')).toBeVisible();
});

test('a discarded switch changes nothing, and a new default lead moves the reminder, which outlives a reload', async ({
  page,
}) => {
  await allow(page);
  await openAtNoon(page);
  await importDocument(page, POLICY);
  await openReminders(page);
  await toggle(page).click();
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await button(page, 'Reminders').click();
  await expect(toggle(page)).toBeChecked();
  await field(page, 'Default lead days').fill('91');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a whole number of days from 1 to 90',
  );
  await field(page, 'Default lead days').fill('7');
  await button(page, 'Save').click();
  await expect(heading(page, 'Settings')).toBeVisible();

  await page.reload();
  await openDocument(page, POLICY.title);
  await expect(shown(page, '12 Apr 2027 at about 09:00')).toBeVisible();
  await page.clock.runFor(1000);
  expect(await notificationsAt(page, '2027-04-12T06:59:00Z')).toEqual([]);
  expect(await notificationsAt(page, '2027-04-12T07:00:01Z')).toHaveLength(1);
});
