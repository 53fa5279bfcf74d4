import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import LineIcon, { type Glyph } from './LineIcon';
import Panel from './Panel';
import Typography from './Typography';

type Props = {
  glyph: Glyph;
  title: string;
  message?: string;
  heading?: 1 | 2;
  children?: ReactNode;
};

/** Stands where there is nothing to show, and says what to do next. */
export default function BlankSlate({
  glyph,
  title,
  message,
  heading = 2,
  children,
}: Props) {
  const styles = useThemedStyles(makeStyles);
  const largeText = useLargeText();
  return (
    <Panel style={styles.slate}>
      {!largeText && (
        <View style={styles.emblem}>
          <LineIcon glyph={glyph} size={30} color="accentInk" />
        </View>
      )}
      <Typography
        variant={largeText ? 'action' : 'title'}
        heading={heading}
        centered
      >
        {title}
      </Typography>
      {message ? (
        <Typography color="inkMuted" centered>
          {message}
        </Typography>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Panel>
  );
}

const makeStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    slate: { paddingVertical: space.xl },
    emblem: {
      alignSelf: 'center',
      padding: space.lg,
      marginBottom: space.xs,
      borderRadius: radius.section,
      backgroundColor: colors.accentSoft,
    },
    actions: { gap: space.md, marginTop: space.sm },
  });
