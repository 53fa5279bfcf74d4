import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useActiveTheme,
  useLargeText,
  useThemedStyles,
  type Theme,
} from '../../theme';
import BannerFill from './BannerFill';
import Typography from './Typography';

type Props = {
  eyebrow: string;
  title: string;
  heading?: 1 | 2;
  children?: ReactNode;
};

export default function HeroBanner({
  eyebrow,
  title,
  heading = 2,
  children,
}: Props) {
  const styles = useThemedStyles(makeStyles);
  const { colors } = useActiveTheme();
  const largeText = useLargeText();
  return (
    <View style={styles.banner}>
      <BannerFill from={colors.bannerFrom} to={colors.bannerTo} />
      <View style={styles.words}>
        <Typography variant="eyebrow" color="bannerAccent">
          {eyebrow}
        </Typography>
        <Typography
          variant={largeText ? 'title' : 'display'}
          color="bannerInk"
          heading={heading}
        >
          {title}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const makeStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    banner: {
      gap: space.md,
      padding: space.xl,
      overflow: 'hidden',
      borderRadius: radius.hero,
      borderWidth: 1,
      borderColor: colors.bannerOutline,
    },
    words: { gap: space.xs },
  });
