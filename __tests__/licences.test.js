import fs from 'fs';
import path from 'path';
import licences from '../assets/licences.json';
import { dependencies } from '../package.json';
import { nativeDependencies } from '../scripts/licences/nativeDependencies';
import { nativeLibraries } from '../scripts/licences/nativeLibraries';
import { collectLicences } from '../scripts/licences/notices';
import { shippedPackages } from '../scripts/licences/packages';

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

describe('native libraries', () => {
  const declared = nativeDependencies(shippedPackages(ROOT));

  test('are found in each way that Gradle files and podspecs name one', () => {
    expect(declared).toEqual(
      expect.arrayContaining([
        'io.legere:pdfiumandroid',
        'app.notifee:core',
        'androidx.appcompat:appcompat-resources',
        'hermes-engine',
        'SocketRocket',
        'Sentry',
      ]),
    );
    expect(declared).not.toContain('junit:junit');
  });

  test.each([
    ['Hermes', /Copyright \(c\) Meta Platforms/],
    ['AndroidX', /Apache License Version 2\.0/],
    ['PDFium', /The PDFium Authors/],
  ])('%s has its licence text', (name, words) => {
    const { textIndex } = licences.notices[names.indexOf(name)];
    expect(licences.texts[textIndex].join()).toMatch(words);
  });

  test('one that is added or dropped stops the notices from being written', () => {
    expect(() => nativeLibraries([...declared, 'com.example:new'])).toThrow(
      'com.example:new has no notice',
    );
    expect(() =>
      nativeLibraries(declared.filter(name => name !== 'SocketRocket')),
    ).toThrow('SocketRocket is no longer a dependency');
  });
});
