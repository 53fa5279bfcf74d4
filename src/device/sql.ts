import BlobUtil from 'react-native-blob-util';
import { open } from 'react-native-quick-sqlite';
import type { DatabaseFile } from '../types/device';
import { removeIfPresent } from './phone/disk';

const { fs } = BlobUtil;

const NAME = 'wallet.sqlite';

/** Several times the journal of a deletion. */
const RESERVE_BYTES = 512 * 1024;

/** The library keeps one connection for each name. Opening again would leave the first open, with its locks. */
export async function openDatabase(): Promise<DatabaseFile> {
  const connection = open({ name: NAME });
  const path = `${fs.dirs.DocumentDir}/${NAME}`;
  const reserve = `${path}.reserve`;
  return {
    async execute(sql, params = []) {
      const { rows } = await connection.executeAsync(sql, [...params]);
      return rows?._array ?? [];
    },

    close: async () => connection.close(),

    async setAside(id) {
      connection.close();
      // The journal goes first, since SQLite deletes a journal that has no database.
      for (const ending of ['-journal', '']) {
        if (await fs.exists(path + ending)) {
          await fs.mv(path + ending, `${path}.damaged-${id}${ending}`);
        }
      }
    },

    async fillReserve() {
      const size = (await fs.exists(reserve)) && (await fs.stat(reserve)).size;
      if (size !== RESERVE_BYTES) {
        await fs.writeFile(reserve, '0'.repeat(RESERVE_BYTES), 'utf8');
      }
    },

    async withReserve(transaction) {
      await removeIfPresent(reserve);
      return transaction();
    },
  };
}
