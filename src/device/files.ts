import { toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import type { Area, FileStore } from '../types/device';
import { newId } from './ids';
import {
  absolutePath,
  ensureFolder,
  fileUri,
  namesIn,
  removeIfPresent,
} from './phone/disk';
import { removePickerCopies } from './phone/pickerCopies';

const { fs } = BlobUtil;

const AREAS: readonly Area[] = ['documents', 'staging', 'outbox'];

export const files: FileStore = {
  async prepare() {
    // Leftovers go first, to free space. One that stays must not keep the wallet shut.
    await removePickerCopies().catch(() => {});
    for (const area of AREAS) {
      await ensureFolder(absolutePath(area));
    }
  },

  list: area => namesIn(absolutePath(area)),

  async size(path) {
    const file = absolutePath(path);
    return (await fs.exists(file)) ? (await fs.stat(file)).size : null;
  },

  sha256: path => fs.hash(absolutePath(path), 'sha256'),

  // The library reads only whole files, so the range is first cut out natively.
  async read(path, start, length) {
    const file = absolutePath(path);
    const end = Math.min(start + length, (await fs.stat(file)).size);
    if (end <= start) {
      return new Uint8Array();
    }
    const range = absolutePath(`staging/${newId()}.range`);
    try {
      await fs.slice(file, range, start, end);
      const bytes = toByteArray(await fs.readFile(range, 'base64'));
      // iOS ignores write errors while it slices.
      if (bytes.length !== end - start) {
        throw new Error('The range was cut short');
      }
      return bytes;
    } finally {
      await removeIfPresent(range);
    }
  },

  async move(from, to) {
    // iOS will not overwrite, and `to` must not go unless something can take its place.
    if (!(await fs.exists(absolutePath(from)))) {
      throw new Error('The file to move is absent');
    }
    await removeIfPresent(absolutePath(to));
    await fs.mv(absolutePath(from), absolutePath(to));
  },

  remove: path => removeIfPresent(absolutePath(path)),

  async locate(path) {
    const file = absolutePath(path);
    if (!(await fs.exists(file))) {
      throw new Error('The file to show is absent');
    }
    return { uri: fileUri(file), release() {} };
  },
};
