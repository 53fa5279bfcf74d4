import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useActiveTheme,
  useLargeText,
  useThemedStyles,
  type Theme,
} from '../../theme';
import LineIcon from './LineIcon';
import Typography from './Typography';
import { useAnnouncement } from './useAnnouncement';

const GLYPHS = {
  info: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type Props = {
  /** A `danger` notice is announced. */
  tone: keyof typeof GLYPHS;
  title: string;
  message?: string;
  /** What to do about it, such as a button. */
  children?: ReactNode;
};

export default function Notice({ tone, title, message, children }: Props) {
  const styles = useThemedStyles(makeStyles);
  const { fill, border } = useActiveTheme().tones[tone];
  const largeText = useLargeText();
  const urgent = tone === 'danger';
  useAnnouncement(
    urgent ? [title, message].filter(Boolean).join('. ') : undefined,
  );
  return (
    <View
      role={urgent ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: fill, borderColor: border }]}
    >
      <View style={styles.row}>
        {!largeText && <LineIcon glyph={GLYPHS[tone]} size={18} tone={tone} />}
        <View style={styles.words}>
          <Typography variant="label" tone={tone}>
            {title}
          </Typography>
          {message ? <Typography variant="fact">{message}</Typography> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const makeStyles = ({ radius, space }: Theme) =>
  StyleSheet.create({
    notice: {
      gap: space.md,
      padding: space.md,
      borderRadius: radius.group,
      borderWidth: 1,
    },
    row: { flexDirection: 'row', gap: space.sm },
    words: { flex: 1, gap: space.xs },
  });
