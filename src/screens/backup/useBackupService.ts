import { useEffect } from 'react';
import { useServices } from '../../store/hooks';

export function useBackupService() {
  const { backup } = useServices();
  useEffect(() => {
    backup.warmUp();
  }, [backup]);
  return backup;
}
