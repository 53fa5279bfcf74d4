import { getClient, init } from '@sentry/react-native';
import type { DiagnosticsDevice } from '../../types/diagnostics';
import { envelopeOf } from './envelope';

export function createSender(dsn: string): DiagnosticsDevice['send'] {
  // The transport reads this at each request, which is the only way to give one a signal.
  const fetchOptions: RequestInit = {};
  init({
    dsn,
    // The native SDK would report crashes unscrubbed, and its transport hides the answer.
    enableNative: false,
    defaultIntegrations: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    transportOptions: { fetchOptions },
  });
  const client = getClient();

  return async (event, signal) => {
    fetchOptions.signal = signal;
    const answer = await client
      ?.getTransport()
      ?.send(envelopeOf(event, client.getSdkMetadata()));
    return answer?.statusCode;
  };
}
