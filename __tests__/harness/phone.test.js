import { files } from '../../src/device/files';
import { idle, quit } from '../support/handset';
import { faults } from '../support/phone/faults';
import { network } from '../support/phone/network';

test('after a kill no call takes effect or is answered, until a restart', async () => {
  await files.prepare();
  const answered = jest.fn();
  const killed = faults.killAt(1);
  files.list('staging').then(answered, answered);
  await killed;
  const taken = faults.steps.length;
  files.list('outbox').then(answered, answered);
  await idle();
  quit();
  await idle();
  expect(answered).not.toHaveBeenCalled();
  expect(faults.steps).toHaveLength(taken);
  expect(await files.list('outbox')).toEqual([]);
});

test('a network call is refused and noted', async () => {
  await expect(fetch('https://wallet.invalid')).rejects.toThrow();
  // Taken off the list, or it would fail this test as it does any other.
  expect(network.attempts.splice(0)).toEqual(['https://wallet.invalid']);
});
