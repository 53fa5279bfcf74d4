const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

/** Runs with different values of E2E_PORT share nothing, so they can go on at the same time. */
const PORT = Number(process.env.E2E_PORT ?? 3200);
const BUILD_DIR = path.join(ROOT, 'node_modules/.cache/e2e', String(PORT));
const OUTPUT_DIR = path.join(ROOT, 'test-results', String(PORT));

function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ||
    process.env.PATH.split(path.delimiter)
      .map(folder => path.join(folder, 'chromium'))
      .find(file => fs.existsSync(file));
  if (!found) {
    throw new Error('Put chromium on PATH, or set CHROMIUM_PATH.');
  }
  return found;
}

module.exports = { BUILD_DIR, OUTPUT_DIR, PORT, findChromium };
