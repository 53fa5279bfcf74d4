import { Buffer } from 'buffer';
import { createHash } from 'crypto';
import fs from 'fs';
import path from 'path';
import { chunksOf, disk, DISK_BYTES, writeChunks } from '../phone/disk';
import { nativeCall, step } from '../phone/faults';
import { refuseNetwork } from '../phone/network';
import { onProcessEnd, phone } from '../phone/phone';
import { fileOfContentUri } from '../phone/userFiles';

const isIos = () => phone.os === 'ios';

function fail(code, message) {
  throw Object.assign(new Error(message), { code });
}

const noSpace = () => fail('EUNSPECIFIED', 'No space left on device');

/** Only Android strips `file://`, and neither platform percent-decodes. */
const plain = file => (isIos() ? file : file.replace(/^file:\/\//, ''));

/** Android also opens `content://` where it streams from a source. */
const readable = file =>
  !isIos() && file.startsWith('content://')
    ? fileOfContentUri(file)
    : plain(file);

function existing(file, code = 'ENOENT') {
  return fs.existsSync(file) ? file : fail(code, `No such file '${file}'`);
}

function factsOf(file) {
  const stats = fs.statSync(file);
  return {
    filename: path.basename(file),
    path: file,
    size: stats.size,
    type: stats.isDirectory() ? 'directory' : 'file',
    lastModified: Math.floor(stats.mtimeMs),
  };
}

function refuseOverwriteOnIos(target) {
  if (isIos() && fs.existsSync(target)) {
    fail('EUNSPECIFIED', 'An item with the same name already exists');
  }
}

function writeHalf(source, target, start = 0, end = Infinity) {
  if (fs.existsSync(source) && !fs.existsSync(target)) {
    const stop = Math.min(end, fs.statSync(source).size);
    writeChunks(
      target,
      chunksOf(source, start, Math.floor((start + stop) / 2)),
    );
  }
}

function writeFromFile(file, source, append) {
  if (isIos() && !fs.existsSync(source)) {
    writeChunks(file, [], { append });
    return -1;
  }
  const chunks = chunksOf(existing(plain(source)));
  // iOS ignores write errors here, and reports the bytes that it read.
  if (!writeChunks(file, chunks, { append }) && !isIos()) {
    noSpace();
  }
  return fs.statSync(plain(source)).size;
}

function write(file, data, encoding, append) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  if (encoding === 'uri') {
    return writeFromFile(file, data, append);
  }
  const bytes = Buffer.from(data, encoding);
  disk.bytesThroughJs += bytes.length;
  return writeChunks(file, [bytes], { append }) ? bytes.length : noSpace();
}

const beingAppended = new Set();
onProcessEnd(() => beingAppended.clear());

/** The library promises no order for two appends to one file, and Android's pool would mix their bytes. */
async function oneAtATime(file, append) {
  if (beingAppended.has(file)) {
    throw new Error('Two appends to one file at once');
  }
  beingAppended.add(file);
  return append().finally(() => beingAppended.delete(file));
}

const fileSystem = {
  dirs: {
    get DocumentDir() {
      return phone.folder('documents');
    },
    get CacheDir() {
      return phone.folder('cache');
    },
  },

  // Not a step: it has no way to fail and changes nothing.
  exists: file => nativeCall(() => fs.existsSync(plain(file))),

  mkdir: folder =>
    step(`mkdir ${folder}`, () => {
      if (fs.existsSync(plain(folder))) {
        fail('EEXIST', `'${folder}' already exists`);
      }
      if (disk.free === 0) {
        noSpace();
      }
      fs.mkdirSync(plain(folder), { recursive: true });
      return true;
    }),

  ls: folder =>
    step(`ls ${folder}`, () => [...fs.readdirSync(existing(plain(folder)))]),

  stat: file =>
    step(`stat ${file}`, () => factsOf(existing(plain(file), null))),

  // Unlike `stat`, it leaves sizes as the text that both platforms send.
  lstat: folder =>
    step(`lstat ${folder}`, () =>
      [...fs.readdirSync(existing(plain(folder), 'EUNSPECIFIED'))]
        .map(name => factsOf(`${plain(folder)}/${name}`))
        .map(facts => ({ ...facts, size: String(facts.size) })),
    ),

  unlink: file =>
    step(`unlink ${file}`, () => {
      if (!isIos()) {
        existing(plain(file), 'EUNSPECIFIED');
      }
      fs.rmSync(plain(file), { recursive: true, force: true });
    }),

  cp: (source, target) =>
    step(
      `cp ${source} ${target}`,
      () => {
        const from = existing(readable(source), 'EUNSPECIFIED');
        refuseOverwriteOnIos(target);
        if (!writeChunks(plain(target), chunksOf(from))) {
          noSpace();
        }
      },
      () => writeHalf(readable(source), plain(target)),
    ),

  mv: (source, target) =>
    step(
      `mv ${source} ${target}`,
      () => {
        const from = existing(plain(source), 'EUNSPECIFIED');
        refuseOverwriteOnIos(target);
        fs.renameSync(from, plain(target));
      },
      // Android deletes the target before it renames.
      () => isIos() || fs.rmSync(plain(target), { force: true }),
    ),

  hash: (file, algorithm) =>
    step(`hash ${file}`, () => {
      const hash = createHash(algorithm);
      for (const chunk of chunksOf(existing(readable(file)))) {
        hash.update(chunk);
      }
      return hash.digest('hex');
    }),

  // Stops silently at the end of the file. iOS also ignores write errors.
  slice: (source, target, start, end) =>
    step(
      `slice ${source} ${target}`,
      () => {
        // Given a start of 0, the library's JavaScript first calls `stat`, which cannot open `content://`.
        if (!start) {
          existing(plain(source));
        }
        const from = existing(readable(source));
        const chunks = chunksOf(from, Math.trunc(start), end);
        if (!writeChunks(plain(target), chunks) && !isIos()) {
          noSpace();
        }
        return target;
      },
      () => writeHalf(readable(source), plain(target), Math.trunc(start), end),
    ),

  readFile: (file, encoding = 'utf8') =>
    step(`readFile ${file}`, () => {
      const bytes = fs.readFileSync(existing(readable(file)));
      disk.bytesThroughJs += bytes.length;
      return bytes.toString(encoding);
    }),

  writeFile: (file, data, encoding = 'utf8') =>
    step(`writeFile ${file}`, () => write(file, data, encoding, false)),

  appendFile: (file, data, encoding = 'utf8') =>
    oneAtATime(file, () =>
      step(`appendFile ${file}`, () => write(file, data, encoding, true)),
    ),

  df: () =>
    step('df', () =>
      isIos()
        ? { free: disk.free, total: DISK_BYTES }
        : {
            internal_free: String(disk.free),
            internal_total: String(DISK_BYTES),
            external_free: '-1',
            external_total: '-1',
          },
    ),
};

export default {
  fs: fileSystem,
  fetch: (_method, url) => refuseNetwork(url),
};
