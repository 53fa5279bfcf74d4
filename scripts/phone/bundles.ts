import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { assertBundleSendsReport } from './bundledSender';
import {
  type Checks,
  fromRoot,
  readJson,
  run,
  runReactNative,
} from './project';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const MAX_BYTECODE_BYTES = 5_000_000;

const BROWSER_ONLY =
  /\/src\/(device\/web\/|.*\.web\.tsx?$)|node_modules\/(react-native-web|react-dom|pdfjs-dist|@sqlite\.org)\//;

/** Bundles as a release build does: unminified, since hermesc optimises. */
function compileBundle(platform: 'android' | 'ios', outDir: string): string {
  const bundle = join(outDir, `${platform}.js`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert.deepEqual(
    sources.filter(source => BROWSER_ONLY.test(source)),
    [],
  );

  const bytecode = join(outDir, `${platform}.hbc`);
  const hermesc = HERMESC_BY_HOST[process.platform];
  assert.ok(hermesc, `hermesc is not built for ${process.platform}`);
  run(fromRoot('node_modules/hermes-compiler/hermesc', hermesc), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecode}`,
    bundle,
  ]);
  const { size } = statSync(bytecode);
  const figure = `${size.toLocaleString('en')} bytes of bytecode`;
  assert.ok(size <= MAX_BYTECODE_BYTES, `${figure} are too many`);
  return `${sources.length} modules, ${figure}`;
}

export const BUNDLE_CHECKS: Checks = {
  'bundle: Android release compiles to at most 5 MB, with no browser code':
    outDir => compileBundle('android', outDir),
  'bundle: iOS release compiles to at most 5 MB, with no browser code':
    outDir => compileBundle('ios', outDir),
  'bundle: what is left of Sentry sends a report': outDir =>
    assertBundleSendsReport(join(outDir, 'android.js')),
};
