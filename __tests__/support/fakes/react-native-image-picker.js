import { randomUUID } from 'crypto';
import fs from 'fs';
import path from 'path';
import { pathToFileURL } from 'url';
import { chunksOf, writeChunks } from '../phone/disk';
import { nativeCall } from '../phone/faults';
import { onNewPhone, phone } from '../phone/phone';
import { userFile } from '../phone/userFiles';

const IOS_TYPE_BY_FIRST_BYTE = { 0x89: 'png', 0x47: 'gif' };

let answers;

/** What the user does in the next pickers to open. With nothing queued, the user cancels. */
export const photoLibrary = {
  /** `{ name, bytes or path, type? }` */
  choose: file => answers.push({ file }),
  fail: errorCode => answers.push({ errorCode }),
};

onNewPhone(() => {
  answers = [];
});

/** iOS guesses the type from one byte, so HEIC comes back as `image/jpg`. */
function iosAsset(original) {
  const [first] = chunksOf(original, 0, 1);
  const extension = IOS_TYPE_BY_FIRST_BYTE[first?.[0]] ?? 'jpg';
  const fileName = `${randomUUID().toUpperCase()}.${extension}`;
  const copy = path.join(phone.folder('temporary'), fileName);
  const asset = {
    uri: pathToFileURL(copy).href,
    fileName,
    type: `image/${extension}`,
  };
  if (writeChunks(copy, chunksOf(original))) {
    return { ...asset, fileSize: fs.statSync(copy).size };
  }
  // The write is atomic, and its failure is not reported.
  fs.rmSync(copy);
  return asset;
}

/** Swallows copy errors. */
function androidCopy(original) {
  const name = `rn_image_picker_lib_temp_${randomUUID()}.jpg`;
  const copy = path.join(phone.folder('cache'), name);
  writeChunks(copy, chunksOf(original));
  return copy;
}

function androidAsset(original, { name, type = 'image/jpeg' }) {
  const copy = androidCopy(original);
  // `getOriginalFilePath` makes a second copy and drops its address.
  androidCopy(original);
  return {
    uri: pathToFileURL(copy).href,
    fileName: name,
    type,
    fileSize: fs.statSync(copy).size,
  };
}

export function launchImageLibrary() {
  return nativeCall(() => {
    const { file, errorCode } = answers.shift() ?? {};
    if (!file) {
      return errorCode ? { errorCode } : { didCancel: true };
    }
    const assetOf = phone.os === 'ios' ? iosAsset : androidAsset;
    return { assets: [assetOf(userFile(file), file)] };
  });
}
