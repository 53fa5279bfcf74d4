import { useEffect, useState } from 'react';
import { useServices } from '../../store/hooks';
import type { WalletDocument } from '../../types/records';

/** Looks for a document's file when its screen opens. Until it gives true, the status is not to be shown. */
export function useFileCheck({ fileHash, mimeType }: WalletDocument): boolean {
  const { vault, report } = useServices();
  const [checked, setChecked] = useState(false);
  useEffect(() => {
    vault
      .checkOne({ fileHash, mimeType })
      .catch(report)
      .then(() => setChecked(true));
  }, [fileHash, mimeType, report, vault]);
  return checked;
}
