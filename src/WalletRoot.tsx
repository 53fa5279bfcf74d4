import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { openWallet, type Wallet } from './bootstrap';
import ErrorBoundary from './components/common/ErrorBoundary';
import { device } from './device';
import { diagnostics } from './diagnostics';
import DiagnosticsDelivery from './diagnostics/DiagnosticsDelivery';
import WalletGate from './navigation/WalletGate';
import FailureScreen from './screens/start/FailureScreen';
import OpeningScreen from './screens/start/OpeningScreen';
import { ServicesContext, useWallet } from './store/hooks';
import { errorCodeOf, type ErrorCode } from './types/errors';

/** It sends too, or a wallet that never reaches Home would never be heard of. */
const failureScreen = (code: ErrorCode, retry: () => void) => (
  <>
    <FailureScreen code={code} onRetry={retry} />
    <DiagnosticsDelivery />
  </>
);

const crashScreen = (retry: () => void) => failureScreen('crashed', retry);

function DeliveryFromHome() {
  const inSight = useWallet(
    ({ deviceState }) =>
      deviceState.disclaimerAccepted && !deviceState.lock.locked,
  );
  return inSight ? <DiagnosticsDelivery /> : null;
}

/** Opens the wallet, and shows it or the reason that it will not open. */
export default function WalletRoot() {
  const [outcome, setOutcome] = useState<Wallet | ErrorCode>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    setOutcome(undefined);
    const opening = openWallet(device, diagnostics.report);
    opening.then(setOutcome, error => {
      diagnostics.report(error);
      setOutcome(errorCodeOf(error, 'databaseUnreadable'));
    });
    return () => {
      opening.then(
        wallet => wallet.close(),
        () => undefined,
      );
    };
  }, [tries]);

  function content() {
    if (outcome === undefined) {
      return <OpeningScreen />;
    }
    if (typeof outcome === 'string') {
      return failureScreen(outcome, () => setTries(tries + 1));
    }
    return (
      <Provider store={outcome.store}>
        <ServicesContext value={outcome.services}>
          <WalletGate />
          <DeliveryFromHome />
        </ServicesContext>
      </Provider>
    );
  }

  return (
    <ErrorBoundary onError={diagnostics.report} fallback={crashScreen}>
      {content()}
    </ErrorBoundary>
  );
}
