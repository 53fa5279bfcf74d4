import { Buffer } from 'buffer';
import fs from 'fs';
import path from 'path';
import { onNewPhone, phone } from './phone';

const CHUNK_BYTES = 1024 * 1024;
export const DISK_BYTES = 64 * 1024 ** 3;

export const disk = {
  /** Bytes that can still be written. Set it to fill the disk; deleting gives none back. */
  free: DISK_BYTES,
  /** File content that crossed the bridge, either way. */
  bytesThroughJs: 0,
};

onNewPhone(() => {
  disk.free = DISK_BYTES;
  disk.bytesThroughJs = 0;
});

const buffer = Buffer.allocUnsafe(CHUNK_BYTES);

/** Yields one reused buffer, so that memory stays bounded. */
export function* chunksOf(file, start = 0, end = Infinity) {
  const handle = fs.openSync(file, 'r');
  try {
    const stop = Math.min(end, fs.fstatSync(handle).size);
    for (let at = start; at < stop; at += buffer.length) {
      const length = Math.min(buffer.length, stop - at);
      yield buffer.subarray(0, fs.readSync(handle, buffer, 0, length, at));
    }
  } finally {
    fs.closeSync(handle);
  }
}

/** Writes as much as fits, and tells whether that was all. */
export function writeChunks(file, chunks, { append = false } = {}) {
  const handle = fs.openSync(file, append ? 'a' : 'w');
  try {
    for (const chunk of chunks) {
      const length = Math.min(chunk.length, disk.free);
      disk.free -= fs.writeSync(handle, chunk, 0, length);
      if (length < chunk.length) {
        return false;
      }
    }
    return true;
  } finally {
    fs.closeSync(handle);
  }
}

/** Every file in the app's container, relative to it. */
export function appFiles() {
  return fs
    .readdirSync(phone.container, { recursive: true })
    .filter(name => fs.statSync(path.join(phone.container, name)).isFile())
    .sort();
}
