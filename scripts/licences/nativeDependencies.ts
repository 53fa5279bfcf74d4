import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { InstalledPackage } from './packages';

/** `"group:name` or `group: 'group', name: 'name'`, in a configuration that reaches a release. */
const MAVEN =
  /^\s*(?:implementation|api|runtimeOnly)\b.*?["']([\w.-]+)(?::|',\s*name:\s*')([\w.-]+)/gm;
const CATALOG_ALIAS = /^\s*(?:implementation|api)\(libs\.([\w.]+)\)/gm;
const POD = /^\s*(?:\w+\.dependency|pod) ["']([\w-]+)/gm;
const FRAMEWORK = /^[^#\n]*?(\w+)\.xcframework/gm;

function find(file: string, pattern: RegExp): string[] {
  const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return [...text.matchAll(pattern)].map(([, ...parts]) => parts.join(':'));
}

/** React Native names its Maven libraries through a version catalog, and its pods in scripts. */
function ofReactNative(folder: string): string[] {
  const catalog = join(folder, 'gradle/libs.versions.toml');
  const moduleOf = (alias: string) =>
    find(catalog, new RegExp(`^${alias} = .*module = "(.+?)"`, 'gm'))[0] ??
    alias;
  return [
    ...find(join(folder, 'ReactAndroid/build.gradle.kts'), CATALOG_ALIAS).map(
      moduleOf,
    ),
    ...find(join(folder, 'scripts/react_native_pods.rb'), POD),
    ...find(join(folder, 'scripts/cocoapods/jsengine.rb'), POD),
  ];
}

const ofLibrary = (folder: string) =>
  readdirSync(folder)
    .filter(file => file.endsWith('.podspec'))
    .map(file => join(folder, file))
    .flatMap(podspec => [...find(podspec, POD), ...find(podspec, FRAMEWORK)])
    .concat(
      find(join(folder, 'android/build.gradle'), MAVEN),
      find(join(folder, 'android/build.gradle.kts'), MAVEN),
    );

/** The Maven modules, pods and frameworks that the packages' Gradle files and podspecs name. */
export const nativeDependencies = (packages: InstalledPackage[]): string[] => [
  ...new Set(
    packages.flatMap(({ name, folder }) =>
      name === 'react-native' ? ofReactNative(folder) : ofLibrary(folder),
    ),
  ),
];
