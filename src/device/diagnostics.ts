import { addEventListener, configure } from '@react-native-community/netinfo';
import Config from 'react-native-config';
import { getVersion } from 'react-native-device-info';
import type { DiagnosticsDevice } from '../types/diagnostics';
import { diagnosticsQueue } from './diagnosticsQueue';

declare const HermesInternal: {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

/** Android's and iOS's release bundles, and Metro's. */
const SCRIPTS = ['index.android.bundle', 'main.jsbundle', 'index.bundle'];

let sender: DiagnosticsDevice['send'] | undefined;

function loadSender(): DiagnosticsDevice['send'] {
  // Sentry is hundreds of modules, which only a launch with something to send should evaluate.
  const {
    createSender,
  }: typeof import('./sentry/sender') = require('./sentry/sender');
  return createSender(Config.SENTRY_DSN ?? '');
}

export const diagnostics: DiagnosticsDevice = {
  appVersion: () => getVersion(),
  scripts: () => SCRIPTS,
  canSend: () => Boolean(Config.SENTRY_DSN),
  send: async (event, signal) => (sender ??= loadSender())(event, signal),
  queue: diagnosticsQueue,

  onConnection(listener) {
    // Stops iOS from polling Google. `configure` comes first, because it drops the listeners.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(state => listener(state.isConnected === true));
  },

  onUncaught(listener) {
    const handleAsUsual = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      listener(error);
      handleAsUsual(error, isFatal);
    });
    // Hermes has room for one tracker, and in development React Native's own shows rejections on screen.
    if (!__DEV__) {
      HermesInternal.enablePromiseRejectionTracker?.({
        allRejections: true,
        onUnhandled: (_id, reason) => listener(reason),
      });
    }
  },
};
