import { createCipheriv } from 'crypto';
import { crc32 } from 'zlib';
import { disk } from '../support/phone/disk';
import { faults } from '../support/phone/faults';
import { makeJpeg, makePdf, makePng } from '../support/sampleBytes';
import { startWallet } from '../support/wallet';

const MB = 1024 * 1024;
const join = (...parts) => Buffer.concat(parts.map(part => Buffer.from(part)));
const half = bytes => bytes.subarray(0, bytes.length / 2);
const noise = size =>
  createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(size),
  );

function uint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** As an encoder writes it, with a zero after each 0xFF. */
const stuffed = join([...noise(8192)].flatMap(b => (b === 0xff ? [b, 0] : b)));
const scanData = size => join(Buffer.alloc(size, stuffed), [0]);

/** A camera's photo, whose EXIF segment holds a whole JPEG as its thumbnail. */
function photo(data = scanData(300000)) {
  const jpeg = makeJpeg();
  const exif = join('Exif\0\0', makeJpeg('Thumbnail'));
  return join(
    [0xff, 0xd8, 0xff, 0xe1],
    uint32(exif.length + 2).subarray(2),
    exif,
    jpeg.subarray(2, -3),
    data,
    jpeg.subarray(-2),
  );
}

function scan(chunkCount) {
  const png = makePng();
  const body = join('IDAT', noise(8192));
  const chunk = join(uint32(8192), body, uint32(crc32(body)));
  return join(
    png.subarray(0, 33),
    Buffer.alloc(chunkCount * chunk.length, chunk),
    png.subarray(33),
  );
}

const video = join('\0\0\0\x18ftypmp42', noise(3 * MB));
const makersTrailer = 'Image_UTC_Data1799999999SEFH\0\0\0\0SEFT';
const nextScan = [0xff, 0xc4, 0, 2, 0xff, 0xda, 0, 2];
const progressive = photo(join(scanData(900), nextScan, scanData(9000)));
const blankPaper = photo(Buffer.alloc(400000, '\x28\xa2\x8a', 'latin1'));

const stage = async bytes => (await startWallet()).stage({ name: 'a', bytes });

test.each([
  ['half a JPEG whose thumbnail has its own end marker', half(photo())],
  [
    'a JPEG cut right after its thumbnail',
    photo().subarray(0, 12 + makeJpeg('Thumbnail').length),
  ],
  ['a JPEG cut inside its header', photo().subarray(0, 40)],
  ['half a progressive JPEG', half(progressive)],
  ['half a JPEG of blank paper', half(blankPaper)],
  [
    'half a JPEG, filled up with zeros',
    join(half(photo()), Buffer.alloc(150000)),
  ],
  ['half a PNG', half(makePng())],
  ['half a PNG of many chunks', half(scan(100))],
  ['half a PNG, filled up with zeros', join(half(scan(100)), Buffer.alloc(MB))],
])('%s is incomplete', async (_what, bytes) => {
  expect(await stage(bytes)).toMatchObject({ incomplete: true });
});

test.each([
  ['a JPEG', photo()],
  ['a progressive JPEG', progressive],
  ['a motion photo', join(photo(), video)],
  ['a JPEG with a maker’s trailer', join(photo(), makersTrailer)],
  ['a JPEG with a long blank trailer', join(photo(), Buffer.alloc(3 * MB))],
  [
    'a JPEG whose end marker straddles two reads',
    join(photo(), Buffer.alloc(65535)),
  ],
  ['a PNG', makePng()],
  ['a PNG of many chunks with a video after it', join(scan(100), video)],
  ['a PNG with a maker’s trailer', join(makePng(), makersTrailer)],
  ['a PDF', makePdf()],
])('%s is not incomplete', async (_what, bytes) => {
  expect(await stage(bytes)).toMatchObject({ incomplete: false });
});

test.each([
  ['JPEG', () => photo(scanData(49 * MB))],
  ['PNG', () => scan(6200)],
])('a %s of 49 MB is judged from a few small reads', async (_type, make) => {
  const bytes = make();
  expect(await stage(bytes)).toMatchObject({ incomplete: false });
  expect(await stage(half(bytes))).toMatchObject({ incomplete: true });
  expect(disk.bytesThroughJs).toBeLessThan(MB / 4);
  expect(faults.steps.filter(step => /^slice/.test(step)).length).toBeLessThan(
    60,
  );
});
