import assert from 'node:assert/strict';
import { fromRoot, readText } from './project';

type XcodeObject = {
  isa: string;
  files?: string[];
  fileRef?: string;
  path?: string;
  buildSettings?: Record<string, string | undefined>;
};

const TOKEN = /\/\*.*?\*\/|\/\/.*|"(?:\\.|[^"\\])*"|[{}()=;,]|[^\s{}()=;,"]+/g;

/** Parses the OpenStep property list that Xcode writes, which no installed library reads. */
function parseOpenStep(source: string): unknown {
  const tokens = [...source.matchAll(TOKEN)]
    .map(([token]) => token)
    .filter(token => !/^\/[*/]/.test(token));
  const next = () => tokens.shift() ?? assert.fail('The project ends early');
  const skip = (mark: string) => assert.equal(next(), mark);

  function listUntil<T>(end: string, separator: string, item: () => T): T[] {
    const items = [];
    while (tokens[0] !== end) {
      items.push(item());
      skip(separator);
    }
    skip(end);
    return items;
  }

  function entry() {
    const key = value();
    skip('=');
    return [key, value()];
  }

  function value(): unknown {
    const token = next();
    if (token === '{') {
      return Object.fromEntries(listUntil('}', ';', entry));
    }
    return token === '('
      ? listUntil(')', ',', value)
      : token.replace(/^"|"$/g, '');
  }

  return value();
}

export function readXcodeProject() {
  const { objects } = parseOpenStep(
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
