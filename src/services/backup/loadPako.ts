/** Evaluated on first use, which keeps it out of the app's start. */
export const loadPako = async (): Promise<typeof import('pako')> =>
  require('pako');
