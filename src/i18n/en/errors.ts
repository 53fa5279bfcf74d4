import { MAX_FILE_BYTES } from '../../constants';
import type { ErrorCode } from '../../types/errors';

const REFUSED = 'Unsupported or too large';

export const errors = {
  openElsewhere: {
    title: 'The wallet is open elsewhere',
    message:
      'It is open in another tab or window. Close that one, then try again.',
  },
  databaseUnreadable: {
    title: 'The wallet could not be opened',
    message:
      'Its records could not be read. Nothing was changed or deleted. Check that the device has free space and try again. Do not uninstall the app: that would remove your files.',
  },
  databaseNewer: {
    title: 'This wallet needs a newer app',
    message:
      'It was last used with a newer release. Update the app to open it. Nothing was changed or deleted.',
  },
  crashed: {
    title: 'Something went wrong',
    message:
      'This screen could not be shown. Your saved documents are not affected.',
  },
  fileEmpty: { title: REFUSED, message: 'This file is empty.' },
  fileTooLarge: {
    title: REFUSED,
    message: `This file is larger than ${MAX_FILE_BYTES / 1024 / 1024} MB.`,
  },
  fileUnsupported: {
    title: REFUSED,
    message: 'This file is not a PDF, JPEG, PNG or HEIC.',
  },
  importFailed: {
    title: 'Could not copy the file',
    message:
      'Check that the file is downloaded and that the device has free space, then try again. Your wallet is unchanged.',
  },
  shareFailed: {
    title: 'Could not share the file',
    message: 'Check that the device has free space, then try again.',
  },
  recordGone: {
    title: 'Could not save',
    message:
      'The record that this belongs to was deleted. Your wallet is unchanged.',
  },
  insuranceNeedsDrone: {
    title: 'Choose a drone',
    message: 'Insurance covers a drone, so it can be moved but not unlinked.',
  },
  writeFailed: {
    title: 'Could not save',
    message:
      'Check that the device has free space, then try again. Your wallet is unchanged.',
  },
} as const satisfies Record<ErrorCode, { title: string; message: string }>;
