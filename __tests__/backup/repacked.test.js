import { execFileSync, execSync } from 'child_process';
import fs from 'fs';
import {
  backedUpState,
  backUp,
  emptyWallet,
  fillWallet,
  restore,
} from '../support/backups';
import { phone } from '../support/phone/phone';
import { leftovers } from '../support/storage';

const LONG_FOLDER = `Sauvegarde-é-保险-${'x'.repeat(100)}`;
const APPLE_DOUBLE =
  'for f in manifest.json.gz files files/*; do echo x > "$(dirname $f)/._$(basename $f)"; done';

/** Each runs in the folder `wallet`, which holds the unpacked backup, and writes the new archive to its output. */
const WAYS = [
  'tar -cf - *',
  'tar -cf - .',
  'tar -cf - -C .. wallet',
  'tar -cf - -C .. ./wallet/',
  'tar -cf - ./files ./manifest.json.gz',
  'tar -cf - $(ls -r files/*) manifest.json.gz',
  'tar -Pcf - "$PWD"',
  'tar -b 1 -cf - *',
  'tar --format=v7 -cf - *',
  'tar --format=oldgnu -cf - *',
  'tar --format=ustar -cf - .',
  'tar --format=pax -cf - .',
  'tar --format=pax --pax-option=comment=global -cf - *',
  `mv ../wallet ../${LONG_FOLDER} && tar --format=gnu -cf - -C .. ${LONG_FOLDER}`,
  `mv ../wallet ../${LONG_FOLDER} && tar --format=pax -cf - -C .. ${LONG_FOLDER}`,
  `mv ../wallet ../${LONG_FOLDER} && tar --format=ustar -cf - -C .. ${LONG_FOLDER}/manifest.json.gz $(cd .. && echo ${LONG_FOLDER}/files/*)`,
  `${APPLE_DOUBLE} && tar --format=pax --sort=name -cf - .`,
  'gunzip manifest.json.gz && tar -cf - *',
  'gunzip -k manifest.json.gz && tar -cf - *',
  'gunzip manifest.json.gz && gzip -9 manifest.json && tar -cf - *',
];

test.each(WAYS)(
  'a backup restores the same records and bytes after: %s',
  async command => {
    const wallet = await emptyWallet();
    await fillWallet(wallet);
    const original = backedUpState();
    const cwd = `${phone.root}/wallet`;
    fs.mkdirSync(cwd);
    execFileSync('tar', ['-xf', '-'], {
      cwd,
      input: await backUp(wallet),
      stdio: 'pipe',
    });
    const archive = execSync(command, { cwd, stdio: 'pipe' });

    await restore(await emptyWallet(), archive);
    expect(backedUpState()).toEqual(original);
    expect(leftovers()).toEqual([]);
  },
);
