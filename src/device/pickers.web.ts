import type { PickedFile, Pickers } from '../types/device';
import { askBytesWorker } from './web/bytes';

const PHOTOS = 'image/jpeg,image/png,image/heic,image/heif,.heic,.heif';

function describe(file: File): PickedFile {
  return {
    name: file.name,
    declaredType: file.type || null,
    size: file.size,
    copyTo: target => askBytesWorker(worker => worker.write(file, target)),
    // The browser reads the user's original and makes no copy.
    dispose: () => Promise.resolve(),
  };
}

function choose(accept: string): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.hidden = true;
  // Safari sends no events to an input that is outside the page.
  document.body.append(input);

  return new Promise(resolve => {
    const finish = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? describe(file) : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export const pickers: Pickers = {
  pickDocument: () => choose(`application/pdf,${PHOTOS}`),
  pickPhoto: () => choose(PHOTOS),
};
