import { expose } from 'comlink';
import { createSHA256 } from 'hash-wasm';
import { MAX_FILE_BYTES } from '../../constants';
import type { Piece, WalletPath } from '../../types/device';
import './holdOpeningHandles';
import { fileAt, handleOf, readRange } from './opfs';

const CHUNK_BYTES = 8 * 1024 * 1024;

type Source = Blob | Uint8Array;

async function* chunksOf(source: Source): AsyncGenerator<Uint8Array> {
  if (!(source instanceof Blob)) {
    yield source;
    return;
  }
  for (let start = 0; start < source.size; start += CHUNK_BYTES) {
    yield readRange(source, start, CHUNK_BYTES);
  }
}

async function hashAtOnce(blob: Blob): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    await blob.arrayBuffer(),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

async function hashInChunks(blob: Blob): Promise<string> {
  const hasher = await createSHA256();
  for await (const chunk of chunksOf(blob)) {
    hasher.update(chunk);
  }
  return hasher.digest('hex');
}

async function withOutput(
  target: WalletPath,
  work: (output: FileSystemSyncAccessHandle) => Promise<void>,
): Promise<void> {
  const handle = await handleOf(target, { create: true });
  const output = await handle.createSyncAccessHandle();
  try {
    await work(output);
  } finally {
    output.close();
  }
}

async function writeFrom(
  start: number,
  output: FileSystemSyncAccessHandle,
  source: Source,
): Promise<void> {
  let at = start;
  for await (const chunk of chunksOf(source)) {
    // A full disk can show as a wrong count instead of an error.
    if (output.write(chunk, { at }) !== chunk.byteLength) {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    }
    at += chunk.byteLength;
  }
}

async function partOf(piece: Piece): Promise<BlobPart> {
  if (!('path' in piece)) {
    return piece.slice();
  }
  const file = await fileAt(piece.path);
  if (file.size !== piece.size) {
    throw new Error('The file to append has another size');
  }
  return file;
}

const bytesWorker = {
  write: (source: Source, target: WalletPath): Promise<void> =>
    withOutput(target, async output => {
      output.truncate(0);
      await writeFrom(0, output, source);
      output.flush();
    }),

  /** Not flushed, since only temporary files are built this way. */
  async append(target: WalletPath, pieces: readonly Piece[]): Promise<void> {
    const source = new Blob(await Promise.all(pieces.map(partOf)));
    await withOutput(target, output =>
      writeFrom(output.getSize(), output, source),
    );
  },

  /** The browser's own digest is faster but cannot stream, so it gets nothing larger than a document. */
  async sha256(path: WalletPath): Promise<string> {
    const file = await fileAt(path);
    return file.size <= MAX_FILE_BYTES ? hashAtOnce(file) : hashInChunks(file);
  },
};

export type BytesWorker = typeof bytesWorker;

expose(bytesWorker);
