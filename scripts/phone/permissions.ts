import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import StreamZip from 'node-stream-zip';
import { ANDROID_MANIFEST } from './android';
import { androidLibraries } from './autolinking';
import { type Checks, fromRoot } from './project';
import { findAll, parseXml, readXml, type XmlElement } from './xml';

const USED = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const NOTIFEE_CORE = 'node_modules/@notifee/react-native/android/libs';

/** Notifee's permissions are not in its sources but in the archive that it ships. */
async function notifeeCoreManifest() {
  const archive = readdirSync(fromRoot(NOTIFEE_CORE), {
    recursive: true,
    encoding: 'utf8',
  }).find(file => file.endsWith('.aar'));
  assert.ok(archive, `No archive in ${NOTIFEE_CORE}`);
  const zip = new StreamZip.async({ file: fromRoot(NOTIFEE_CORE, archive) });
  const manifest = await zip.entryData('AndroidManifest.xml');
  await zip.close();
  return parseXml(manifest.toString());
}

/** `base` is the capture-protection flavour that the app builds. */
const libraryManifests = () =>
  androidLibraries()
    .flatMap(({ sourceDir }) => [
      `${sourceDir}/src/main/AndroidManifest.xml`,
      `${sourceDir}/src/main/AndroidManifestNew.xml`,
      `${sourceDir}/src/base/AndroidManifest.xml`,
    ])
    .filter(existsSync)
    .map(readXml);

const nameOf = ({ attributes }: XmlElement) => attributes['android:name'];

export const PERMISSION_CHECKS: Checks = {
  async "Android: only the used permissions survive the libraries' manifests"() {
    const declared = [
      readXml(ANDROID_MANIFEST),
      await notifeeCoreManifest(),
      ...libraryManifests(),
    ].flatMap(manifest => findAll(manifest, 'uses-permission'));
    const removed = declared
      .filter(({ attributes }) => attributes['tools:node'] === 'remove')
      .map(nameOf);
    const merged = new Set(
      declared.map(nameOf).filter(name => !removed.includes(name)),
    );
    assert.deepEqual([...merged].sort(), USED);
  },
};
