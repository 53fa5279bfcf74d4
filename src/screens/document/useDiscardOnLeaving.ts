import { useEffect } from 'react';
import { useServices } from '../../store/hooks';
import type { StagedFile } from '../../types/records';

/** A file stays staged only while the screen that was given it is open. */
export function useDiscardOnLeaving(staged: StagedFile | undefined): void {
  const { intake } = useServices();
  useEffect(
    () => () => {
      if (staged) {
        intake.discard(staged);
      }
    },
    [intake, staged],
  );
}
