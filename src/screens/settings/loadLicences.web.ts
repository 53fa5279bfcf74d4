import type { LicenceFile } from '../../types/licences';

/** Fetched only when About opens, since the texts are large. */
export const loadLicences = async (): Promise<LicenceFile> =>
  (await import('../../../assets/licences.json')).default;
