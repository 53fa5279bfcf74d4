import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useCloseWarning } from '../../components/form/useCloseWarning';
import type { RestoreSummary } from '../../rules/backup/restoreSummary';
import type { CheckedBackup } from '../../services/backup';
import { useServices } from '../../store/hooks';
import { useAttempt } from '../shared/useAttempt';
import { useProgress } from './useProgress';

type Shown = { summary: RestoreSummary; tense: 'preview' | 'result' };

/** The steps of a restore. Leaving the screen before adding removes whatever was staged. */
export function useRestore() {
  const { backup } = useServices();
  const { attempt, busy } = useAttempt();
  const { stage, onAdvance, run, cancel } = useProgress<
    'checking' | 'adding'
  >();
  const [shown, setShown] = useState<Shown | null>(null);
  const waiting = useRef<CheckedBackup | null>(null);
  const closed = useRef(false);

  useEffect(() => {
    closed.current = false;
    return () => {
      closed.current = true;
      waiting.current?.discard();
    };
  }, []);

  // Adding cannot be stopped, and its outcome has to be seen.
  const adding = stage === 'adding';
  usePreventRemove(adding, () => undefined);
  useCloseWarning(adding);

  const choose = () =>
    attempt(async () => {
      const archive = await backup.pick();
      const checked =
        archive &&
        (await run('checking', progress => backup.check(archive, progress)));
      if (closed.current) {
        await checked?.discard();
      } else if (checked) {
        waiting.current = checked;
        setShown({ summary: checked.preview, tense: 'preview' });
      }
    }, 'restoreFailed');

  const add = () =>
    attempt(async () => {
      const checked = waiting.current;
      waiting.current = null;
      if (!checked) {
        return;
      }
      try {
        const summary = await run('adding', ({ onProgress }) =>
          checked.add(onProgress),
        );
        setShown({ summary, tense: 'result' });
      } catch (error) {
        setShown(null);
        throw error;
      }
    }, 'restoreFailed');

  return { shown, stage, onAdvance, busy, choose, add, cancel };
}
