import fs from 'fs';
import BlobUtil from 'react-native-blob-util';
import { freshPhone } from '../support/handset';
import { disk } from '../support/phone/disk';
import { phone, PLATFORMS } from '../support/phone/phone';
import { sha256 } from '../support/sampleBytes';

const at = name => `${phone.folder('cache')}/${name}`;
const endingOf = call =>
  call.then(
    () => 'resolves',
    () => 'rejects',
  );

describe.each(PLATFORMS)('the blob-util fake on %s', platform => {
  beforeEach(() => freshPhone({ platform }));

  test('appends and slices across chunks without passing through JavaScript', async () => {
    const bytes = Buffer.alloc(2_500_001, 'wallet!');
    fs.writeFileSync(at('source'), bytes);
    await BlobUtil.fs.writeFile(at('joined'), btoa('head'), 'base64');
    await BlobUtil.fs.appendFile(at('joined'), at('source'), 'uri');
    await BlobUtil.fs.appendFile(at('joined'), btoa('tail'), 'base64');
    await BlobUtil.fs.slice(at('joined'), at('cut'), 4, 4 + bytes.length);
    expect(await BlobUtil.fs.hash(at('cut'), 'sha256')).toBe(sha256(bytes));
    expect(disk.bytesThroughJs).toBe(8);
  });

  test('hides a missing source and a full disk where the library does', async () => {
    fs.writeFileSync(at('source'), '0123456789');
    const append = name =>
      endingOf(BlobUtil.fs.appendFile(at('joined'), at(name), 'uri'));
    const ending = platform === 'ios' ? 'resolves' : 'rejects';
    disk.free = 4;
    expect([await append('absent'), await append('source')]).toEqual([
      ending,
      ending,
    ]);
    expect(fs.readFileSync(at('joined'), 'utf8')).toBe('0123');
    expect(await BlobUtil.fs.df()).toMatchObject(
      platform === 'ios' ? { free: 0 } : { internal_free: '0' },
    );
  });
});
