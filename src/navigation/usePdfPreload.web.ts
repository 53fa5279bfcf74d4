import { useEffect } from 'react';
import { useWallet } from '../store/hooks';

/** Lets Home be drawn and settle first. */
const PRELOAD_DELAY_MS = 500;

/** Starts the renderer once Home shows a wallet that holds a PDF, so that an officer does not wait for it. */
export function usePdfPreload(): void {
  const wanted = useWallet(
    ({ deviceState, records }) =>
      !deviceState.lock.locked &&
      records.documents.some(file => file.mimeType === 'application/pdf'),
  );
  useEffect(() => {
    if (!wanted) {
      return;
    }
    const timer = setTimeout(() => {
      import('../components/viewer/pdfSession.web')
        .then(({ warmUp }) => warmUp())
        // Opening a PDF meets the same failure, and shows it.
        .catch(() => {});
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
}
