import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { FlagStore } from '../types/device';

const storage = createAsyncStorage('flags');

export const flags: FlagStore = {
  isSet: async flag => (await storage.getItem(flag)) === 'true',
  set: flag => storage.setItem(flag, 'true'),
};
