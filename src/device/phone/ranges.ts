import { fromBase64 } from '@exodus/bytes/base64.js';
import BlobUtil from 'react-native-blob-util';
import { newId } from '../ids';
import { absolutePath, removeIfPresent } from './disk';

const { fs } = BlobUtil;

/**
 * Given a start of 0, the library's JavaScript calls `stat` on the source, which fails for most
 * `content://` addresses. This gets past that test, and both native sides truncate it to 0.
 */
const FIRST_BYTE = 0.5;

/** Natively, from a plain path or a `content://` address. iOS ignores write errors here. */
export async function copyRange(
  source: string,
  start: number,
  length: number,
  target: string,
): Promise<void> {
  await fs.slice(source, target, start || FIRST_BYTE, start + length);
}

/** Temporary files are numbered, because making a new id is a native call that blocks. */
let rangesRead = 0;
let runId: string | undefined;

/** The library reads only whole files, so the range is first cut out natively. */
export async function readRange(
  source: string,
  start: number,
  length: number,
): Promise<Uint8Array> {
  if (length <= 0) {
    return new Uint8Array();
  }
  runId ??= newId();
  const range = absolutePath(`staging/${runId}-${++rangesRead}.range`);
  try {
    await copyRange(source, start, length, range);
    const bytes = fromBase64(await fs.readFile(range, 'base64'));
    if (bytes.length !== length) {
      throw new Error('The range was cut short');
    }
    await fs.unlink(range);
    return bytes;
  } catch (error) {
    await removeIfPresent(range);
    throw error;
  }
}
