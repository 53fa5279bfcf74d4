import { nativeCall } from '../../phone/faults';
import { network } from '../../phone/network';
import { onNewPhone, onProcessEnd, phone } from '../../phone/phone';

const POLLED_URL = 'https://clients3.google.com/generate_204';

const listeners = new Set();
let polls = true;
let connected;

/** Android asks the system. iOS asks Google unless told not to, and then never says "reachable". */
function currentState() {
  const asksSystem = phone.os === 'android';
  if (connected && polls && !asksSystem) {
    network.attempts.push(POLLED_URL);
  }
  return {
    type: connected ? 'wifi' : 'none',
    isConnected: connected,
    isInternetReachable: asksSystem && connected,
  };
}

/** For tests. The library also reports a state that has not changed. */
export function setConnected(value) {
  connected = value;
  [...listeners].forEach(listener => listener(currentState()));
}

export function configure({ reachabilityShouldRun = () => true }) {
  polls = reachabilityShouldRun();
  listeners.clear();
}

/** The first subscriber hears the present state twice: from the library's own fetch, and from its. */
export function addEventListener(listener) {
  listeners.add(listener);
  nativeCall(() => {
    if (listeners.has(listener)) {
      listener(currentState());
    }
    listener(currentState());
  });
  return () => listeners.delete(listener);
}

onProcessEnd(() => {
  listeners.clear();
  polls = true;
});

onNewPhone(() => {
  connected = false;
});
