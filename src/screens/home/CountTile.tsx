import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STATUS_TONES } from '../../components/business/statusTones';
import Tappable from '../../components/common/Tappable';
import Typography from '../../components/common/Typography';
import {
  useActiveTheme,
  useLargeText,
  useThemedStyles,
  type Palette,
  type Theme,
} from '../../theme';
import type { Status } from '../../types/records';

type Props = {
  status: Status;
  count: number;
  /** Whether the hero under it has the brand's colours. */
  calm: boolean;
  onPress: () => void;
};

/** Filled with its status's colour unless it is zero. */
export default function CountTile({ status, count, calm, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const { colors, tones } = useActiveTheme();
  const largeText = useLargeText();
  const label = t(`status.filter.${status}`);
  const zero: [string, keyof Palette] = calm
    ? [colors.bannerTile, 'bannerInk']
    : [colors.raised, 'inkMuted'];
  const [backgroundColor, ink]: typeof zero =
    count > 0 ? [tones[STATUS_TONES[status]].text, 'onAccent'] : zero;
  return (
    <Tappable
      aria-label={`${count} ${label}`}
      onPress={onPress}
      style={[styles.tile, largeText && styles.wide, { backgroundColor }]}
    >
      <Typography variant="action" color={ink}>
        {count}
      </Typography>
      <Typography variant="meta" color={ink}>
        {label}
      </Typography>
    </Tappable>
  );
}

const makeStyles = ({ radius, space }: Theme) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexBasis: 0,
      alignItems: 'center',
      paddingVertical: space.xs,
      borderRadius: radius.group,
    },
    wide: {
      flexBasis: '100%',
      flexDirection: 'row',
      gap: space.sm,
      paddingHorizontal: space.md,
    },
  });
