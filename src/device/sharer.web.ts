import type { Sharer } from '../types/device';
import { fileAt } from './web/opfs';

/** No event says when a download has taken hold of its address. */
const ADDRESS_LIFE_MS = 60_000;

export const sharer: Sharer = {
  async share(path, name, mimeType) {
    const address = URL.createObjectURL(
      new Blob([await fileAt(path)], { type: mimeType }),
    );
    const link = document.createElement('a');
    link.href = address;
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(address), ADDRESS_LIFE_MS);
  },
};
