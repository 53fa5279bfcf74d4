import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile, Pickers } from '../types/device';
import { absolutePath, copyOver } from './phone/disk';
import { removePickerCopies } from './phone/pickerCopies';

const FILE_SCHEME = 'file://';

/** A second tap while the picker opens is no more a choice than a cancel is. */
const NOTHING_CHOSEN: readonly string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

function pickedFile(
  uri: string,
  facts: Pick<PickedFile, 'name' | 'declaredType' | 'size'>,
): PickedFile {
  // blob-util streams Android's `content://` itself, which saves the copy of `keepLocalCopy`.
  const source = uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
  return {
    ...facts,
    // Copied, not moved: Android hides a photo that a full disk cut short, and a copy then fails too.
    copyTo: target => copyOver(source, absolutePath(target)),
    dispose: removePickerCopies,
  };
}

export const pickers: Pickers = {
  async pickDocument() {
    try {
      const [{ uri, name, type, size }] = await pick({
        mode: 'import',
        type: [types.pdf, types.images],
      });
      return pickedFile(uri, { name, declaredType: type, size });
    } catch (error) {
      if (isErrorWithCode(error) && NOTHING_CHOSEN.includes(error.code)) {
        return null;
      }
      throw error;
    }
  },

  async pickPhoto() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const photo = assets?.[0];
    if (errorCode || !photo?.uri) {
      await removePickerCopies();
      throw new Error(`The photo library failed: ${errorCode ?? 'no photo'}`);
    }
    return pickedFile(photo.uri, {
      // iOS gives the random name of its copy, which tells the user nothing.
      name: Platform.OS === 'ios' ? null : photo.fileName ?? null,
      declaredType: photo.type ?? null,
      size: photo.fileSize ?? null,
    });
  },
};
