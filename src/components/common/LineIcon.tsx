import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useActiveTheme, type Palette, type Tone } from '../../theme';

/** Imported one by one from `lucide-react-native/icons/<name>`, as Metro would bundle the whole set. */
export type Glyph = LucideIcon;

type Props = {
  glyph: Glyph;
  size?: number;
  color?: keyof Palette;
  tone?: Tone;
};

/** Decoration only: the control or text beside it carries the meaning. */
export default function LineIcon({
  glyph: Drawing,
  size = 22,
  color = 'inkMuted',
  tone,
}: Props) {
  const theme = useActiveTheme();
  return (
    <View aria-hidden>
      <Drawing
        size={size}
        strokeWidth={1.8}
        color={tone ? theme.tones[tone].text : theme.colors[color]}
      />
    </View>
  );
}
