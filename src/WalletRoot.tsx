import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import type { Wallet } from './bootstrap';
import ErrorBoundary from './components/common/ErrorBoundary';
import { diagnostics } from './diagnostics';
import DiagnosticsDelivery from './diagnostics/DiagnosticsDelivery';
import WalletGate from './navigation/WalletGate';
import FailureScreen from './screens/start/FailureScreen';
import OpeningScreen from './screens/start/OpeningScreen';
import RecoveryScreen from './screens/start/RecoveryScreen';
import type { RecoveryChoice } from './services/recovery';
import { ServicesContext, useWallet } from './store/hooks';
import { errorCodeOf, WalletError, type ErrorCode } from './types/errors';
import type { WalletOpener } from './walletOpener';

type Props = { opener: WalletOpener };

/** How to open the wallet. Each new object opens it again. */
type Attempt = { recovery?: RecoveryChoice; despiteDamage?: boolean };

/** `wasOpen` marks damage that showed only after the wallet had opened. */
type Failure = { code: ErrorCode; wasOpen?: boolean };

/** Sends queued reports too, because this wallet may never reach Home. */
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
export default function WalletRoot({ opener }: Props) {
  const [attempt, setAttempt] = useState<Attempt>({});
  const [outcome, setOutcome] = useState<Wallet | Failure>();

  useEffect(() => {
    async function open(): Promise<void> {
      const wallet = await opener.open(attempt.recovery);
      setOutcome(wallet);
      if (!attempt.despiteDamage) {
        await wallet.damageFound;
        diagnostics.report(new WalletError('databaseDamaged'));
        setOutcome({ code: 'databaseDamaged', wasOpen: true });
      }
    }
    setOutcome(undefined);
    open().catch(error => {
      diagnostics.report(error);
      setOutcome({ code: errorCodeOf(error, 'startFailed') });
    });
    return () => {
      opener.close();
    };
  }, [attempt, opener]);

  if (outcome === undefined) {
    return <OpeningScreen />;
  }
  if ('store' in outcome) {
    return (
      <ErrorBoundary onError={diagnostics.report} fallback={crashScreen}>
        <Provider store={outcome.store}>
          <ServicesContext value={outcome.services}>
            <WalletGate />
            <DeliveryFromHome />
          </ServicesContext>
        </Provider>
      </ErrorBoundary>
    );
  }
  if (outcome.code !== 'databaseDamaged') {
    return failureScreen(outcome.code, () => setAttempt({}));
  }
  return (
    <>
      <RecoveryScreen
        stillOpens={Boolean(outcome.wasOpen)}
        setAside={opener.setAside}
        report={diagnostics.report}
        onSetAside={recovery => setAttempt({ recovery })}
        onOpen={() => setAttempt({ despiteDamage: outcome.wasOpen })}
      />
      <DiagnosticsDelivery />
    </>
  );
}
