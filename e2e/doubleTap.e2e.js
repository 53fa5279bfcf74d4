const {
  addDrone,
  button,
  expect,
  FAR_AHEAD,
  goToTab,
  importDocument,
  loseStoredFiles,
  openDrone,
  openWallet,
  sheet,
  shown,
  test,
} = require('./support');

/** Taps `opener`, and tells whether a tap on `next` would miss it in the moment that it appears. */
async function coveredOnArrival(page, opener, next) {
  const arrival = page.evaluate(
    label =>
      new Promise(resolve => {
        const look = () => {
          const control = [...document.querySelectorAll('button')].find(
            element =>
              element.textContent === label &&
              element.checkVisibility() &&
              !element.closest('[inert]'),
          );
          if (control) {
            const { x, y, width, height } = control.getBoundingClientRect();
            resolve(
              !control.contains(
                document.elementFromPoint(x + width / 2, y + height / 2),
              ),
            );
          }
        };
        new globalThis.MutationObserver(look).observe(document.body, {
          childList: true,
          subtree: true,
          characterData: true,
        });
      }),
    next,
  );
  await button(page, opener).click();
  return arrival;
}

test('a double tap on Delete drone cannot answer its question', async ({
  page,
}) => {
  await openWallet(page);
  await addDrone(page, 'Quad');
  await openDrone(page, 'Quad');
  expect(await coveredOnArrival(page, 'Delete drone', 'Delete')).toBe(true);
  await button(sheet(page), 'Delete').click();
  await expect(shown(page, 'Add your first drone')).toBeVisible();
});

test('a double tap on Create backup cannot skip the list of skipped files', async ({
  page,
}) => {
  await openWallet(page);
  await importDocument(page, { title: 'Policy', expiry: FAR_AHEAD });
  await loseStoredFiles(page);
  await goToTab(page, 'Settings');
  await button(page, /^Backup/).click();
  expect(await coveredOnArrival(page, 'Create backup', 'Done')).toBe(true);
  await expect(shown(page, /1 file was skipped/)).toBeVisible();
});
