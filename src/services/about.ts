import type { ServiceContext } from './context';

/** What Settings says about this build. */
export function createAbout({ device }: ServiceContext) {
  return {
    version: () => device.diagnostics.appVersion(),
    sendsDiagnostics: () => device.diagnostics.canSend(),
  };
}
