import { runReactNative } from './project';

export type LinkedLibrary = {
  name: string;
  root: string;
  platforms: {
    ios: { podspecPath: string } | null;
    android: { sourceDir: string; libraryName?: string } | null;
  };
};

let libraries: LinkedLibrary[] | undefined;

/** What Gradle and CocoaPods link: both ask `react-native config`. */
export function linkedLibraries(): LinkedLibrary[] {
  libraries ??= Object.values<LinkedLibrary>(
    JSON.parse(runReactNative(['config'])).dependencies,
  );
  return libraries;
}

export const androidLibraries = () =>
  linkedLibraries().flatMap(({ name, root, platforms: { android } }) =>
    android ? [{ name, root, ...android }] : [],
  );
