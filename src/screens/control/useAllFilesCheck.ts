import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../store/hooks';

/** Looks for every stored file when the screen opens. Until it is `done`, no status is to be shown. */
export function useAllFilesCheck() {
  const { vault, report } = useServices();
  const [state, setState] = useState<'running' | 'done' | 'failed'>('running');

  const run = useCallback(() => {
    setState('running');
    vault.checkAll().then(
      () => setState('done'),
      error => {
        report(error);
        setState('failed');
      },
    );
  }, [report, vault]);

  useEffect(run, [run]);
  return { state, run };
}
