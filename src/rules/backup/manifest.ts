import { MAX_CHECKLIST_ITEMS } from '../../constants';
import { WalletError } from '../../types/errors';
import { fromUtf8, toUtf8 } from '../../utils/utf8';
import { itemsByTemplate } from './checklistItems';
import {
  countEntries,
  FORMAT_VERSION,
  MAX_ENTRIES,
  MAX_MANIFEST_BYTES,
  type Manifest,
} from './format';
import { manifestSchema } from './manifestSchema';

/** Refuses to write what `decodeManifest` would refuse as too large. */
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

/** Gives only records that the forms could have saved, with every reference in place. */
export function decodeManifest(bytes: Uint8Array): Manifest {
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
  const result = manifestSchema().validate(found);
  if (result.error || !holdsTogether(result.value)) {
    throw new WalletError('archiveDamaged');
  }
  return result.value;
}
