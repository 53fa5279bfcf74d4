import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

type Props = { from: string; to: string };

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export default function BannerFill({ from, to }: Props) {
  return (
    <LinearGradient
      colors={[from, to]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
  );
}
