const { default: AxeBuilder } = require('@axe-core/playwright');
const {
  LONG_AGO,
  addDrone,
  button,
  describeDocument,
  expect,
  expectPdfPage,
  goToTab,
  makePdf,
  openWallet,
  startImport,
  test,
} = require('./support');

test('the app sits in a phone frame on a wide window and fills a narrow one', async ({
  page,
}) => {
  await openWallet(page);
  const frame = () => page.locator('#root').boundingBox();

  await page.setViewportSize({ width: 1280, height: 1000 });
  expect(await frame()).toEqual({ x: 445, y: 78, width: 390, height: 844 });
  await page.setViewportSize({ width: 430, height: 700 });
  expect(await frame()).toEqual({ x: 0, y: 0, width: 430, height: 700 });
});

test('the keyboard focus can be seen', async ({ page }) => {
  await page.goto('./');
  await expect(button(page, 'Continue')).toBeVisible();
  await page.keyboard.press('Tab');

  await expect(button(page, 'Continue')).toBeFocused();
  await expect(button(page, 'Continue')).toHaveCSS('outline-width', '2px');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the main screens pass axe's WCAG AA rules in ${colorScheme}`, async ({
    page,
  }) => {
    const check = async () => {
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        .analyze();
      expect
        .soft(
          violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html}`),
          ),
        )
        .toEqual([]);
    };
    await page.emulateMedia({ colorScheme });
    await openWallet(page);
    await addDrone(page, 'Mavic');
    await check();
    await startImport(page, makePdf({ pages: 9 }));
    await describeDocument(page, {
      title: 'Liability',
      type: 'Insurance',
      drone: 'Mavic',
      expiry: LONG_AGO,
    });
    await check();
    await button(page, 'Save').click();
    await expectPdfPage(page, 1, 9);
    await check();
    await goToTab(page, 'Documents');
    await check();
    await goToTab(page, 'Home');
    await check();
  });
}
