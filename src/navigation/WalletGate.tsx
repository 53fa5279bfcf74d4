import { StyleSheet, View } from 'react-native';
import Inert from '../components/common/Inert';
import SheetHost from '../components/sheet/SheetHost';
import LockScreen from '../screens/lock/LockScreen';
import DisclaimerScreen from '../screens/start/DisclaimerScreen';
import { useWallet } from '../store/hooks';
import { useThemedStyles, type Theme } from '../theme';
import WalletNavigator from './WalletNavigator';

/** The navigator's element is created once, so that locking does not draw every screen again. */
const SCREENS = <WalletNavigator />;

/** Shows the disclaimer or the lock in front of the screens. The screens stay mounted under the lock, half-filled forms included. */
export default function WalletGate() {
  const styles = useThemedStyles(makeStyles);
  const accepted = useWallet(state => state.deviceState.disclaimerAccepted);
  const { locked, covered } = useWallet(state => state.deviceState.lock);
  return (
    <>
      <SheetHost suspended={locked}>
        <Inert active={locked} unseen>
          {accepted ? SCREENS : <DisclaimerScreen />}
        </Inert>
        {locked && (
          <View style={StyleSheet.absoluteFill}>
            <LockScreen />
          </View>
        )}
      </SheetHost>
      {covered && (
        <View testID="cover" style={[StyleSheet.absoluteFill, styles.cover]} />
      )}
    </>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({ cover: { backgroundColor: colors.page } });
