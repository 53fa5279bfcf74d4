import SheetHost from '../components/sheet/SheetHost';
import DisclaimerScreen from '../screens/start/DisclaimerScreen';
import { useWallet } from '../store/hooks';
import WalletNavigator from './WalletNavigator';

/** What stands between an open wallet and its screens. */
export default function WalletGate() {
  const accepted = useWallet(state => state.surroundings.disclaimerAccepted);
  return accepted ? (
    <SheetHost>
      <WalletNavigator />
    </SheetHost>
  ) : (
    <DisclaimerScreen />
  );
}
