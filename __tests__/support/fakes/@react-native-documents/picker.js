import fs from 'fs';
import path from 'path';
import { fileURLToPath, pathToFileURL } from 'url';
import { nativeCall } from '../../phone/faults';
import { onNewPhone, onProcessEnd, phone } from '../../phone/phone';
import { contentUriOf, userFile } from '../../phone/userFiles';

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
  NULL_PRESENTER: 'NULL_PRESENTER',
};

export const isErrorWithCode = error =>
  typeof error === 'object' && error !== null && 'code' in error;

const perPlatform = (ios, android) => (phone.os === 'ios' ? ios : android);

export const types = {
  get allFiles() {
    return perPlatform('public.item', '*/*');
  },
  get images() {
    return perPlatform('public.image', 'image/*');
  },
  get pdf() {
    return perPlatform('com.adobe.pdf', 'application/pdf');
  },
};

let answers;
let showing = false;

/** What the user does in the next pickers to open. With nothing queued, the user cancels. */
export const documentPicker = {
  /** The options of each call. */
  requests: [],
  /** `{ name, bytes or path, type?, size? }`. Android's providers may give null for the facts. */
  choose: file => answers.push({ file }),
  fail: code => answers.push({ code }),
};

let saveAnswers;

/** What the user does in the next save dialogs. With nothing queued, the user saves. */
export const saveDialog = {
  /** The options of each call. */
  requests: [],
  /** The path of each file saved, among the user's own. */
  saved: [],
  cancel: () => saveAnswers.push({ code: errorCodes.OPERATION_CANCELED }),
  fail: code => saveAnswers.push({ code }),
  /** Android creates the file, cannot write to it, and resolves with `error` set. */
  failQuietly: () => saveAnswers.push({ quietly: true }),
};

onNewPhone(() => {
  saveAnswers = [];
  saveDialog.requests = [];
  saveDialog.saved = [];
  answers = [];
  documentPicker.requests = [];
});

onProcessEnd(() => {
  showing = false;
});

/** iOS rejects with plain objects under the New Architecture. */
const rejection = code =>
  perPlatform({ code, message: code }, Object.assign(Error(code), { code }));

const INBOX_LIFE_MS = 60_000;

/** In import mode iOS hands over a copy in the app's temporary folder, and deletes it a minute later. */
function inboxCopy(original, name) {
  const inbox = path.join(phone.folder('temporary'), 'app.wallet-Inbox');
  fs.mkdirSync(inbox, { recursive: true });
  const copy = path.join(inbox, (name ?? 'Untitled').replaceAll('/', ':'));
  fs.copyFileSync(original, copy);
  setTimeout(() => fs.rmSync(copy, { force: true }), INBOX_LIFE_MS);
  return copy;
}

function respond(file, mode) {
  const original = userFile(file);
  const { name, type = null, size = fs.statSync(original).size } = file;
  const uri =
    phone.os === 'android'
      ? contentUriOf(original)
      : pathToFileURL(mode === 'open' ? original : inboxCopy(original, name))
          .href;
  return { uri, name, type, size, error: null, hasRequestedType: true };
}

/** The library shows one dialog at a time. */
async function present(answer) {
  if (showing) {
    throw rejection(errorCodes.IN_PROGRESS);
  }
  showing = true;
  return nativeCall(() => {
    showing = false;
    return answer();
  });
}

export const pick = (options = {}) =>
  present(() => {
    documentPicker.requests.push(options);
    const { file, code = errorCodes.OPERATION_CANCELED } =
      answers.shift() ?? {};
    if (!file) {
      throw rejection(code);
    }
    return [respond(file, options.mode)];
  });

export const saveDocuments = options =>
  present(() => {
    saveDialog.requests.push(options);
    const { code, quietly } = saveAnswers.shift() ?? {};
    if (code) {
      throw rejection(code);
    }
    // Android cannot infer the type of a `file://` address.
    if (phone.os === 'android' && !options.mimeType) {
      throw rejection('OTHER_PRESENTING_ERROR');
    }
    const source = fileURLToPath(options.sourceUris[0]);
    const name = perPlatform(path.basename(source), options.fileName);
    const target = path.join(fs.mkdtempSync(`${phone.root}/saved-`), name);
    const uri = perPlatform(pathToFileURL(target).href, contentUriOf(target));
    if (quietly) {
      fs.writeFileSync(target, '');
      return [
        { uri, name, error: 'No data was copied to the destination file' },
      ];
    }
    if (phone.os === 'ios' && !options.copy) {
      fs.renameSync(source, target);
    } else {
      // Without the flag Node truncates the new file, and ext4 then waits for the disk, as the dialog does not.
      fs.copyFileSync(source, target, fs.constants.COPYFILE_EXCL);
    }
    saveDialog.saved.push(target);
    return [{ uri, name, error: null }];
  });
