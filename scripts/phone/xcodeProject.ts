import assert from 'node:assert/strict';
import { parse } from '@bacons/xcode/json';
import { fromRoot, readText } from './project';

type XcodeObject = {
  isa: string;
  files?: string[];
  fileRef?: string;
  path?: string;
  buildSettings?: Record<string, string | undefined>;
};

/** Follows ids itself, because the library's object model only warns about one that leads nowhere. */
export function readXcodeProject() {
  const { objects } = parse(
    readText('ios/DroneWallet.xcodeproj/project.pbxproj'),
  ) as { objects: Record<string, XcodeObject | undefined> };

  const byId = (id = '') => objects[id] ?? assert.fail(`No object ${id}`);
  const ofKind = (isa: string) =>
    Object.keys(objects)
      .map(id => byId(id))
      .filter(object => object.isa === isa);
  const filesOf = (phase: string) =>
    ofKind(phase)
      .flatMap(({ files = [] }) => files)
      .map(id => fromRoot('ios', byId(byId(id).fileRef).path ?? ''));

  return {
    sources: filesOf('PBXSourcesBuildPhase'),
    resources: filesOf('PBXResourcesBuildPhase'),
    /** The app target's settings, once for each of Debug and Release. */
    targetSettings: ofKind('XCBuildConfiguration')
      .map(({ buildSettings = {} }) => buildSettings)
      .filter(settings => settings.PRODUCT_NAME),
  };
}
