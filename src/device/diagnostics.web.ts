import { version } from '../../package.json';
import type { DiagnosticsDevice } from '../types/diagnostics';
import { diagnosticsQueue } from './diagnosticsQueue.web';

const DSN: string = import.meta.env.SENTRY_DSN ?? '';

let sender: DiagnosticsDevice['send'] | undefined;

export const diagnostics: DiagnosticsDevice = {
  appVersion: () => version,

  // The build puts a hash in each name, so the page is asked what it has loaded.
  scripts: () =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => new URL(name))
      .filter(url => url.origin === window.location.origin)
      .flatMap(url => url.pathname.match(/[^/]+\.js$/) ?? []),

  canSend: () => DSN !== '',

  async send(event, signal) {
    sender ??= (await import('./sentry/sender.web')).createSender(DSN);
    return sender(event, signal);
  },

  queue: diagnosticsQueue,

  onConnection(listener) {
    const notify = () => listener(navigator.onLine);
    const subscription = new AbortController();
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, notify, { signal: subscription.signal });
    }
    notify();
    return () => subscription.abort();
  },

  onUncaught(listener) {
    window.addEventListener('error', ({ error }) => listener(error));
    window.addEventListener('unhandledrejection', ({ reason }) =>
      listener(reason),
    );
  },
};
