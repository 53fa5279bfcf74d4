import fs from 'fs';
import { shareSheet } from 'react-native-share';
import { files } from '../../src/device/files';
import { absolutePath } from '../../src/device/phone/disk';
import { sharer } from '../../src/device/sharer';
import { freshPhone } from '../support/handset';
import { disk } from '../support/phone/disk';
import { PLATFORMS } from '../support/phone/phone';
import { makePdf } from '../support/sampleBytes';

const type = 'application/pdf';
const bytes = makePdf('first');
const share = (name = 'scan.pdf') => sharer.share('documents/a', name, type);

const copies = () =>
  [...fs.readdirSync(absolutePath('outbox'), { recursive: true })]
    .filter(name => name.includes('/'))
    .sort();

describe.each(PLATFORMS)('sharer on %s', platform => {
  beforeEach(async () => {
    freshPhone({ platform });
    await files.prepare();
    fs.writeFileSync(absolutePath('documents/a'), bytes);
  });

  test.each(['scan.pdf', "Police d'assurance 100% #1?.pdf", '保险.pdf'])(
    'the other app gets the same bytes as %s',
    async name => {
      await share(name);
      expect(shareSheet.received).toEqual([{ name, type, bytes }]);
      expect(copies()).toEqual([`a/${name}`]);
    },
  );

  test('a second file with the same name leaves the first one for its reader', async () => {
    await share();
    fs.writeFileSync(absolutePath('documents/b'), makePdf('second'));
    await sharer.share('documents/b', 'scan.pdf', type);
    expect(shareSheet.received[1].bytes).toEqual(makePdf('second'));
    expect(
      copies().map(copy => fs.readFileSync(absolutePath(`outbox/${copy}`))),
    ).toEqual([bytes, makePdf('second')]);
  });

  test('works after the system emptied the cache', async () => {
    fs.rmdirSync(absolutePath('outbox'));
    await share();
    expect(shareSheet.received).toHaveLength(1);
  });

  test('cancelling is not an error, and failing is', async () => {
    shareSheet.outcome = 'cancel';
    await expect(share()).resolves.toBeUndefined();
    shareSheet.outcome = 'fail';
    await expect(share()).rejects.toThrow();
  });

  test('a copy cut short by a full disk is not shared', async () => {
    disk.free = 10;
    await expect(share()).rejects.toThrow();
    expect(shareSheet.received).toEqual([]);
    expect(copies()).toEqual([]);
  });
});
