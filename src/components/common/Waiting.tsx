import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useActiveTheme, useThemedStyles, type Theme } from '../../theme';
import Typography from './Typography';

type Props = { label: string };

export default function Waiting({ label }: Props) {
  const styles = useThemedStyles(makeStyles);
  const { colors } = useActiveTheme();
  return (
    <View style={styles.waiting}>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={colors.accent}
      />
      <Typography aria-hidden color="inkMuted" centered>
        {label}
      </Typography>
    </View>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    waiting: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.md,
      padding: space.xl,
    },
  });
