import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export type InstalledPackage = {
  folder: string;
  name: string;
  version: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
};

/** The service worker of the browser build, which a development dependency brings. */
const ALSO_SHIPPED = ['workbox-precaching'];

/** Declared by shipped packages, but only run on the developer's machine. */
const TOOLS = new RegExp(
  `^(${[
    '@types/.+',
    '@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    '@sentry/(bundler-plugins|cli|expo-upload-sourcemaps)',
    'babel-plugin-.+',
    'commander',
    'hermes-compiler',
    'metro-source-map',
    'patch-package',
    'pngjs',
    'react-devtools-core',
    'tinyglobby',
    'typeorm',
    'ws',
    'yargs',
  ].join('|')})$`,
);

const readPackage = (folder: string): InstalledPackage => ({
  ...JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')),
  folder,
});

function locate(name: string, from: string): string {
  const folder = join(from, 'node_modules', name);
  if (existsSync(folder)) {
    return folder;
  }
  if (dirname(from) === from) {
    throw new Error(`${name} is not installed`);
  }
  return locate(name, dirname(from));
}

/** The app's dependencies and theirs. It errs towards naming a package that the bundler leaves out. */
export function shippedPackages(root: string): InstalledPackage[] {
  const found = new Map<string, InstalledPackage>();
  function visit(names: string[], from: string): void {
    for (const name of names.filter(each => !TOOLS.test(each))) {
      const folder = locate(name, from);
      if (!found.has(folder)) {
        const installed = readPackage(folder);
        found.set(folder, installed);
        visit(Object.keys(installed.dependencies ?? {}), folder);
      }
    }
  }
  const direct = Object.keys(readPackage(root).dependencies ?? {});
  visit([...direct, ...ALSO_SHIPPED], root);
  return [...found.values()];
}
