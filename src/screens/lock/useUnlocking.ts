import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useWallet } from '../../store/hooks';
import type { UnlockMeans, Verdict } from '../../types/inspection';
import { useAttempt } from '../shared/useAttempt';

/** What is left to offer after a prompt that did not open the wallet. */
const MEANS_AFTER: Partial<Record<Verdict, UnlockMeans>> = {
  failed: 'passcode',
  noPasscode: 'none',
};

/** Prompts once by itself, and after that only when asked: a prompt on each return would loop. */
export function useUnlocking() {
  const { t } = useTranslation();
  const { lock, report } = useServices();
  const { attempt } = useAttempt();
  const handedOver = useWallet(state => state.deviceState.lock.handedOver);
  const [available, setAvailable] = useState<UnlockMeans>('biometrics');
  const [verdict, setVerdict] = useState<Verdict>();
  const title = t('lock.prompts.unlock');

  const unlock = useCallback(
    () => lock.unlock(title).then(setVerdict),
    [lock, title],
  );

  useEffect(() => {
    lock.means().then(setAvailable, report);
  }, [lock, report, verdict]);

  useEffect(() => {
    if (!handedOver) {
      unlock();
    }
  }, [handedOver, unlock]);

  return {
    means: (verdict && MEANS_AFTER[verdict]) ?? available,
    unlock,
    turnOff: () =>
      attempt(() => lock.turnOff(t('lock.prompts.turnOff')).then(setVerdict)),
  };
}
