import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import Typography from './Typography';

type Props = { caption?: string; children: ReactNode };

/** A few rows in one card, with lines between them. */
export default function RowGroup({ caption, children }: Props) {
  const styles = useThemedStyles(makeStyles);
  return (
    <View style={styles.group}>
      {caption ? (
        <Typography
          variant="caption"
          color="inkMuted"
          heading={2}
          style={styles.caption}
        >
          {caption}
        </Typography>
      ) : null}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.ruled}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const makeStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    group: { gap: space.sm },
    caption: { marginTop: space.xs, paddingHorizontal: space.xs },
    card: {
      borderRadius: radius.group,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    ruled: { borderTopWidth: 1, borderTopColor: colors.outline },
  });
