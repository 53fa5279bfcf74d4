import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Tappable from '../../components/common/Tappable';
import Typography from '../../components/common/Typography';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import type { Status } from '../../types/records';

type Props = { status: Status; count: number; onPress: () => void };

export default function CountTile({ status, count, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const largeText = useLargeText();
  const label = t(`status.filter.${status}`);
  return (
    <Tappable
      aria-label={`${count} ${label}`}
      onPress={onPress}
      style={[styles.tile, largeText && styles.wide]}
    >
      <Typography variant="title" color="bannerAccent">
        {count}
      </Typography>
      <Typography variant="meta" color="bannerInk" centered>
        {label}
      </Typography>
    </Tappable>
  );
}

const makeStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexBasis: 0,
      alignItems: 'center',
      paddingVertical: space.sm,
      paddingHorizontal: 2,
      borderRadius: radius.group,
      backgroundColor: colors.bannerTile,
    },
    wide: {
      flexBasis: '100%',
      flexDirection: 'row',
      gap: space.sm,
      paddingHorizontal: space.md,
    },
  });
