import { Text, type TextProps } from 'react-native';
import {
  useActiveTheme,
  type Palette,
  type TextVariant,
  type Tone,
} from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: keyof Palette;
  /** Takes the place of `color`. */
  tone?: Tone;
  /** For serials, marks and IDs, where 0 and O must differ. */
  mono?: boolean;
  centered?: boolean;
  /** 1 for a screen's title, 2 for its parts. */
  heading?: 1 | 2;
};

export default function Typography({
  variant = 'body',
  color = 'ink',
  tone,
  mono,
  centered,
  heading,
  style,
  ...rest
}: Props) {
  const theme = useActiveTheme();
  const look = {
    color: tone ? theme.tones[tone].text : theme.colors[color],
    // Text is aligned left, so that a right-to-left name stays beside its own facts.
    textAlign: centered ? 'center' : 'left',
    flexShrink: 1,
    maxWidth: '100%',
    ...(mono && { fontFamily: theme.fonts.mono }),
  } as const;
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[theme.text[variant], look, style]}
      {...rest}
    />
  );
}
