import { createContext, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { THEMES, type Theme } from './themes';

export const ActiveTheme = createContext<Theme>(THEMES.light);

type Props = { children: ReactNode };

/** Gives everything inside it the theme that follows the system's light or dark setting. */
export default function SystemTheme({ children }: Props) {
  const dark = useColorScheme() === 'dark';
  return (
    <ActiveTheme value={dark ? THEMES.dark : THEMES.light}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </ActiveTheme>
  );
}
