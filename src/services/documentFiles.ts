import type { ServiceContext } from './context';
import { createFileCommits } from './fileCommits';
import { createFilePresence } from './filePresence';

export type { IncomingFile } from './fileCommits';

/** The stored files: which of them are present, and changing them together with the records. */
export function createDocumentFiles(context: ServiceContext) {
  const presence = createFilePresence(context);
  return { ...presence, ...createFileCommits(context, presence) };
}

export type DocumentFiles = ReturnType<typeof createDocumentFiles>;
