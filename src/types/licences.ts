export type LicenceNotice = {
  name: string;
  version: string | null;
  licence: string | null;
  textIndex: number;
};

/** `assets/licences.json`, which `npm run licences` writes. Packages with one text share it. */
export type LicenceFile = {
  notices: LicenceNotice[];
  /** In paragraphs, so that the bytecode holds a repeated one only once. */
  texts: string[][];
};
