import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../store/hooks';
import type { StackRoutes } from '../types/routes';

/** Opens the Restore screen after "Restore a backup" on the recovery screen, and ends the recovery when the user leaves it. */
export function useRecoveryRestore(
  navigation: NavigationContainerRefWithCurrent<StackRoutes>,
): void {
  const { recovery, report } = useServices();
  useEffect(() => {
    if (!recovery.awaitsBackup()) {
      return undefined;
    }
    navigation.navigate('Restore');
    return navigation.addListener('state', () => {
      const routes = navigation.getRootState()?.routes ?? [];
      if (
        recovery.awaitsBackup() &&
        !routes.some(({ name }) => name === 'Restore')
      ) {
        recovery.afterRestore().catch(report);
      }
    });
  }, [navigation, recovery, report]);
}
