import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ANDROID_CHECKS } from './phone/android';
import { ARTWORK_CHECKS } from './phone/artwork';
import { BUNDLE_CHECKS } from './phone/bundles';
import { CODEGEN_CHECKS } from './phone/codegen';
import { FONT_CHECKS } from './phone/fonts';
import { IOS_CHECKS } from './phone/ios';
import { LIBRARY_CHECKS } from './phone/libraries';
import { PDF_CHECKS } from './phone/pdfRenderer';
import { PERMISSION_CHECKS } from './phone/permissions';

const CHECKS = [
  LIBRARY_CHECKS,
  PDF_CHECKS,
  ANDROID_CHECKS,
  PERMISSION_CHECKS,
  IOS_CHECKS,
  FONT_CHECKS,
  ARTWORK_CHECKS,
  CODEGEN_CHECKS,
  BUNDLE_CHECKS,
].flatMap(group => Object.entries(group));

/** Runs every check, also after a failure, so that one run lists all that is wrong. */
async function main() {
  const outDir = mkdtempSync(join(tmpdir(), 'drone-wallet-phone-'));
  for (const [name, check] of CHECKS) {
    try {
      const figure = await check(outDir);
      console.log(`ok    ${name}${figure ? `: ${figure}` : ''}`);
    } catch (error) {
      console.log(`FAIL  ${name}`);
      console.log(String(error).replace(/^/gm, '      '));
      process.exitCode = 1;
    }
  }
  rmSync(outDir, { recursive: true });
}

main();
