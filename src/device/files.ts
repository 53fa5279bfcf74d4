import { fromByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import type { Area, FileStore } from '../types/device';
import {
  absolutePath,
  ensureFolder,
  expectSize,
  fileUri,
  namesIn,
  removeIfPresent,
} from './phone/disk';
import { removePickerCopies } from './phone/pickerCopies';
import { readRange } from './phone/ranges';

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

  async read(path, start, length) {
    const file = absolutePath(path);
    const available = Math.min(length, (await fs.stat(file)).size - start);
    return readRange(file, start, available);
  },

  async append(path, pieces) {
    const file = absolutePath(path);
    let expected = (await files.size(path)) ?? 0;
    for (const piece of pieces) {
      if ('path' in piece) {
        await fs.appendFile(file, absolutePath(piece.path), 'uri');
        expected += piece.size;
      } else {
        await fs.appendFile(file, fromByteArray(piece), 'base64');
        expected += piece.length;
      }
    }
    await expectSize(file, expected);
  },

  async move(from, to) {
    const source = absolutePath(from);
    const target = absolutePath(to);
    // iOS will not overwrite, and `to` must not go unless something can take its place.
    if (await fs.exists(target)) {
      if (!(await fs.exists(source))) {
        throw new Error('The file to move is absent');
      }
      await fs.unlink(target);
    }
    await fs.mv(source, target);
  },

  remove: path => removeIfPresent(absolutePath(path)),

  async locate(path) {
    const file = absolutePath(path);
    if (!(await fs.exists(file))) {
      throw new Error('The file to show is absent');
    }
    return { uri: fileUri(file), release() {} };
  },

  async freeSpace() {
    // iOS gives the first, and Android the second as text.
    const { free, internal_free } = await fs.df();
    return Number(free ?? internal_free);
  },
};
