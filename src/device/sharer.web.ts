import type { Sharer } from '../types/device';
import { fileAt } from './web/opfs';

/** No event says when a download has taken hold of its address. */
const ADDRESS_LIFE_MS = 60_000;

function download(content: Blob, name: string, type: string): void {
  const address = URL.createObjectURL(new Blob([content], { type }));
  const link = document.createElement('a');
  link.href = address;
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(address), ADDRESS_LIFE_MS);
}

export const sharer: Sharer = {
  async share(path, name, mimeType) {
    download(await fileAt(path), name, mimeType);
  },

  // No event says when a download ends, so it gets a copy of its own, which the browser holds outside the page.
  async save(path, mimeType) {
    const file = await fileAt(path);
    download(await new Response(file.stream()).blob(), file.name, mimeType);
    return 'unconfirmed';
  },
};
