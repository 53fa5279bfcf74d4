import fs from 'fs';
import path from 'path';
import licences from '../assets/licences.json';
import { dependencies } from '../package.json';
import { collectLicences } from '../scripts/licences/notices';

const ROOT = path.join(__dirname, '..');
const names = licences.notices.map(({ name }) => name);

test('the notices are those of the installed packages (if not, run `npm run licences`)', () => {
  expect(licences).toEqual(collectLicences(ROOT));
});

test('each dependency has a notice, but for the tool that applies patches', () => {
  expect(
    Object.keys(dependencies).filter(name => !names.includes(name)),
  ).toEqual(['patch-package']);
});

test('each font has a notice', () => {
  const families = fs
    .readdirSync(path.join(ROOT, 'assets/fonts'))
    .map(file => file.split('-')[0]);
  expect(names.map(name => name.replace(' ', ''))).toEqual(
    expect.arrayContaining([...families]),
  );
});
