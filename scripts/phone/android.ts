import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import app from '../../app.json';
import { version } from '../../package.json';
import {
  APP_ID,
  assertHasCode,
  type Checks,
  fromRoot,
  readCode,
  readText,
} from './project';
import { findOne, readXml } from './xml';

export const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const ANDROID_RES = 'android/app/src/main/res';
export const ANDROID_SOURCES = 'android/app/src/main/java/app/dronewallet';
const APP_GRADLE = 'android/app/build.gradle';
const ROOT_GRADLE = 'android/build.gradle';

const resourceFiles = () =>
  readdirSync(fromRoot(ANDROID_RES), { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.xml'))
    .map(file => ({ file, root: readXml(`${ANDROID_RES}/${file}`) }));

const extractionRules = (section: string) =>
  findOne(
    readXml(`${ANDROID_RES}/xml/data_extraction_rules.xml`),
    section,
  ).children.map(
    ({ tag, attributes: { domain, path } }) => `${tag} ${domain} ${path}`,
  );

export const ANDROID_CHECKS: Checks = {
  'Android: name, id, version and minSdk'() {
    const label = findOne(
      readXml(`${ANDROID_RES}/values/strings.xml`),
      'string',
    );
    assert.equal(label.text, app.displayName);
    assertHasCode(
      `${ANDROID_SOURCES}/MainActivity.kt`,
      `getMainComponentName(): String = "${app.name}"`,
    );
    assertHasCode(
      APP_GRADLE,
      `namespace "${APP_ID}"`,
      `applicationId "${APP_ID}"`,
      'parse(file("$rootDir/../package.json")).version',
      'versionName = appVersion',
    );
    // versionCode gives minor and patch two digits each.
    assert.match(version, /^\d+\.\d{1,2}\.\d{1,2}$/);
    assertHasCode(ROOT_GRADLE, 'minSdkVersion = 30');
  },

  "Android: the libraries' install steps"() {
    const notifeeRepository = 'node_modules/@notifee/react-native/android/libs';
    assert.ok(existsSync(fromRoot(notifeeRepository, 'app/notifee/core')));
    assertHasCode(
      ROOT_GRADLE,
      notifeeRepository,
      'exclude group: "com.android.installreferrer"',
    );
    assertHasCode(
      APP_GRADLE,
      'autolinkLibrariesWithApp()',
      'react-native-config/android/dotenv.gradle',
      `resValue "string", "build_config_package", "${APP_ID}"`,
      'missingDimensionStrategy "react-native-capture-protection", "base"',
    );
    assertHasCode(
      `${ANDROID_SOURCES}/MainActivity.kt`,
      'fragmentFactory = RNScreensFragmentFactory()',
    );
    assert.ok(
      !readCode(APP_GRADLE).includes('sentry.gradle'),
      'The build must upload nothing to Sentry',
    );
  },

  'Android: a release is never signed with the debug key'() {
    const signingByBuildType = readCode(APP_GRADLE)
      .split('buildTypes')[1]
      .matchAll(/(\w+) \{[^{}]*?signingConfig\W+(.*)/g);
    assert.deepEqual(
      [...signingByBuildType].map(([, type, signing]) => [type, signing]),
      [
        ['debug', 'signingConfigs.debug'],
        ['release', 'signingConfigs.findByName("release")'],
      ],
    );
    assertHasCode(
      APP_GRADLE,
      'releaseStore = signingSetting("DRONE_WALLET_STORE_FILE")',
      'storeFile = file(releaseStore)',
    );
  },

  'Android: cloud backup takes nothing'() {
    const { attributes } = findOne(readXml(ANDROID_MANIFEST), 'application');
    assert.equal(attributes['android:allowBackup'], 'false');
    assert.equal(
      attributes['android:dataExtractionRules'],
      '@xml/data_extraction_rules',
    );
    assert.deepEqual(extractionRules('cloud-backup'), [
      'exclude root .',
      'exclude file .',
      'exclude database .',
      'exclude sharedpref .',
      'exclude external .',
    ]);
  },

  'Android: device transfer takes the database, the files and the flags'() {
    assert.deepEqual(extractionRules('device-transfer'), [
      'include file .',
      'include database async-storage',
      'exclude file staging',
      'exclude file diagnostics.sqlite',
      'exclude file datastore',
    ]);
  },

  'Android: resources are well formed and refer only to ones that exist'() {
    const resources = resourceFiles();
    const defined = resources.flatMap(({ file, root }) =>
      root.tag === 'resources'
        ? root.children.map(item => `@${item.tag}/${item.attributes.name}`)
        : `@${file.match(/^[a-z]+/)}/${basename(file, '.xml')}`,
    );
    const dangling = resources
      .map(({ file }) => `${ANDROID_RES}/${file}`)
      .concat(ANDROID_MANIFEST)
      .flatMap(
        file =>
          readText(file).match(
            /@(color|drawable|mipmap|string|style|xml)\/\w+/g,
          ) ?? [],
      )
      // AppCompat supplies those that start with abc_.
      .filter(name => !defined.includes(name) && !name.includes('/abc_'));
    assert.deepEqual(dangling, []);
  },
};
