import fs from 'fs';
import { SCHEMA_VERSION } from '../../src/database/migrations';
import {
  killApp,
  launchApp,
  launchWith,
  pageTitle,
  tap,
  texts,
  textsIn,
} from '../support/app';
import { inDays } from '../support/handset';
import { disk } from '../support/phone/disk';
import { faults } from '../support/phone/faults';
import { databaseFile, storedHashes, withDatabase } from '../support/storage';

async function closedWallet() {
  const document = await launchWith(async wallet => {
    const { id } = await wallet.addDrone({ name: 'Quad' });
    return wallet.addDocument({ droneId: id, expiryDate: inDays(100) });
  });
  killApp();
  return document;
}

test('an unreadable database gets a screen that says so, and opens once it can be read', async () => {
  const { fileHash } = await closedWallet();
  const intact = fs.readFileSync(databaseFile());
  const damaged = 'not a database '.repeat(99);
  fs.writeFileSync(databaseFile(), damaged);

  await launchApp();
  await tap('Try again');
  expect(pageTitle()).toBe('The wallet could not be opened');
  expect(fs.readFileSync(databaseFile(), 'utf8')).toBe(damaged);
  expect(storedHashes()).toEqual([fileHash]);

  fs.writeFileSync(databaseFile(), intact);
  await tap('Try again');
  expect(textsIn('Quad')).toContain('Valid');
});

test('a database from a newer release gets a screen that says so', async () => {
  await closedWallet();
  withDatabase(database =>
    database.pragma(`user_version = ${SCHEMA_VERSION + 1}`),
  );
  await launchApp();
  expect(pageTitle()).toBe('This wallet needs a newer app');
});

test.each(['killAt', 'failAt'])(
  'nothing reads Valid while the files are unchecked (%s)',
  async fault => {
    await closedWallet();
    faults[fault](/^ls .*\/documents$/);
    await launchApp();
    expect(faults.struck).not.toBeNull();
    expect(texts(/\bvalid\b|in date/i)).toEqual([]);
  },
);

test('a full disk does not trap anyone on the disclaimer', async () => {
  await launchApp();
  disk.free = 0;
  await tap('Continue');
  expect(texts()).toContain('Add your first drone');
});

test('each of the four tabs opens', async () => {
  await launchWith();
  for (const name of ['Documents', 'Checklists', 'Settings']) {
    await tap(name);
    expect(pageTitle()).toBe(name);
  }
  await tap('Home');
  expect(texts()).toContain('Add your first drone');
});
