import fs from 'fs';
import path from 'path';
import BlobUtil from 'react-native-blob-util';
import { files } from '../../src/device/files';
import { absolutePath } from '../../src/device/phone/disk';
import { freshPhone } from '../support/handset';
import { appFiles, disk } from '../support/phone/disk';
import { faults } from '../support/phone/faults';
import { phone, PLATFORMS } from '../support/phone/phone';
import { sha256 } from '../support/sampleBytes';

const put = (place, content) => fs.writeFileSync(absolutePath(place), content);
const contentOf = place => fs.readFileSync(absolutePath(place), 'utf8');
const textOf = bytes => Buffer.from(bytes).toString();

describe.each(PLATFORMS)('files on %s', platform => {
  beforeEach(async () => {
    freshPhone({ platform });
    await files.prepare();
  });

  test('only the outbox is in the cache, which the system may empty', () => {
    expect(fs.readdirSync(phone.folder('cache'))).toEqual(['outbox']);
    expect(fs.readdirSync(phone.folder('documents'))).toEqual([
      'documents',
      'staging',
    ]);
  });

  test('preparing again keeps what is stored', async () => {
    put('documents/a.pdf', 'a');
    await files.prepare();
    expect(await files.list('documents')).toEqual(['a.pdf']);
  });

  test('an absent folder lists as empty, but a failed listing rejects', async () => {
    fs.rmdirSync(absolutePath('outbox'));
    expect(await files.list('outbox')).toEqual([]);
    faults.failAt(/^ls/);
    await expect(files.list('documents')).rejects.toThrow();
  });

  test('size tells an empty file from an absent one', async () => {
    put('staging/empty', '');
    put('staging/five', '12345');
    expect(await files.size('staging/empty')).toBe(0);
    expect(await files.size('staging/five')).toBe(5);
    expect(await files.size('staging/absent')).toBeNull();
  });

  test('the sizes of a folder come as numbers, by name', async () => {
    put('documents/empty', '');
    put('documents/five', '12345');
    expect([...(await files.sizes('documents'))]).toEqual([
      ['empty', 0],
      ['five', 5],
    ]);
    fs.rmdirSync(absolutePath('outbox'));
    expect((await files.sizes('outbox')).size).toBe(0);
    faults.failAt(/^lstat/);
    await expect(files.sizes('documents')).rejects.toThrow();
  });

  test('pieces are appended in order', async () => {
    put('documents/a', 'file');
    const file = { path: 'documents/a', size: 4 };
    const bytes = text => new TextEncoder().encode(text);
    await files.append('staging/b', [bytes('1'), file, bytes('2'), file]);
    await files.append('staging/b', [bytes('3')]);
    expect(contentOf('staging/b')).toBe('1file2file3');
  });

  test('hashing brings no bytes into JavaScript', async () => {
    const bytes = Buffer.alloc(2_500_000, 'wallet');
    put('staging/a', bytes);
    expect(await files.sha256('staging/a')).toBe(sha256(bytes));
    expect(disk.bytesThroughJs).toBe(0);
  });

  test.each([
    [0, 4, '0123'],
    [3, 2, '34'],
    [8, 100, '89'],
    [10, 4, ''],
    [20, 4, ''],
    [0, 0, ''],
  ])('reading at %d for %d gives "%s"', async (start, length, expected) => {
    put('documents/a', '0123456789');
    expect(textOf(await files.read('documents/a', start, length))).toBe(
      expected,
    );
    expect(disk.bytesThroughJs).toBe(expected.length);
    expect(appFiles().map(file => path.basename(file))).toEqual(['a']);
  });

  test('a read that a full disk cuts short rejects and leaves nothing', async () => {
    put('documents/a', '0123456789');
    disk.free = 3;
    await expect(files.read('documents/a', 0, 8)).rejects.toThrow();
    expect(await files.list('staging')).toEqual([]);
  });

  test('a move replaces its target', async () => {
    put('staging/new', 'new');
    put('documents/a', 'old');
    await files.move('staging/new', 'documents/a');
    expect(contentOf('documents/a')).toBe('new');
    expect(await files.list('staging')).toEqual([]);
  });

  test('a move from an absent file rejects and spares its target', async () => {
    put('documents/a', 'old');
    await expect(files.move('staging/gone', 'documents/a')).rejects.toThrow();
    expect(contentOf('documents/a')).toBe('old');
  });

  test('removing twice succeeds', async () => {
    put('documents/a', 'a');
    await files.remove('documents/a');
    await files.remove('documents/a');
    expect(appFiles()).toEqual([]);
  });

  test('locate gives the address of a file that is there', async () => {
    put('documents/a.pdf', 'a');
    const { uri } = await files.locate('documents/a.pdf');
    expect(uri).toBe(`file://${absolutePath('documents/a.pdf')}`);
    await expect(files.locate('documents/b.pdf')).rejects.toThrow();
  });
});

test('on Android, a file that goes while sizes are read is left out', async () => {
  freshPhone({ platform: 'android' });
  await files.prepare();
  const lstat = jest
    .spyOn(BlobUtil.fs, 'lstat')
    .mockResolvedValue([null, { filename: 'a', size: '1' }]);
  expect([...(await files.sizes('documents'))]).toEqual([['a', 1]]);
  lstat.mockRestore();
});
