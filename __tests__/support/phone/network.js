import { onNewPhone } from './phone';

/** The phone is in airplane mode. Attempts are noted, so that catching the error hides nothing. */
export const network = { attempts: [] };

export function refuseNetwork(target) {
  network.attempts.push(String(target));
  throw new TypeError('Network request failed');
}

onNewPhone(() => {
  network.attempts = [];
});
