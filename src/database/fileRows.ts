import { storedName } from '../rules/fileNames';
import type { FileFacts } from '../types/records';
import type { TableOf } from './repository';

/** What decides a stored file's name. */
export type FileKey = Pick<FileFacts, 'fileHash' | 'mimeType'>;

/** Its id is the file's name in storage. */
export type FileRow = FileKey & { id: string };

export const fileRowOf = ({ fileHash, mimeType }: FileKey): FileRow => ({
  id: storedName({ fileHash, mimeType }),
  fileHash,
  mimeType,
});

const columns = { id: 'plain', fileHash: 'plain', mimeType: 'plain' } as const;

/** Stored files that an operation under way may leave unused. */
export const NOTED_FILES: TableOf<FileRow> = { name: 'NOTED_FILES', columns };

/** Stored files whose bytes were found not to match their hash. */
export const DAMAGED_FILES: TableOf<FileRow> = {
  name: 'DAMAGED_FILES',
  columns,
};
