import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveTheme, useThemedStyles, type Theme } from '../../theme';
import Typography from '../common/Typography';
import { STATUS_TONES, type ShownStatus } from './statusTones';

type Props = {
  status: ShownStatus;
  /** For reading at arm's length. */
  large?: boolean;
};

export default function StatusPill({ status, large }: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const tone = STATUS_TONES[status];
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
        {t(`status.label.${status}`)}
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
