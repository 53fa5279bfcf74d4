import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { makePageStyles } from './pageStyles';

type Props = { children: ReactNode };

/** Holds a page's main action below the scrolling part, and so above the keyboard. */
export default function PageFooter({ children }: Props) {
  const page = useThemedStyles(makePageStyles);
  const styles = useThemedStyles(makeStyles);
  return (
    <View style={styles.footer}>
      <View style={[page.content, styles.content]}>{children}</View>
    </View>
  );
}

const makeStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    footer: { borderTopWidth: 1, borderTopColor: colors.outline },
    content: { paddingVertical: space.md },
  });
