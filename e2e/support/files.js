const { createHash } = require('node:crypto');
const fs = require('node:fs/promises');
const { test } = require('@playwright/test');
const { PNG } = require('pngjs');

/** A PDF for the file chooser. Each page has a blue band, `text` and its number, or what `draw` gives; `padding` adds bytes, and `catalog` entries. */
function makePdf({
  name = 'policy.pdf',
  text = 'Policy',
  pages = 1,
  padding = 0,
  catalog = '',
  size = () => '595 842',
  draw = page =>
    `0.1 0.3 0.8 rg 0 762 595 80 re f 0 g BT /F 32 Tf 48 700 Td (${text}, sheet ${page}) Tj ET`,
} = {}) {
  const numbers = Array.from({ length: pages }, (_, index) => index + 1);
  const stream = body =>
    `<< /Length ${body.length} >>\nstream\n${body}\nendstream`;
  const objects = [
    `<< /Type /Catalog /Pages 2 0 R ${catalog}>>`,
    `<< /Type /Pages /Count ${pages} /Kids [${numbers
      .map(page => `${2 + 2 * page} 0 R`)
      .join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...numbers.flatMap(page => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${size(
        page,
      )}] /Resources << /Font << /F 3 0 R >> >> /Contents ${
        3 + 2 * page
      } 0 R >>`,
      stream(draw(page)),
    ]),
    stream(' '.repeat(padding)),
  ];

  let pdf = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  pdf += `${table}trailer\n<< /Size ${
    objects.length + 1
  } /Root 1 0 R >>\nstartxref\n${pdf.length}\n%%EOF\n`;
  return {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(pdf, 'latin1'),
  };
}

/** A PNG for the file chooser: a colour gradient, which `seed` varies. */
function makePng({
  name = 'photo.png',
  width = 400,
  height = 300,
  seed = 0,
} = {}) {
  const png = new PNG({ width, height });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      png.data.set(
        [(255 * x) / width, (255 * y) / height, seed, 255],
        4 * (y * width + x),
      );
    }
  }
  return { name, mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

/** Gives a path for the file chooser, which takes large files much faster that way. */
async function onDisk({ name, buffer }) {
  const path = test.info().outputPath(name);
  await fs.writeFile(path, buffer);
  return path;
}

const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

module.exports = { makePdf, makePng, onDisk, sha256 };
