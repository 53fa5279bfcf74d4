import { makeFetchTransport } from '@sentry/browser';
// The package's index would bundle its tracing, feedback forms and every integration.
import { ReactNativeClient } from '@sentry/react-native/dist/js/client';
import type { DiagnosticsDevice } from '../../types/diagnostics';
import { envelopeOf } from './envelope';

export function createSender(dsn: string): DiagnosticsDevice['send'] {
  // The transport reads this at each request, which is the only way to give one a signal.
  const fetchOptions: RequestInit = {};
  // Never started with `init`: the native SDK would report crashes unscrubbed.
  const client = new ReactNativeClient({
    dsn,
    // The native transport hides the server's answer.
    transport: makeFetchTransport,
    transportOptions: { fetchOptions },
    integrations: [],
    stackParser: () => [],
  });

  return async (event, signal) => {
    fetchOptions.signal = signal;
    const answer = await client
      .getTransport()
      ?.send(envelopeOf(event, client.getSdkMetadata()));
    return answer?.statusCode;
  };
}
