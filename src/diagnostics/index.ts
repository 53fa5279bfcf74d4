import { diagnostics as diagnosticsDevice } from '../device/diagnostics';
import { newId } from '../device/ids';
import { createDiagnostics } from '../services/diagnostics';

/** The app's one sink. It takes only the adapters that it needs, so that it outlasts a failure in any other. */
export const diagnostics = createDiagnostics({
  diagnostics: diagnosticsDevice,
  newId,
});
