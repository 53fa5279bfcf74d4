import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const FAMILY = 1;
const TYPOGRAPHIC_FAMILY = 16;
const WINDOWS_PLATFORM = 3;

/** The records of a table whose count sits at `countAt` and whose rows begin at `start`. */
const records = (table: Buffer, countAt: number, start: number, size: number) =>
  Array.from({ length: table.readUInt16BE(countAt) }, (_, index) =>
    table.subarray(start + index * size),
  );

function findTable(font: Buffer, tag: string): Buffer {
  const record = records(font, 4, 12, 16).find(
    row => row.toString('latin1', 0, 4) === tag,
  );
  assert.ok(record, `The font has no ${tag} table`);
  return font.subarray(record.readUInt32BE(8));
}

function findName(names: Buffer, id: number): string | undefined {
  const record = records(names, 2, 6, 12).find(
    row =>
      row.readUInt16BE(0) === WINDOWS_PLATFORM && row.readUInt16BE(6) === id,
  );
  if (!record) {
    return undefined;
  }
  const start = names.readUInt16BE(4) + record.readUInt16BE(10);
  return new TextDecoder('utf-16be').decode(
    names.subarray(start, start + record.readUInt16BE(8)),
  );
}

/** The family and weight written inside a font file, which is what iOS goes by. */
export function readFontFace(file: string) {
  const font = readFileSync(file);
  const names = findTable(font, 'name');
  return {
    family: findName(names, TYPOGRAPHIC_FAMILY) ?? findName(names, FAMILY),
    weight: findTable(font, 'OS/2').readUInt16BE(4),
  };
}
