import Share from 'react-native-share';
import type { Sharer } from '../types/device';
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
};
