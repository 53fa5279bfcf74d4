import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Sharer } from '../types/device';
import { unlessDismissed } from './phone/dialogs';
import { absolutePath, copyOver, ensureFolder, fileUri } from './phone/disk';

export const sharer: Sharer = {
  async share(path, name, mimeType) {
    // The system may empty the cache while the app runs.
    await ensureFolder(absolutePath('outbox'));
    // The copy stays until the next start: on Android the other app reads it after `open` resolves.
    const copy = absolutePath(`outbox/${name}`);
    await copyOver(absolutePath(path), copy);
    await Share.open({
      url: fileUri(copy),
      type: mimeType,
      failOnCancel: false,
    });
  },

  // iOS moves the file, which spares a copy, and takes its name. Android copies it and takes `fileName`.
  async save(path, mimeType) {
    const saved = await unlessDismissed(
      saveDocuments({
        sourceUris: [fileUri(absolutePath(path))],
        fileName: path.slice(path.indexOf('/') + 1),
        mimeType,
      }),
    );
    // A failed write can resolve. Its text may name the destination, so it is not passed on.
    if (saved && saved[0].error) {
      throw new Error('The save dialog did not write the file');
    }
    return saved !== null;
  },
};
