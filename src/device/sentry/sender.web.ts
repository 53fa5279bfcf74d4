import {
  createTransport,
  getEnvelopeEndpointWithUrlEncodedAuth,
  makeDsn,
  SDK_VERSION,
  type SdkMetadata,
} from '@sentry/core';
import type { DiagnosticsDevice } from '../../types/diagnostics';
import { envelopeOf } from './envelope';

const METADATA: SdkMetadata = {
  sdk: {
    name: 'sentry.javascript.core',
    version: SDK_VERSION,
    settings: { infer_ip: 'never' },
  },
};

/** Sentry's core alone, since its React Native package imports parts that a browser lacks. */
export function createSender(dsn: string): DiagnosticsDevice['send'] {
  const address = makeDsn(dsn);
  if (!address) {
    throw new Error('SENTRY_DSN is not a DSN');
  }
  const url = getEnvelopeEndpointWithUrlEncodedAuth(address);
  let signal: AbortSignal;

  const transport = createTransport(
    { recordDroppedEvent: () => undefined },
    async ({ body }) => {
      const { status, headers } = await fetch(url, {
        method: 'POST',
        body: body as BodyInit,
        credentials: 'omit',
        referrerPolicy: 'no-referrer',
        signal,
      });
      return {
        statusCode: status,
        headers: {
          'retry-after': headers.get('Retry-After'),
          'x-sentry-rate-limits': headers.get('X-Sentry-Rate-Limits'),
        },
      };
    },
  );

  return async (event, deadline) => {
    signal = deadline;
    return (await transport.send(envelopeOf(event, METADATA))).statusCode;
  };
}
