import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { ActiveTheme } from './SystemTheme';
import type { Theme } from './themes';
import { TEXT_SCALE } from './typeface';

export function useActiveTheme(): Theme {
  return useContext(ActiveTheme);
}

type StyleMaker<S> = (theme: Theme) => S;

const sheets = {
  light: new WeakMap<StyleMaker<unknown>, unknown>(),
  dark: new WeakMap<StyleMaker<unknown>, unknown>(),
};

/** Builds a file's styles once per theme, however many rows use them. */
export function useThemedStyles<S>(makeStyles: StyleMaker<S>): S {
  const theme = useActiveTheme();
  const built = sheets[theme.mode];
  if (!built.has(makeStyles)) {
    built.set(makeStyles, makeStyles(theme));
  }
  return built.get(makeStyles) as S;
}

/** True when text is so large that side-by-side parts should stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale * TEXT_SCALE >= 1.3;
}
