import type { DiagnosticsDevice } from '../types/diagnostics';

export const diagnostics: DiagnosticsDevice = {};
