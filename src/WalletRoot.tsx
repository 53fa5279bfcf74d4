import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { openWallet, type Wallet } from './bootstrap';
import ErrorBoundary from './components/common/ErrorBoundary';
import { device } from './device';
import WalletGate from './navigation/WalletGate';
import FailureScreen from './screens/start/FailureScreen';
import OpeningScreen from './screens/start/OpeningScreen';
import { ServicesContext } from './store/hooks';
import { errorCodeOf, type ErrorCode } from './types/errors';

const crashScreen = (retry: () => void) => (
  <FailureScreen code="crashed" onRetry={retry} />
);

/** Opens the wallet, and shows it or the reason that it will not open. */
export default function WalletRoot() {
  const [outcome, setOutcome] = useState<Wallet | ErrorCode>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    setOutcome(undefined);
    const opening = openWallet(device);
    opening.then(setOutcome, error =>
      setOutcome(errorCodeOf(error, 'databaseUnreadable')),
    );
    return () => {
      opening.then(
        wallet => wallet.close(),
        () => undefined,
      );
    };
  }, [tries]);

  if (outcome === undefined) {
    return <OpeningScreen />;
  }
  if (typeof outcome === 'string') {
    return <FailureScreen code={outcome} onRetry={() => setTries(tries + 1)} />;
  }
  return (
    <Provider store={outcome.store}>
      <ServicesContext value={outcome.services}>
        <ErrorBoundary onError={outcome.services.report} fallback={crashScreen}>
          <WalletGate />
        </ErrorBoundary>
      </ServicesContext>
    </Provider>
  );
}
