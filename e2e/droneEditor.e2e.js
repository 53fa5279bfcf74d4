const {
  addDrone,
  breakDatabaseWrites,
  button,
  card,
  expect,
  field,
  fillIn,
  goToTab,
  heading,
  openDrone,
  openWallet,
  sheet,
  shown,
  test,
} = require('./support');

const PROFILE = {
  Name: 'Survey quad',
  Manufacturer: 'DJI',
  Model: 'Mini 4 Pro',
  'Serial number': '1581F-0O1l',
  'Registration mark': 'GBR-OP-9WM5CGTWGC37',
  Weight: '249',
  Notes: 'Spare propellers\nin the case',
};

const FRACTION = 'Enter whole grams, or add kg';
const RANGE = /^Enter a weight from 0 to 25000 g/;

test.beforeEach(({ page }) => openWallet(page));

async function openNewDrone(page) {
  await goToTab(page, 'Home');
  await button(page, 'Add drone').click();
}

test('all seven fields are saved, come back after a restart, and can be edited', async ({
  app,
  page: first,
}) => {
  await addDrone(first, PROFILE.Name, PROFILE);
  await expect(shown(first, '249 g')).toBeVisible();
  await expect(shown(first, 'No documents')).toBeVisible();

  const page = await app.restart();
  await openDrone(page, PROFILE.Name);
  await button(page, 'Edit').click();
  for (const [name, value] of Object.entries(PROFILE)) {
    await expect(field(page, name)).toHaveValue(value);
  }
  await fillIn(page, { Name: '  Roof quad ', Model: ' ', Weight: '0,9 kg' });
  await button(page, 'Save').click();

  await expect(heading(page, 'Roof quad')).toBeVisible();
  await expect(shown(page, '900 g')).toBeVisible();
  await expect(shown(page, 'Model')).toHaveCount(0);
  await goToTab(page, 'Home');
  await expect(card(page, 'Roof quad')).toBeVisible();
});

test('Enter moves through the fields, and codes are not corrected', async ({
  page,
}) => {
  await openNewDrone(page);
  await field(page, 'Name').fill('Mavic');
  for (const name of Object.keys(PROFILE).slice(1)) {
    await page.keyboard.press('Enter');
    await expect(field(page, name)).toBeFocused();
  }
  for (const name of ['Serial number', 'Registration mark']) {
    await expect(field(page, name)).toHaveAttribute('autocorrect', 'off');
  }
});

test('an error appears on leaving the field and clears as it is fixed', async ({
  page,
}) => {
  await openNewDrone(page);
  const name = field(page, 'Name');
  await name.fill('🚁'.repeat(61));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await name.blur();
  await expect(page.getByRole('alert')).toHaveText('Use at most 60 characters');
  await expect(name).toHaveAttribute('aria-invalid', 'true');
  await expect(name).toHaveAccessibleDescription('Use at most 60 characters');

  await name.fill('🚁'.repeat(60));
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Save shows every error, moves to the first and keeps what was typed', async ({
  page,
}) => {
  await openNewDrone(page);
  await fillIn(page, { Name: '   ', Weight: '25001', Notes: 'Keep me' });
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText(['Enter a name', RANGE]);
  await expect(field(page, 'Name')).toBeFocused();
  await expect(page.getByRole('alert').first()).toBeInViewport();
  await expect(field(page, 'Notes')).toHaveValue('Keep me');

  await fillIn(page, { Name: 'Mavic' });
  await button(page, 'Save').click();
  await expect(field(page, 'Weight')).toBeFocused();
  await expect(page.getByRole('alert')).toBeInViewport();
});

test('the weight is echoed in grams or refused', async ({ page }) => {
  await openNewDrone(page);
  const weight = field(page, 'Weight');
  for (const [typed, answer] of [
    [' 249 G ', 'Saved as 249 g'],
    ['0.249', FRACTION],
    ['0,9 kg', 'Saved as 900 g'],
    ['25001', RANGE],
    ['1.050', 'Saved as 1050 g'],
    ['249.5', FRACTION],
    ['25 kg', 'Saved as 25000 g'],
    ['2 lb', 'Enter one number in g or kg, such as 249 g'],
    ['0', 'Saved as 0 g'],
  ]) {
    await weight.fill(typed);
    await weight.blur();
    await expect(weight).toHaveAccessibleDescription(answer);
  }
});

test('a repeated name or serial warns, names the other drone and still saves', async ({
  page,
}) => {
  await addDrone(page, 'Mavic', { 'Serial number': 'AB-12 34' });
  await openNewDrone(page);
  await fillIn(page, { Name: 'Mavic', 'Serial number': 'ab1234' });
  await expect(field(page, 'Name')).toHaveAccessibleDescription(
    /already named "Mavic"/,
  );
  await expect(field(page, 'Serial number')).toHaveAccessibleDescription(
    /"Mavic" has the same serial number/,
  );
  await button(page, 'Save').click();

  await expect(heading(page, 'Mavic')).toBeVisible();
  await goToTab(page, 'Home');
  await expect(card(page, 'Mavic')).toHaveCount(2);
});

for (const [choice, saved] of [
  ['Save without the secret part', 'FIN87astrdge12k8'],
  ['Keep as typed', 'FIN87astrdge12k8-xyz'],
]) {
  test(`an operator number's secret part is caught: ${choice}`, async ({
    page,
  }) => {
    await openNewDrone(page);
    await fillIn(page, {
      Name: 'Mavic',
      'Registration mark': 'FIN87astrdge12k8-xyz',
    });
    await button(page, 'Save').click();
    await expect(sheet(page).getByRole('button').first()).toHaveText(
      'Save without the secret part',
    );
    await button(page, choice).click();

    await expect(heading(page, 'Mavic')).toBeVisible();
    await expect(shown(page, saved)).toBeVisible();
  });
}

test('leaving asks first only when something was changed', async ({ page }) => {
  await openNewDrone(page);
  await button(page, 'Back').click();
  await expect(shown(page, 'Add your first drone')).toBeVisible();

  await openNewDrone(page);
  await fillIn(page, { Name: 'Mavic' });
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Mavic');

  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(shown(page, 'Add your first drone')).toBeVisible();
});

test('two presses of Save make one drone', async ({ page }) => {
  await openNewDrone(page);
  await fillIn(page, { Name: 'Mavic' });
  await button(page, 'Save').evaluate(save => {
    save.click();
    save.click();
  });
  await expect(heading(page, 'Mavic')).toBeVisible();

  await page.reload();
  await expect(card(page, 'Mavic')).toHaveCount(1);
});

test('a failed save is shown and keeps the form', async ({ page }) => {
  await openNewDrone(page);
  await fillIn(page, { Name: 'Mavic' });
  const mend = await breakDatabaseWrites(page);
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('Could not save');
  await button(page, 'Close').click();
  await expect(field(page, 'Name')).toHaveValue('Mavic');

  await mend();
  await button(page, 'Save').click();
  await expect(heading(page, 'Mavic')).toBeVisible();
  await page.reload();
  await expect(card(page, 'Mavic')).toHaveCount(1);
});
