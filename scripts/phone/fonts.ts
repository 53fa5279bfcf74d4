import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { create } from 'fontkit';
import { FONT_FAMILY } from '../../src/theme/typeface';
import { ANDROID_RES, ANDROID_SOURCES } from './android';
import { INFO_PLIST } from './ios';
import { assertHasCode, type Checks, fromRoot } from './project';
import { readXcodeProject } from './xcodeProject';
import { readPlist, readXml } from './xml';

/** The families and weights that the theme may name. */
const FAMILIES = [
  {
    name: FONT_FAMILY.sans,
    resource: 'inter',
    weights: [400, 500, 600, 700, 800],
  },
  { name: FONT_FAMILY.mono, resource: 'jetbrainsmono', weights: [400, 700] },
];

const fontFiles = () =>
  readdirSync(fromRoot('assets/fonts'))
    .filter(file => file.endsWith('.ttf'))
    .map(file => fromRoot('assets/fonts', file));

/** The family and weight written inside a font file, which is what iOS goes by. */
function readFontFace(file: string) {
  const font = create(readFileSync(file));
  assert.ok('OS/2' in font, `${file} is not a single font with a weight`);
  return {
    family: font.getName('preferredFamily') ?? font.familyName,
    weight: font['OS/2']?.usWeightClass ?? 0,
  };
}

const facesOf = (family: string) =>
  fontFiles()
    .map(file => ({ file, ...readFontFace(file) }))
    .filter(face => face.family === family)
    .sort((a, b) => a.weight - b.weight);

/** The name that fonts.gradle gives to the file. */
const resourceName = (file: string) =>
  basename(file, '.ttf').toLowerCase().replaceAll('-', '_');

export const FONT_CHECKS: Checks = {
  'fonts: the files carry each family name and weight'() {
    for (const { name, weights } of FAMILIES) {
      assert.deepEqual(
        facesOf(name).map(face => face.weight),
        weights,
      );
    }
  },

  'fonts: Android registers each family with all its weights'() {
    assertHasCode('android/app/build.gradle', 'apply from: "fonts.gradle"');
    for (const { name, resource } of FAMILIES) {
      assertHasCode(
        `${ANDROID_SOURCES}/MainApplication.kt`,
        `addCustomFont(this, "${name}", R.font.${resource})`,
      );
      assert.deepEqual(
        readXml(`${ANDROID_RES}/font/${resource}.xml`).children.map(
          ({ attributes }) => [
            attributes['android:font'],
            Number(attributes['android:fontWeight']),
          ],
        ),
        facesOf(name).map(({ file, weight }) => [
          `@font/${resourceName(file)}`,
          weight,
        ]),
      );
    }
  },

  'fonts: iOS bundles and lists each file'() {
    const files = fontFiles();
    const { resources } = readXcodeProject();
    assert.deepEqual(
      new Set(resources.filter(file => file.endsWith('.ttf'))),
      new Set(files),
    );
    assert.deepEqual(
      new Set(readPlist<{ UIAppFonts: string[] }>(INFO_PLIST).UIAppFonts),
      new Set(files.map(file => basename(file))),
    );
  },
};
