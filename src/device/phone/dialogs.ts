import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** A second tap while the dialog opens counts as a cancel. */
const NOTHING_CHOSEN: readonly string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

/** The answer of the system's open or save dialog, or null when nothing was chosen. */
export async function unlessDismissed<T>(
  dialog: Promise<T>,
): Promise<T | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && NOTHING_CHOSEN.includes(error.code)) {
      return null;
    }
    throw error;
  }
}
