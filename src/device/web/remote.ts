import { wrap, type Remote } from 'comlink';

export type Ask<Api> = <Result>(
  call: (api: Remote<Api>) => Promise<Result>,
) => Promise<Result>;

/** Calls into a worker. Comlink alone would wait for ever on one whose script did not load. */
export function connect<Api>(worker: Worker): Ask<Api> {
  const api = wrap<Api>(worker);
  const waiting = new Set<(error: Error) => void>();
  let failure: Error | undefined;

  worker.addEventListener('error', () => {
    const error = new Error('A storage worker stopped');
    failure = error;
    waiting.forEach(reject => reject(error));
  });

  return call =>
    new Promise((resolve, reject) => {
      if (failure) {
        throw failure;
      }
      waiting.add(reject);
      call(api)
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });
}
