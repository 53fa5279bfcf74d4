import { onProcessEnd } from './phone';

const listeners = new Set();

/** Stands in for React Native's `AppState`. */
const AppState = {
  currentState: 'active',
  addEventListener(type, handler) {
    const listener = { type, handler };
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function emitAppState(state) {
  AppState.currentState = state;
  for (const { type, handler } of [...listeners]) {
    if (type === 'change') {
      handler(state);
    }
  }
}

onProcessEnd(() => {
  listeners.clear();
  AppState.currentState = 'active';
});

export default AppState;
