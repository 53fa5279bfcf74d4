import { onProcessEnd } from '../../phone/phone';

export const idleTimer = { held: false };

onProcessEnd(() => {
  idleTimer.held = false;
});

export function activateKeepAwake() {
  idleTimer.held = true;
}

export function deactivateKeepAwake() {
  idleTimer.held = false;
}
