import { diagnostics as diagnosticsDevice } from '../device/diagnostics';
import { diagnostics } from '.';

// The entry files import this first, so that an error while the app's modules load is reported too.
diagnosticsDevice.onUncaught(diagnostics.report);
