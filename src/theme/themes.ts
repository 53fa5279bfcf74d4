import type { TextStyle } from 'react-native';
import { DARK, LIGHT, type Scheme } from './palettes';
import { RADIUS, SPACE, TYPE_SCALE, type TextVariant } from './tokens';
import { FONT_FAMILY, TEXT_SCALE } from './typeface';

export type Theme = Scheme & {
  mode: 'light' | 'dark';
  space: typeof SPACE;
  radius: typeof RADIUS;
  fonts: typeof FONT_FAMILY;
  text: Record<TextVariant, TextStyle>;
};

const text = Object.fromEntries(
  Object.entries(TYPE_SCALE).map(([variant, [size, leading, fontWeight]]) => [
    variant,
    {
      fontFamily: FONT_FAMILY.sans,
      fontSize: size * TEXT_SCALE,
      lineHeight: leading * TEXT_SCALE,
      fontWeight,
    },
  ]),
) as Theme['text'];

const measures = { space: SPACE, radius: RADIUS, fonts: FONT_FAMILY, text };

export const THEMES: Record<Theme['mode'], Theme> = {
  light: { mode: 'light', ...LIGHT, ...measures },
  dark: { mode: 'dark', ...DARK, ...measures },
};
