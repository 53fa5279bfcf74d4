import type Joi from 'joi';
import { MAX_CHECKLIST_ITEMS } from '../../constants';
import { WalletError } from '../../types/errors';
import { fromUtf8, toUtf8 } from '../../utils/utf8';
import { itemsByTemplate } from './checklistItems';
import {
  countEntries,
  FORMAT_VERSION,
  MAX_ENTRIES,
  MAX_MANIFEST_BYTES,
  type BackupRecords,
  type Manifest,
} from './format';
import { manifestSchemas, type Outline, type RowList } from './manifestSchema';

/** joi takes a few milliseconds over this many without a JIT. */
const ROWS_PER_STEP = 25;

/** Refuses to write what `decodeOutline` would refuse as too large. */
export function encodeManifest(manifest: Manifest): Uint8Array {
  if (countEntries(manifest) <= MAX_ENTRIES) {
    const bytes = toUtf8(JSON.stringify(manifest));
    if (bytes.length <= MAX_MANIFEST_BYTES) {
      return bytes;
    }
  }
  throw new WalletError('walletTooLarge');
}

function holdsTogether({ records, files }: Manifest): boolean {
  const droneIds = new Set(records.drones.map(({ id }) => id));
  const templateIds = new Set(records.templates.map(({ id }) => id));
  const sizes = new Map(files.map(({ sha256, size }) => [sha256, size]));
  const items = itemsByTemplate(records.items);
  return (
    [...records.documents, ...records.runs].every(
      ({ droneId }) => droneId === null || droneIds.has(droneId),
    ) &&
    [...records.items, ...records.runs].every(({ templateId }) =>
      templateIds.has(templateId),
    ) &&
    records.templates.every(
      ({ id }) => (items.get(id)?.length ?? Infinity) <= MAX_CHECKLIST_ITEMS,
    ) &&
    records.documents.every(
      ({ fileHash, fileSize }) =>
        (sizes.get(fileHash) ?? fileSize) === fileSize,
    )
  );
}

// The errors of the parser and of joi quote the user's text, so they are not passed on.
function parse(bytes: Uint8Array): Partial<Record<keyof Manifest, unknown>> {
  try {
    return JSON.parse(fromUtf8(bytes)) ?? {};
  } catch {
    throw new WalletError('archiveDamaged');
  }
}

function validated<T>(schema: Joi.AnySchema<T>, found: unknown): T {
  const result = schema.validate(found);
  if (result.error) {
    throw new WalletError('archiveDamaged');
  }
  return result.value;
}

/** Validates what unpacking the files needs, which is all but the lists of records. */
export function decodeOutline(bytes: Uint8Array): Outline {
  const found = parse(bytes);
  // Before anything else, since a newer format may have another shape.
  if (
    typeof found.formatVersion === 'number' &&
    found.formatVersion > FORMAT_VERSION
  ) {
    throw new WalletError('archiveNewer');
  }
  if (countEntries(found) > MAX_ENTRIES) {
    throw new WalletError('archiveTooLarge');
  }
  return validated(manifestSchemas().outline, found);
}

/** Gives only records that the forms could have saved, with every reference in place. */
export async function validateRecords(
  outline: Outline,
  beforeEachStep: () => Promise<void>,
): Promise<Manifest> {
  async function rowsOf<List extends RowList>(list: List) {
    const found: unknown[] = outline.records[list];
    const rows: BackupRecords[List][number][] = [];
    for (let at = 0; at < found.length; at += ROWS_PER_STEP) {
      await beforeEachStep();
      const some = found.slice(at, at + ROWS_PER_STEP);
      rows.push(...validated(manifestSchemas().rows[list], some));
    }
    if (new Set(rows.map(({ id }) => id)).size !== rows.length) {
      throw new WalletError('archiveDamaged');
    }
    return rows;
  }

  const manifest = {
    ...outline,
    records: {
      operatorId: outline.records.operatorId,
      drones: await rowsOf('drones'),
      documents: await rowsOf('documents'),
      templates: await rowsOf('templates'),
      items: await rowsOf('items'),
      runs: await rowsOf('runs'),
    },
  };
  if (!holdsTogether(manifest)) {
    throw new WalletError('archiveDamaged');
  }
  return manifest;
}
