import type { DiagnosticEvent, DiagnosticsQueue } from '../types/diagnostics';

const KEY = 'drone-wallet-diagnostics';

function list(): DiagnosticEvent[] {
  try {
    return [...JSON.parse(localStorage.getItem(KEY) ?? '[]')];
  } catch {
    // The queue holds none of the user's data, so a damaged one starts afresh.
    return [];
  }
}

const store = (events: DiagnosticEvent[]) =>
  localStorage.setItem(KEY, JSON.stringify(events));

/** `localStorage` is the one store that a page can write as it fails or closes. */
export const diagnosticsQueue: DiagnosticsQueue = {
  add: (event, limit) => store([...list(), event].slice(-limit)),
  list,
  remove: id => store(list().filter(event => event.id !== id)),
};
