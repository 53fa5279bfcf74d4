const {
  addDrone,
  button,
  expect,
  field,
  fillIn,
  goToTab,
  makePdf,
  openDrone,
  openWallet,
  radio,
  sheet,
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

test('Space presses radios, checkboxes, switches and choice fields', async ({
  page,
}) => {
  await openWallet(page);
  await addDrone(page, 'Mavic');
  await startImport(page, makePdf());
  await radio(page, 'Other').press('Space');
  await expect(radio(page, 'Other')).toBeChecked();
  await page.getByRole('combobox', { name: 'Drone' }).press('Space');
  await button(sheet(page), 'Done').press('Space');
  await expect(sheet(page)).toHaveCount(0);
  await fillIn(page, { Title: 'Manual' });
  await button(page, 'Save').click();
  await expect(button(page, 'Share file')).toBeVisible();

  await openDrone(page, 'Mavic');
  await button(page, 'Link existing document').click();
  await page.getByRole('checkbox').press('Space');
  await expect(page.getByRole('checkbox')).toBeChecked();

  await goToTab(page, 'Settings');
  await button(page, 'Reminders').click();
  const reminders = page.getByRole('switch', { name: 'Expiry reminders' });
  const checked = await reminders.isChecked();
  await reminders.press('Space');
  await expect(reminders).toBeChecked({ checked: !checked });
});

test('the focus returns to the control that opened a sheet', async ({
  page,
}) => {
  await openWallet(page);
  await goToTab(page, 'Documents');
  await button(page, 'Add document').press('Enter');
  await expect(sheet(page)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add document')).toBeFocused();

  // Save is disabled while its question is open.
  await goToTab(page, 'Home');
  await button(page, 'Add drone').click();
  await field(page, 'Name').fill('Mavic');
  await field(page, 'Registration mark').fill('FIN87astrdge12k8-xyz');
  await button(page, 'Save').press('Enter');
  await button(sheet(page), 'Cancel').press('Enter');
  await expect(button(page, 'Save')).toBeFocused();
});
