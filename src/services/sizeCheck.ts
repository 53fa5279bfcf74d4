import { storedName } from '../rules/fileNames';
import type { Unsubscribe } from '../types/unsubscribe';
import type { WalletDocument } from '../types/records';
import type { ServiceContext } from './context';
import type { DocumentFiles } from './documentFiles';

/** Sizes cost far more than the listing that a start waits for, so Home is drawn first. */
const AFTER_START_MS = 1000;

/** Finds the stored files that are cut short, as a loss of power just after saving can leave them. */
export function checkSizesSoon(
  { device: { files }, report }: ServiceContext,
  documentFiles: DocumentFiles,
  documents: readonly WalletDocument[],
): Unsubscribe {
  // A browser is safe from that, and would need a trip to its own process for each size.
  if (files.flushesCopies) {
    return () => undefined;
  }
  async function check(): Promise<void> {
    const sizes = await files.sizes('documents');
    for (const document of documents) {
      const size = sizes.get(storedName(document));
      if (size !== undefined && size !== document.fileSize) {
        await documentFiles.checkOne(document);
      }
    }
  }
  const timer = setTimeout(() => check().catch(report), AFTER_START_MS);
  return () => clearTimeout(timer);
}
