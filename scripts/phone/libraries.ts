import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { androidLibraries, linkedLibraries } from './autolinking';
import {
  type Checks,
  fromRoot,
  readCode,
  readJson,
  readText,
  run,
} from './project';
import { readXml } from './xml';

/** What AppCompat 1.7, a dependency of React Native, asks of its users. */
const OLDEST_COMPILE_SDK = 34;

const hasNativeCode = (name: string) =>
  readdirSync(fromRoot('node_modules', name)).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );

export const LIBRARY_CHECKS: Checks = {
  'every native dependency is autolinked on both phones'() {
    const native = Object.keys(dependencies).filter(
      name => name !== 'react-native' && hasNativeCode(name),
    );
    const linked = linkedLibraries()
      .filter(({ platforms }) => platforms.android && platforms.ios)
      .map(({ name }) => name);
    assert.deepEqual(linked.sort(), native.sort());
    return `${linked.length} libraries`;
  },

  'every library suits Gradle 9 and current AndroidX'() {
    for (const { name, sourceDir } of androidLibraries()) {
      const script = ['build.gradle', 'build.gradle.kts']
        .map(file => `${sourceDir}/${file}`)
        .find(existsSync);
      const gradle = readCode(script ?? assert.fail(`${name} has no script`));
      assert.ok(!/jcenter\(\)/.test(gradle), `${name} calls jcenter()`);
      const pinnedSdk = gradle.match(/compileSdkVersion[ =]+(\d+)/)?.[1];
      assert.ok(
        !pinnedSdk || Number(pinnedSdk) >= OLDEST_COMPILE_SDK,
        `${name} compiles against SDK ${pinnedSdk}`,
      );
      // React Native's Gradle plugin takes a missing namespace from the manifest.
      assert.ok(
        /namespace\W+["']/.test(gradle) ||
          readXml(`${sourceDir}/src/main/AndroidManifest.xml`).attributes
            .package,
        `${name} has no namespace`,
      );
    }
  },

  'every patch is for the installed version, and applied'() {
    const patches = readdirSync(fromRoot('patches'));
    for (const patch of patches) {
      const parts = patch.replace(/\.patch$/, '').split('+');
      const patchedVersion = parts.pop();
      const { version } = readJson<{ version: string }>(
        `node_modules/${parts.join('/')}/package.json`,
      );
      assert.equal(version, patchedVersion, `${patch} meets ${version}`);
      run('git', ['apply', '--reverse', '--check', `patches/${patch}`]);
    }
    return `${patches.length} patches`;
  },

  'the date picker closes its dialog also in a stopped activity'() {
    const source = readCode(
      'node_modules/@react-native-community/datetimepicker/android/src/main/java/com/reactcommunity/rndatetimepicker/Common.java',
    );
    assert.deepEqual(source.match(/\.dismiss\w*\(/g), [
      '.dismissAllowingStateLoss(',
    ]);
  },

  // OnePlus phones have a handler of their own, which overrides every caller of the guarded method.
  'no keychain handler prompts in a stopped activity'() {
    const folder =
      'node_modules/react-native-keychain/android/src/main/java/com/oblador/keychain/resultHandler';
    const handlers = readdirSync(fromRoot(folder))
      .map(file => readCode(`${folder}/${file}`))
      .join('');
    assert.equal(handlers.match(/\.authenticate\(/g)?.length, 1);
    assert.match(
      handlers,
      /isStateSaved\) \{\s+onAuthenticationError\(.*\s+return prompt\s+\}\s+prompt\.authenticate\(/,
    );
  },

  'the only build setting is SENTRY_DSN, empty by default'() {
    const settings = readText('.env.example').match(/^[^#\n].*/gm);
    assert.deepEqual(settings, ['SENTRY_DSN=']);
  },
};
