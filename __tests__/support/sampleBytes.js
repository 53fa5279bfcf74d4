import { createHash } from 'crypto';
import { PNG } from 'pngjs';

export const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

/** A complete PDF with `text` on each page. */
export function makePdf(text = 'Policy', { pages = 1 } = {}) {
  const content = `BT /F1 24 Tf 72 720 Td <${Buffer.from(text).toString(
    'hex',
  )}> Tj ET`;
  const kids = Array.from({ length: pages }, (_, page) => `${page + 5} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages} /Kids [${kids.join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ...kids.map(
      () =>
        '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 3 0 R >> >> >>',
    ),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
  return Buffer.from(
    `${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`,
  );
}

/** A grey square. */
export function makePng(shade = 128) {
  const image = new PNG({ width: 8, height: 8 });
  image.data.fill(Buffer.from([shade, shade, shade, 255]));
  return PNG.sync.write(image);
}

const segment = (marker, data) => [0xff, marker, 0, data.length + 2, ...data];

/** One grey pixel: a single block whose two Huffman tables have one code each. */
export function makeJpeg(comment = 'Photo') {
  const oneCode = [1, ...Array(15).fill(0), 0];
  return Buffer.from([
    ...[0xff, 0xd8],
    ...segment(0xe0, [...Buffer.from('JFIF\0'), 1, 1, 0, 0, 1, 0, 1, 0, 0]),
    ...segment(0xfe, Buffer.from(comment)),
    ...segment(0xdb, [0, ...Array(64).fill(1)]),
    ...segment(0xc0, [8, 0, 1, 0, 1, 1, 1, 0x11, 0]),
    ...segment(0xc4, [0x00, ...oneCode]),
    ...segment(0xc4, [0x10, ...oneCode]),
    ...segment(0xda, [1, 1, 0, 0, 63, 0]),
    ...[0x3f, 0xff, 0xd9],
  ]);
}

const opening = text =>
  Buffer.concat([Buffer.from(text, 'latin1'), Buffer.alloc(64)]);

/** The opening of a file in the container that HEIC and AVIF share. */
export const makeHeif = (majorBrand, codecBrand) =>
  opening(`\0\0\0\x1cftyp${majorBrand}\0\0\0\0mif1${codecBrand}${majorBrand}`);

/** Only how each format begins, which is all that decides its type. */
export const OPENINGS = {
  heic: opening('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  webp: opening('RIFF\x44\0\0\0WEBPVP8 '),
  gif: opening('GIF89a'),
  tiff: opening('II*\0\x08\0\0\0'),
  avif: opening('\0\0\0\x1cftypavif\0\0\0\0avifmif1miaf'),
  docx: opening('PK\x03\x04\x14\0\x06\0'),
  mp4: opening('\0\0\0\x18ftypmp42\0\0\0\0mp42isom'),
};
