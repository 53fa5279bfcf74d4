import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { collectLicences, LICENCES_FILE } from './licences/notices';

const root = join(__dirname, '..');
const licences = collectLicences(root);

writeFileSync(
  join(root, LICENCES_FILE),
  `${JSON.stringify(licences, null, 2)}\n`,
);
console.log(`${LICENCES_FILE}: ${licences.notices.length} notices`);
