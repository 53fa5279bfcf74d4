import { createEventEnvelope, type SdkMetadata } from '@sentry/core';
import type { DiagnosticEvent } from '../../types/diagnostics';

/** Built here and not by `captureEvent`, which would add the scope and the device's context. */
export function envelopeOf(
  { id, errorType, frames, appVersion }: DiagnosticEvent,
  metadata: SdkMetadata | undefined,
) {
  const outermostFirst = frames
    .map(({ script, line, column }) => ({
      filename: `app:///${script}`,
      lineno: line,
      colno: column,
    }))
    .reverse();
  return createEventEnvelope(
    {
      event_id: id,
      platform: 'javascript',
      release: appVersion,
      exception: {
        values: [
          {
            type: errorType,
            ...(frames.length > 0 && {
              stacktrace: { frames: outermostFirst },
            }),
          },
        ],
      },
    },
    undefined,
    metadata,
  );
}
