const {
  FAR_AHEAD,
  LONG_AGO,
  addDrone,
  breakDatabaseWrites,
  button,
  card,
  chooseDrone,
  deleteDocument,
  deleteDrone,
  describeDocument,
  download,
  expect,
  expectPdfPage,
  expectPicture,
  filesIn,
  fillIn,
  goToTab,
  importDocument,
  makePdf,
  makePng,
  openDocument,
  openDrone,
  openWallet,
  pickFile,
  sha256,
  sheet,
  shown,
  test,
} = require('./support');

const POLICY = makePdf({ text: 'Fleet policy' });

test.beforeEach(async ({ page }) => {
  await openWallet(page);
  await addDrone(page, 'Avata');
  await addDrone(page, 'Mavic');
  await importDocument(page, {
    file: POLICY,
    title: 'Liability',
    type: 'Insurance',
    drone: 'Mavic',
    expiry: FAR_AHEAD,
  });
});

const candidate = (page, title) =>
  page.getByRole('checkbox').filter({ hasText: title });

async function copyToAvata(page) {
  await button(page, 'Copy to another drone').click();
  await chooseDrone(page, 'Avata');
  await button(page, 'Close').click();
}

async function openPolicyOf(page, drone) {
  await openDrone(page, drone);
  await card(page, 'Liability').click();
}

test('Add document on a drone starts with that drone, and its papers are grouped by type', async ({
  page,
}) => {
  await openDrone(page, 'Mavic');
  await expect(
    shown(page, 'No insurance is linked to this drone.'),
  ).toHaveCount(0);
  await button(page, 'Add document').click();
  await pickFile(page, makePng());
  await expect(page.getByRole('combobox', { name: 'Drone' })).toHaveText(
    'Mavic',
  );
  await describeDocument(page, {
    title: 'Plate',
    type: 'Registration',
    expiry: LONG_AGO,
  });
  await button(page, 'Save').click();
  await expectPicture(page, 'Plate');
  await button(page, 'Back').click();

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Insurance',
    'Registration',
  ]);
  await expect(card(page, 'Liability')).toContainText(
    'ValidExpires 1 Mar 2099',
  );
  await expect(card(page, 'Plate')).toContainText(
    'ExpiredExpired on 1 Mar 2001',
  );
  await goToTab(page, 'Home');
  await expect(
    card(page, 'Mavic').getByText('Expired', { exact: true }),
  ).toBeVisible();
  await expect(card(page, 'Mavic')).toContainText('1 expired, 1 valid');
  await expect(card(page, 'Avata')).toContainText('No documents');
});

test('linking lists unassigned documents first and says which will move', async ({
  page,
}) => {
  await importDocument(page, { title: 'Receipt' });
  await openDrone(page, 'Avata');
  await expect(
    shown(page, 'No insurance is linked to this drone.'),
  ).toBeVisible();
  await button(page, 'Link existing document').click();

  await expect(page.getByRole('checkbox')).toHaveText([
    /^Receipt.*No drone/,
    /^Liability.*Will move from "Mavic"/,
  ]);
  await candidate(page, 'Receipt').click();
  await candidate(page, 'Liability').click();
  await button(page, 'Link 2 documents').click();

  await expect(card(page, 'Liability')).toContainText('Avata');
  await expect(card(page, 'Receipt')).toContainText('Avata');
  await goToTab(page, 'Home');
  await expect(card(page, 'Avata')).toContainText('1 not confirmed, 1 valid');
  await expect(card(page, 'Mavic')).toContainText('No documents');
});

test('insurance can be moved but not unlinked', async ({ page }) => {
  await button(page, 'Unlink from drone').click();
  await expect(sheet(page)).toContainText('Choose a drone');
  await button(page, 'Close').click();
  await expect(shown(page, 'Mavic')).toBeVisible();

  await button(page, 'Move to another drone').click();
  await chooseDrone(page, 'Avata');
  await expect(sheet(page)).toHaveCount(0);
  await expect(shown(page, 'Avata')).toBeVisible();
  await goToTab(page, 'Home');
  await expect(card(page, 'Avata')).toContainText('1 valid');
  await expect(card(page, 'Mavic')).toContainText('No documents');
});

test('any other document can be unlinked', async ({ page }) => {
  await importDocument(page, { title: 'Receipt', drone: 'Avata' });
  await button(page, 'Unlink from drone').click();

  await expect(shown(page, 'No drone')).toBeVisible();
  await goToTab(page, 'Documents');
  await expect(card(page, 'Receipt')).toContainText('No drone');
});

test('a copy shares the stored file, which stays until the last record is deleted', async ({
  page,
}) => {
  await copyToAvata(page);
  expect(await filesIn(page, 'documents')).toHaveLength(1);
  await deleteDocument(page);

  await openPolicyOf(page, 'Avata');
  await expectPdfPage(page, 1, 1);
  expect(sha256((await download(page)).bytes)).toBe(sha256(POLICY.buffer));
  await deleteDocument(page);
  await expect.poll(() => filesIn(page, 'documents')).toEqual([]);
});

test('replacing the file of one copy leaves the other as it was', async ({
  page,
}) => {
  await copyToAvata(page);
  await button(page, 'Replace file').click();
  await pickFile(page, makePdf({ pages: 3 }));
  await button(page, 'Dates are right').click();
  await expectPdfPage(page, 1, 3);

  await openPolicyOf(page, 'Avata');
  expect(sha256((await download(page)).bytes)).toBe(sha256(POLICY.buffer));
});

test('deleting a drone keeps its documents, and Home leads to relinking the insurance', async ({
  page,
}) => {
  await importDocument(page, { title: 'Receipt', drone: 'Mavic' });
  await openDrone(page, 'Mavic');
  await button(page, 'Delete drone').click();
  await expect(sheet(page)).toContainText('Delete "Mavic"?');
  await expect(sheet(page)).toContainText(
    '2 documents will be kept and unassigned. 1 is insurance',
  );
  await button(page, 'Cancel').click();
  await deleteDrone(page);

  await expect(shown(page, '1 insurance document needs a drone')).toBeVisible();
  await expect(page.getByText('Mavic')).toHaveCount(0);
  await openDocument(page, 'Liability');
  await expect(shown(page, 'No drone')).toBeVisible();
  await expectPdfPage(page, 1, 1);
  expect(await filesIn(page, 'documents')).toHaveLength(2);

  await goToTab(page, 'Home');
  await button(page, 'Relink insurance').click();
  await button(page, 'Choose a drone').click();
  await chooseDrone(page, 'Avata');
  await expect(card(page, 'Avata')).toContainText('1 valid');
  await expect(button(page, 'Relink insurance')).toHaveCount(0);
});

test('deleting from a changed editor leaves no screen of the drone', async ({
  page,
}) => {
  await openDrone(page, 'Mavic');
  await button(page, 'Edit').click();
  await fillIn(page, { Model: 'Unsaved' });
  await deleteDrone(page);

  await expect(card(page, 'Avata')).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
  await expect(page.getByText('Mavic')).toHaveCount(0);
});

test('a delete whose write fails half way changes nothing', async ({
  app,
  page: first,
}) => {
  await openDrone(first, 'Mavic');
  await breakDatabaseWrites(first, 4);
  await button(first, 'Delete drone').click();
  await button(sheet(first), 'Delete').click();
  await expect(sheet(first)).toContainText('Could not save');
  await button(first, 'Close').click();
  await expect(card(first, 'Liability')).toContainText('Mavic');
  await app.kill();

  const page = await app.restart();
  await openPolicyOf(page, 'Mavic');
  await expectPdfPage(page, 1, 1);
});
