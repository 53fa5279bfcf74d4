import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import Typography from '../common/Typography';

type Props = { title: string; action?: ReactNode };

export default function SectionHeading({ title, action }: Props) {
  const styles = useThemedStyles(makeStyles);
  return (
    <View style={[styles.heading, !action && styles.alone]}>
      <Typography variant="section" heading={2}>
        {title}
      </Typography>
      {action}
    </View>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.md,
      paddingHorizontal: space.xs,
    },
    alone: { paddingTop: space.xs },
  });
