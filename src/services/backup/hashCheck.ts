import type { FileStore, WalletPath } from '../../types/device';
import { allEnded, overlapping } from '../../utils/batches';

/** Enough to keep the native side busy through a step of compressing the manifest. */
const AHEAD_BYTES = 64 * 1024 * 1024;
/** Hashes share their native threads with the copy, which must not wait behind them all. */
const BESIDE_COPY_BYTES = 5 * 1024 * 1024;

type Stored = { path: WalletPath; sha256: string; size: number };

/** Hashes each of `all` at most once, and collects those that are unreadable or no longer match. */
export function createHashCheck(files: FileStore, all: readonly Stored[]) {
  const begun = new Set<WalletPath>();
  const unsound = new Set<WalletPath>();

  async function check({ path, sha256 }: Stored): Promise<void> {
    begun.add(path);
    if ((await files.sha256(path).catch(() => null)) !== sha256) {
      unsound.add(path);
    }
  }

  const checkEach = (
    some: readonly Stored[],
    maxBytes: number,
    goOn = () => true,
  ) =>
    overlapping(async start => {
      for (const file of some) {
        if (goOn() && !begun.has(file.path)) {
          await start(() => check(file), file.size);
        }
      }
    }, maxBytes);

  return {
    unsound: unsound as ReadonlySet<WalletPath>,

    /** Gets as far as it can while JavaScript is busy with `work`. */
    async during<T>(work: Promise<T>): Promise<T> {
      let working = true;
      const [result] = await allEnded([
        work.finally(() => {
          working = false;
        }),
        checkEach(all, AHEAD_BYTES, () => working),
      ]);
      return result;
    },

    complete: (some: readonly Stored[]): Promise<void> =>
      checkEach(some, BESIDE_COPY_BYTES),
  };
}
