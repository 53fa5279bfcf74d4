import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { StackRoutes } from '../types/routes';

export function useReminderTaps(
  _navigation: NavigationContainerRefWithCurrent<StackRoutes>,
): void {}
