import { expose } from 'comlink';
import { createSHA256 } from 'hash-wasm';
import { MAX_FILE_BYTES } from '../../constants';
import type { WalletPath } from '../../types/device';
import { fileAt, handleOf } from './opfs';

const CHUNK_BYTES = 8 * 1024 * 1024;

async function* chunksOf(blob: Blob): AsyncGenerator<ArrayBuffer> {
  for (let start = 0; start < blob.size; start += CHUNK_BYTES) {
    yield blob.slice(start, start + CHUNK_BYTES).arrayBuffer();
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
    hasher.update(new Uint8Array(chunk));
  }
  return hasher.digest('hex');
}

const bytesWorker = {
  async write(source: Blob, target: WalletPath): Promise<void> {
    const handle = await handleOf(target, { create: true });
    const output = await handle.createSyncAccessHandle();
    try {
      output.truncate(0);
      let at = 0;
      for await (const chunk of chunksOf(source)) {
        // A full disk can show as a wrong count instead of an error.
        if (output.write(chunk, { at }) !== chunk.byteLength) {
          throw new Error('The file was not written in full');
        }
        at += chunk.byteLength;
      }
      output.flush();
    } finally {
      output.close();
    }
  },

  /** The browser's own digest is faster but cannot stream, so it gets nothing larger than a document. */
  async sha256(path: WalletPath): Promise<string> {
    const file = await fileAt(path);
    return file.size <= MAX_FILE_BYTES ? hashAtOnce(file) : hashInChunks(file);
  },
};

export type BytesWorker = typeof bytesWorker;

expose(bytesWorker);
