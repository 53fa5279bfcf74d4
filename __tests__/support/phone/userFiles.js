import fs from 'fs';
import path from 'path';
import { phone } from './phone';

const PROVIDER = 'content://com.android.providers.downloads.documents/';

/** Puts `bytes` among the user's own files, outside the app. A `path` is used where it is. */
export function userFile({ bytes, path: existing }) {
  if (existing) {
    return existing;
  }
  const file = path.join(fs.mkdtempSync(`${phone.root}/user-`), 'original');
  fs.writeFileSync(file, bytes);
  return file;
}

export const contentUriOf = file => PROVIDER + encodeURIComponent(file);

export const fileOfContentUri = uri =>
  decodeURIComponent(uri.slice(PROVIDER.length));
