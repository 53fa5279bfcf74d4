import type { DiagnosticEvent, Frame } from '../types/diagnostics';
import { WalletError } from '../types/errors';

const MAX_FRAMES = 30;
const MAX_LINE_LENGTH = 1000;

/** An error's name is free text, so only these pass. */
const KNOWN_TYPES: readonly string[] = [
  'AggregateError',
  'Error',
  'EvalError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  // The app's own, and what is thrown without being an error.
  'WalletError',
  'NonError',
  // React Native's, joi's and SQLite's.
  'Invariant Violation',
  'ValidationError',
  'SQLite3Error',
  // A browser's storage.
  'AbortError',
  'InvalidStateError',
  'NoModificationAllowedError',
  'NotAllowedError',
  'NotFoundError',
  'NotReadableError',
  'QuotaExceededError',
  'SecurityError',
  'TimeoutError',
];

/** The end of a frame on Hermes, V8, Firefox and Safari: `path:line:column`. */
const POSITION = /([^\s(@]+):(\d{1,7}):(\d{1,9})\)?$/;
const FRAME_START = /^\s+at |^[^\s:]*@/;
/** Firefox and Safari give the frames alone, with no name or message above them. */
const FRAMES_ONLY = /^[^\s:]*@/;

/** The stack without the message, whose own lines may look like frames. Empty if the two cannot be told apart. */
function stackBelowMessage({ message, stack }: Error): string {
  if (typeof stack !== 'string') {
    return '';
  }
  const heading = `: ${message}\n`;
  const start = stack.lastIndexOf(heading);
  if (start >= 0) {
    return stack.slice(start + heading.length);
  }
  return message === '' || FRAMES_ONLY.test(stack) ? stack : '';
}

/** The type and stack of whatever was thrown. A `WalletError` gives way to the error behind it. */
export function describeError(thrown: unknown): {
  errorType: string;
  stack: string;
} {
  if (thrown instanceof WalletError && thrown.origin instanceof Error) {
    const { errorType, stack } = describeError(thrown.origin);
    // An error made by the browser itself can have no stack.
    return { errorType, stack: stack || stackBelowMessage(thrown) };
  }
  return thrown instanceof Error
    ? { errorType: thrown.name, stack: stackBelowMessage(thrown) }
    : { errorType: 'NonError', stack: '' };
}

/** A function can be named after a record's key, so its name is dropped. A source map gives it back. */
function frameOf(text: string, scripts: readonly string[]): Frame | [] {
  const position =
    text.length <= MAX_LINE_LENGTH &&
    FRAME_START.test(text) &&
    POSITION.exec(text);
  if (!position) {
    return [];
  }
  const [, path = '', line, column] = position;
  const parts = path.split(/[/?]/);
  const script = scripts.find(name => parts.includes(name));
  return script ? { script, line: Number(line), column: Number(column) } : [];
}

/** Builds an event from known words and numbers alone. No other text of the error is copied. */
export function scrub(
  raw: { errorType: string; stack: string; appVersion: string },
  scripts: readonly string[],
): Omit<DiagnosticEvent, 'id'> {
  return {
    errorType: KNOWN_TYPES.find(type => type === raw.errorType) ?? 'OtherError',
    frames: raw.stack
      .split('\n')
      .flatMap(text => frameOf(text, scripts))
      .slice(0, MAX_FRAMES),
    appVersion: /^\d{1,4}(\.\d{1,4}){1,2}$/.test(raw.appVersion)
      ? raw.appVersion
      : 'unknown',
  };
}
