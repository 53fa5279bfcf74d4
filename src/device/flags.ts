import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { FlagStore } from '../types/device';

const storage = createAsyncStorage('flags');

export const flags: FlagStore = {
  async get(flag) {
    const value = await storage.getItem(flag);
    return value === null ? null : value !== 'false';
  },
  isSet: async flag => (await flags.get(flag)) === true,
  set: (flag, value = true) =>
    value === null
      ? storage.removeItem(flag)
      : storage.setItem(flag, String(value)),
};
