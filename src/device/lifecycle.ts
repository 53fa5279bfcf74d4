import { AppState } from 'react-native';
import type { Lifecycle } from '../types/device';

export const lifecycle: Lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(
        state === 'active' || state === 'background' ? state : 'inactive',
      ),
    );
    return () => subscription.remove();
  },
};
