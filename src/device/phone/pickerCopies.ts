import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { namesIn, removeIfPresent } from './disk';

const { dirs } = BlobUtil.fs;

const ANDROID_PHOTO = /^rn_image_picker_lib_temp_/;
const IOS_PHOTO = /^[0-9A-F-]{36}\.\w+$/;
const IOS_DOCUMENT_INBOX = /-Inbox$/;

async function pathsIn(folder: string, pattern = /./): Promise<string[]> {
  const names = await namesIn(folder);
  return names
    .filter(name => pattern.test(name))
    .map(name => `${folder}/${name}`);
}

async function findCopies(): Promise<string[]> {
  if (Platform.OS === 'android') {
    return pathsIn(dirs.CacheDir, ANDROID_PHOTO);
  }
  // The library has no constant for the temporary folder, which stands beside Documents.
  const temporary = dirs.DocumentDir.replace(/[^/]+$/, 'tmp');
  const copies = await pathsIn(temporary, IOS_PHOTO);
  for (const inbox of await pathsIn(temporary, IOS_DOCUMENT_INBOX)) {
    copies.push(...(await pathsIn(inbox)));
  }
  return copies;
}

/**
 * Finds the pickers' copies by name, inside the app's own folders. Their answers are not enough:
 * Android's photo picker makes a second copy that it never reports, and a kill loses the answer.
 */
export async function removePickerCopies(): Promise<void> {
  for (const copy of await findCopies()) {
    await removeIfPresent(copy);
  }
}
