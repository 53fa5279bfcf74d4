import fs from 'fs';
import path from 'path';
import { fileURLToPath } from 'url';
import { nativeCall } from '../phone/faults';
import { onNewPhone, phone } from '../phone/phone';

export const shareSheet = {
  /** What other apps got: `{ name, type, bytes }`. */
  received: [],
  /** How the user's shares end: 'share', 'cancel' or 'fail'. */
  outcome: 'share',
};

onNewPhone(() => {
  shareSheet.received = [];
  shareSheet.outcome = 'share';
});

function open({ url, type, failOnCancel = true }) {
  const file = fileURLToPath(url);
  if (phone.os === 'android' && !file.startsWith(phone.folder('cache'))) {
    throw new Error('The file provider gave a null Uri');
  }
  if (shareSheet.outcome === 'fail') {
    throw new Error('not_available');
  }
  if (shareSheet.outcome === 'cancel') {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true, message: 'CANCELED' };
  }
  const bytes = fs.readFileSync(file);
  shareSheet.received.push({ name: path.basename(file), type, bytes });
  return { success: true, message: 'com.example.mail' };
}

export default { open: options => nativeCall(() => open(options)) };
