import { StyleSheet } from 'react-native';
import { CONTENT_WIDTH, type Theme } from '../../theme';

/** The gutter and rhythm that every page shares. */
export const makePageStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    ground: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    content: {
      width: '100%',
      maxWidth: CONTENT_WIDTH,
      alignSelf: 'center',
      padding: space.lg,
      gap: space.md,
    },
    stack: { gap: space.md },
    centered: { flexGrow: 1, justifyContent: 'center' },
  });
