const fs = require('fs');
const path = require('path');

const FOLDER = path.join(__dirname, 'fakes');

/** Package name to file: `fakes/@scope/name.js` stands in for `@scope/name`. */
exports.fakeModules = Object.fromEntries(
  fs
    .readdirSync(FOLDER, { recursive: true })
    .filter(file => /\.[jt]sx?$/.test(file))
    .map(file => [
      file.replace(/\.\w+$/, '').replaceAll(path.sep, '/'),
      path.join(FOLDER, file),
    ]),
);
