import { useEffect } from 'react';
import { diagnostics } from '.';

/** Lets the screen that it mounts with be drawn and settle before Sentry can load. */
export const DELIVERY_DELAY_MS = 2000;

/** Sends the queued diagnostics while it is mounted. */
export default function DiagnosticsDelivery() {
  useEffect(() => {
    let stop: (() => void) | undefined;
    const timer = setTimeout(() => {
      stop = diagnostics.start();
    }, DELIVERY_DELAY_MS);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, []);
  return null;
}
