export interface DiagnosticsDevice {}
