import { storedValues } from '@react-native-async-storage/async-storage';
import { XMLParser } from 'fast-xml-parser';
import fs from 'fs';
import os from 'os';
import path from 'path';
import { freshPhone } from './handset';
import { endProcess, phone } from './phone/phone';

const RULES = 'android/app/src/main/res/xml/data_extraction_rules.xml';

function androidTransfers(domain, file) {
  const { include = [], exclude = [] } = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: tag => tag.endsWith('clude'),
  }).parse(fs.readFileSync(RULES))['data-extraction-rules']['device-transfer'];
  const covers = rule =>
    rule.domain === domain &&
    (rule.path === '.' || `${file}/`.startsWith(`${rule.path}/`));
  return include.some(covers) && !exclude.some(covers);
}

/** iOS takes all of Documents, and not the flags: AsyncStorage excludes its folder from backups. */
const travels = (domain, file) =>
  phone.os === 'ios' ? domain === 'file' : androidTransfers(domain, file);

/**
 * Ends the app and sets up a fresh phone with what the system's own transfer brings, on Android by the
 * project's real rules. The keychain, the notification permission and pending notifications stay behind.
 */
export function moveToNewPhone() {
  endProcess();
  const from = phone.folder('documents');
  const inTransit = fs.mkdtempSync(path.join(os.tmpdir(), 'wallet-transfer-'));
  fs.cpSync(from, inTransit, {
    recursive: true,
    filter: file => file === from || travels('file', path.relative(from, file)),
  });
  const flags = travels('database', 'async-storage') ? [...storedValues] : [];

  freshPhone({ platform: phone.os, zone: phone.zone, time: Date.now() });
  fs.cpSync(inTransit, phone.folder('documents'), { recursive: true });
  fs.rmSync(inTransit, { recursive: true });
  flags.forEach(([key, value]) => storedValues.set(key, value));
}
