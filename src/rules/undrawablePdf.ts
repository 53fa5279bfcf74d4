import { fromAnyBytes } from '../utils/utf8';
import type { ReadRange } from './incompletePicture';

const HEAD_BYTES = 4096;
const TAIL_BYTES = 1024;

/** A portfolio or an XFA form, whose page only tells the reader to use Acrobat. */
const isPlaceholderCatalog = (object: string): boolean =>
  /\/Type\s*\/Catalog\b/.test(object) &&
  /\/Collection[\s<]|\/NeedsRendering\s+true/.test(object);

/**
 * Finds PDFs that a phone's renderer would open without an error, though their content is not there.
 * It reads only the start, so it misses a catalog that is compressed or stands later.
 */
export async function isUndrawablePdf(
  size: number,
  read: ReadRange,
): Promise<boolean> {
  const head = fromAnyBytes(await read(0, HEAD_BYTES));
  if (head.split('endobj').some(isPlaceholderCatalog)) {
    return true;
  }
  // A PDF laid out for the web states its length, and its first pages open without the rest.
  const statedSize = head.match(/\/Linearized\b[^>]*\/L\s+(\d+)/)?.[1];
  if (!statedSize || size >= Number(statedSize)) {
    return false;
  }
  const tail = await read(Math.max(0, size - TAIL_BYTES), TAIL_BYTES);
  return !/%%EOF\s*$/.test(fromAnyBytes(tail));
}
