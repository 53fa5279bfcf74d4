import { StyleSheet, View } from 'react-native';
import {
  useActiveTheme,
  useThemedStyles,
  type Theme,
  type Tone,
} from '../../theme';
import Typography from './Typography';

type Props = {
  label: string;
  tone: Tone;
  /** For reading at arm's length. */
  large?: boolean;
};

export default function Pill({ label, tone, large }: Props) {
  const styles = useThemedStyles(makeStyles);
  const { fill, border } = useActiveTheme().tones[tone];
  return (
    <View
      style={[
        styles.pill,
        large && styles.large,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      <Typography variant={large ? 'section' : 'badge'} tone={tone} centered>
        {label}
      </Typography>
    </View>
  );
}

const makeStyles = ({ radius, space }: Theme) =>
  StyleSheet.create({
    pill: {
      maxWidth: '100%',
      paddingHorizontal: 10,
      paddingVertical: 5,
      borderRadius: radius.section,
      borderWidth: 1,
    },
    large: { paddingHorizontal: space.md, paddingVertical: 6 },
  });
