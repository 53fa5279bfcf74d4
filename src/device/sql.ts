import { open } from 'react-native-quick-sqlite';
import type { SqlConnection } from '../types/device';

export async function openDatabase(): Promise<SqlConnection> {
  const connection = open({ name: 'wallet.sqlite' });
  return {
    async execute(sql, params = []) {
      const { rows } = await connection.executeAsync(sql, [...params]);
      return rows?._array ?? [];
    },
  };
}
