import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { ANDROID_MANIFEST, ANDROID_RES } from './android';
import { INFO_PLIST, IOS_APP } from './ios';
import { type Checks, fromRoot, readJson } from './project';
import { findAll, findOne, readPlist, readXml } from './xml';

const CATALOG = `${IOS_APP}/Images.xcassets`;
const LIGHT_AND_DARK_PAGE = ['#F5F7FA', '#060B18'];
const PNG_WITHOUT_ALPHA = 2;

type ImageSet = { images: { filename?: string }[] };
type ColorSet = { colors: { color: { components: Record<string, string> } }[] };

/** Size and colour type from the header of each PNG in an image set. */
const imagesOf = (set: string) =>
  readJson<ImageSet>(`${CATALOG}/${set}/Contents.json`)
    .images.flatMap(({ filename }) => filename ?? [])
    .map(filename => readFileSync(fromRoot(CATALOG, set, filename)))
    .map(png => ({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colourType: png[25],
    }));

const pathsOf = (file: string, attribute: string) =>
  findAll(readXml(file), 'path').map(path => path.attributes[attribute]);

export const ARTWORK_CHECKS: Checks = {
  'artwork: the Android launcher and notification icons draw icon.svg'() {
    const { attributes } = findOne(readXml(ANDROID_MANIFEST), 'application');
    assert.equal(attributes['android:icon'], '@mipmap/ic_launcher');
    const icon = readXml(`${ANDROID_RES}/mipmap-anydpi/ic_launcher.xml`);
    assert.deepEqual(
      icon.children.map(layer => layer.tag),
      ['background', 'foreground', 'monochrome'],
    );
    for (const drawable of ['ic_launcher_foreground', 'ic_notification']) {
      assert.deepEqual(
        pathsOf(`${ANDROID_RES}/drawable/${drawable}.xml`, 'android:pathData'),
        pathsOf('assets/icon/icon.svg', 'd'),
      );
    }
  },

  'artwork: the iOS icon is 1024 px, without alpha'() {
    assert.deepEqual(imagesOf('AppIcon.appiconset'), [
      { width: 1024, height: 1024, colourType: PNG_WITHOUT_ALPHA },
    ]);
  },

  'artwork: Android launches on the page colour, light and dark'() {
    const activity = findOne(readXml(ANDROID_MANIFEST), 'activity');
    assert.equal(activity.attributes['android:theme'], '@style/LaunchTheme');
    const colours = ['values', 'values-night'].map(
      folder =>
        readXml(`${ANDROID_RES}/${folder}/colors.xml`).children.find(
          colour => colour.attributes.name === 'page',
        )?.text,
    );
    assert.deepEqual(colours, LIGHT_AND_DARK_PAGE);
  },

  'artwork: iOS launches on the page colour, light and dark'() {
    const name = readPlist(INFO_PLIST).UILaunchStoryboardName;
    const view = findOne(readXml(`${IOS_APP}/${name}.storyboard`), 'view');
    const mark = findOne(view, 'imageView').attributes.image;
    assert.deepEqual(
      imagesOf(`${mark}.imageset`).map(({ width }) => width),
      [224, 336],
    );
    const colours = readJson<ColorSet>(
      `${CATALOG}/${
        findOne(view, 'color').attributes.name
      }.colorset/Contents.json`,
    ).colors.map(
      ({
        color: {
          components: { red, green, blue },
        },
      }) => `#${red}${green}${blue}`.replaceAll('0x', ''),
    );
    assert.deepEqual(colours, LIGHT_AND_DARK_PAGE);
  },
};
