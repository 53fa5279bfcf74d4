import type { LicenceFile } from '../../types/licences';

/** Read only when About opens, since the texts are large. */
export const loadLicences = async (): Promise<LicenceFile> =>
  require('../../../assets/licences.json');
