const { randomUUID } = require('node:crypto');
const fs = require('node:fs/promises');
const { expect } = require('@playwright/test');
const { button, card, field, heading, radio, sheet } = require('./controls');
const { makePdf } = require('./files');

/** Expiry dates whose status does not depend on the day that the tests run. */
const FAR_AHEAD = '2099-03-01';
const LONG_AGO = '2001-03-01';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** Opens the app for the first time and accepts the disclaimer. Ends on Home. */
async function openWallet(page, url = './') {
  await page.goto(url);
  await button(page, 'Continue').click();
  await expect(tab(page, 'Home')).toBeVisible();
}

/** Presses Back until the tabs show, then chooses one. */
async function goToTab(page, name) {
  const back = button(page, 'Back');
  await expect(back.or(tab(page, name))).toBeVisible();
  for (;;) {
    const [pressed] = await back.elementHandles();
    if (!pressed) {
      break;
    }
    // A screen whose record was just deleted leaves by itself, and takes its button along.
    await pressed.click().catch(async error => {
      if (await pressed.isVisible()) {
        throw error;
      }
    });
    await pressed.waitForElementState('hidden');
  }
  await tab(page, name).click();
}

/** Types into fields by their names: `{ Name: 'Mavic', 'Expiry date': '2030-01-31' }`. */
async function fillIn(page, values) {
  for (const [name, value] of Object.entries(values)) {
    await field(page, name).fill(value);
  }
}

/** Ends on the new drone's detail screen. */
async function addDrone(page, name, values = {}) {
  await goToTab(page, 'Home');
  await button(page, 'Add drone').click();
  await fillIn(page, { Name: name, ...values });
  await button(page, 'Save').click();
  await expect(button(page, 'Link existing document')).toBeVisible();
}

async function openDrone(page, name) {
  await goToTab(page, 'Home');
  await card(page, name).click();
  await expect(button(page, 'Link existing document')).toBeVisible();
}

async function openDocument(page, title) {
  await goToTab(page, 'Documents');
  await card(page, title).click();
}

/** Answers the file chooser that `source` opens, with a path or a `{ name, mimeType, buffer }`. */
async function pickFile(page, file, source = 'Choose file') {
  const choosing = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await choosing).setFiles(file);
}

/** Goes as far as picking the file. */
async function startImport(page, file, source) {
  await goToTab(page, 'Documents');
  await button(page, 'Add document').click();
  await pickFile(page, file, source);
}

/** Picks the one drone of a checklist run, in the open sheet. */
function chooseDrone(page, name) {
  return radio(sheet(page), name).click();
}

/** Ticks or unticks a document's drones, or "All drones", in the open sheet. */
async function tickDrones(page, ...names) {
  for (const name of names) {
    await sheet(page).getByRole('checkbox', { name, exact: true }).click();
  }
  await button(sheet(page), 'Done').click();
}

/** Fills the document form without saving it. `drone` is a name or a list of names. */
async function describeDocument(
  page,
  { title, type = 'Other', drone, expiry, values },
) {
  await fillIn(page, {
    Title: title,
    ...(expiry && { 'Expiry date': expiry }),
    ...values,
  });
  await radio(page, type).click();
  if (drone) {
    await page.getByRole('combobox', { name: 'Drone' }).click();
    await tickDrones(page, ...[drone].flat());
  }
}

/** Ends in the viewer. Without a `file`, each import gets a PDF of its own. */
async function importDocument(page, { file, source, ...details }) {
  await startImport(
    page,
    file ?? makePdf({ text: randomUUID().slice(0, 8) }),
    source,
  );
  await describeDocument(page, details);
  await button(page, 'Save').click();
  await expect(button(page, 'Share file')).toBeVisible();
  await expect(heading(page, details.title)).toBeVisible();
}

/** Presses a button and gives the download that follows, as `{ name, bytes }`. */
async function download(page, buttonName = 'Share file') {
  const starting = page.waitForEvent('download');
  await button(page, buttonName).click();
  const saved = await starting;
  return {
    name: saved.suggestedFilename(),
    bytes: await fs.readFile(await saved.path()),
  };
}

/** From the viewer or the repair screen. Ends on the screen that it was opened from. */
async function deleteDocument(page) {
  const title = await page.getByRole('heading', { level: 1 }).elementHandle();
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(sheet(page)).toHaveCount(0);
  await title.waitForElementState('hidden');
}

/** From the drone's detail screen or editor. Ends on Home. */
async function deleteDrone(page) {
  await button(page, 'Delete drone').click();
  await button(sheet(page), 'Delete').click();
  await expect(tab(page, 'Home')).toBeVisible();
}

/** Ends in the viewer. */
async function retitleDocument(page, title, newTitle) {
  await openDocument(page, title);
  await button(page, 'Edit').click();
  await fillIn(page, { Title: newTitle });
  await button(page, 'Save').click();
  await expect(button(page, 'Share file')).toBeVisible();
}

module.exports = {
  FAR_AHEAD,
  LONG_AGO,
  addDrone,
  chooseDrone,
  deleteDocument,
  deleteDrone,
  describeDocument,
  download,
  fillIn,
  goToTab,
  importDocument,
  openDocument,
  openDrone,
  openWallet,
  pickFile,
  retitleDocument,
  startImport,
  tab,
  tickDrones,
};
