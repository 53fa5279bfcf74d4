const {
  addDrone,
  breakDatabaseWrites,
  button,
  card,
  chooseDrone,
  expect,
  field,
  fillIn,
  goToTab,
  heading,
  openWallet,
  sheet,
  shown,
  test,
} = require('./support');

const ITEMS = ['Propellers tight', 'Battery charged', 'Compass calibrated'];

const box = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** Fills the editor without saving it. */
async function describeChecklist(page, name, items) {
  await goToTab(page, 'Checklists');
  await button(page, 'Add checklist').click();
  await fillIn(page, { Name: name, 'Item 1': items[0] });
  for (let number = 2; number <= items.length; number++) {
    await button(page, 'Add item').click();
    await expect(field(page, `Item ${number}`)).toBeFocused();
    await page.keyboard.insertText(items[number - 1]);
  }
}

async function startRunWithoutDrone(page) {
  await openWallet(page);
  await describeChecklist(page, 'Take-off', ITEMS);
  await button(page, 'Save').click();
  await button(page, 'Start run').click();
  await expect(heading(page, 'Checklist run')).toBeVisible();
}

test('a checklist is created, run, and listed against its drone', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-03-10T11:00:00Z');
  await openWallet(page);
  await addDrone(page, 'Avata');
  await addDrone(page, 'Mavic');
  await describeChecklist(page, 'Take-off', ITEMS);
  await button(page, 'Move item 3 up').click();
  await button(page, 'Save').click();

  await button(page, 'Start run').click();
  await chooseDrone(page, 'Mavic');
  await expect(page.getByRole('checkbox')).toHaveText([
    ITEMS[0],
    ITEMS[2],
    ITEMS[1],
  ]);
  for (const item of ITEMS) {
    await expect(button(page, 'Complete run')).toBeDisabled();
    await box(page, item).click();
  }
  await button(page, 'Complete run').click();
  await expect(shown(page, 'Run completed')).toBeVisible();
  await button(page, 'Done').click();

  await expect(card(page, 'Mavic')).toHaveText(
    ['Mavic', 'Completed', '10 Mar 2027, 12:00', '3 items ticked'].join(''),
  );
});

test('ticks made in one instant survive a killed browser', async ({
  app,
  page,
}) => {
  await startRunWithoutDrone(page);
  await page
    .getByRole('checkbox')
    .evaluateAll(boxes => boxes.slice(0, 2).forEach(each => each.click()));
  await expect(box(page, ITEMS[1])).toBeChecked();
  await app.kill();

  const reopened = await app.restart();
  await goToTab(reopened, 'Checklists');
  await card(reopened, 'Take-off').click();
  await card(reopened, 'Unfinished').click();
  await expect(reopened.getByRole('checkbox', { checked: true })).toHaveText(
    ITEMS.slice(0, 2),
  );
});

test('a tick that the disk refuses is explained and not shown', async ({
  page,
}) => {
  await startRunWithoutDrone(page);
  const mend = await breakDatabaseWrites(page);
  await box(page, ITEMS[0]).click();
  await expect(sheet(page)).toContainText('Could not save');
  await button(page, 'Close').click();
  await expect(box(page, ITEMS[0])).not.toBeChecked();

  await mend();
  await box(page, ITEMS[0]).click();
  await expect(box(page, ITEMS[0])).toBeChecked();
});

test('an unfinished run loses a reworded tick, is offered first, and can be discarded', async ({
  page,
}) => {
  await startRunWithoutDrone(page);
  await box(page, ITEMS[0]).click();
  await box(page, ITEMS[1]).click();
  await button(page, 'Back').click();
  await button(page, 'Edit').click();
  await fillIn(page, { 'Item 1': 'Parachute armed' });
  await button(page, 'Save').click();
  await button(page, 'Start run').click();
  await button(page, 'Continue run').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    ITEMS[1],
  ]);
  await button(page, 'Discard run').click();
  await button(page, 'Discard').click();
  await expect(shown(page, /^No runs yet/)).toBeVisible();
});

test('the keyboard moves an item, and the focus stays with it', async ({
  page,
}) => {
  await openWallet(page);
  await describeChecklist(page, 'Take-off', [...ITEMS, 'Wind']);
  await button(page, 'Move item 1 down').press('Enter');
  await expect(button(page, 'Move item 2 down')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(field(page, 'Item 3')).toHaveValue(ITEMS[0]);
});
