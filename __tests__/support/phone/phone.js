import fs from 'fs';
import os from 'os';
import path from 'path';

export const PLATFORMS = ['ios', 'android'];

const FOLDERS = {
  ios: { documents: 'Documents', cache: 'Library/Caches', temporary: 'tmp' },
  android: { documents: 'files', cache: 'cache', temporary: 'cache' },
};

const resets = [];
const exits = [];

/** Runs `reset` now and for each new phone. A fake sets up all of its state in it. */
export function onNewPhone(reset) {
  resets.push(reset);
  reset();
}

/** Runs `drop` whenever the app's process ends. A fake drops what lives only in memory in it. */
export function onProcessEnd(drop) {
  exits.push(drop);
}

/** What all the fakes share. `root` holds the app's container and, beside it, the user's files. */
export const phone = {
  os: 'ios',
  zone: 'UTC',
  root: null,
  container: null,
  folder(kind) {
    return path.join(this.container, FOLDERS[this.os][kind]);
  },
};

export function endProcess() {
  exits.forEach(drop => drop());
}

export function discardPhone() {
  endProcess();
  if (phone.root) {
    fs.rmSync(phone.root, { recursive: true });
    phone.root = null;
  }
}

export function createPhone({ platform = 'ios', zone = 'Europe/Berlin' } = {}) {
  discardPhone();
  phone.os = platform;
  phone.zone = zone;
  phone.root = fs.mkdtempSync(path.join(os.tmpdir(), 'wallet-phone-'));
  phone.container = path.join(phone.root, 'container');
  for (const kind of Object.keys(FOLDERS[platform])) {
    fs.mkdirSync(phone.folder(kind), { recursive: true });
  }
  resets.forEach(reset => reset());
}

/** What an iOS update does. Call it while the app is not running. */
export function moveContainer() {
  const moved = `${phone.container}-updated`;
  fs.renameSync(phone.container, moved);
  phone.container = moved;
}
