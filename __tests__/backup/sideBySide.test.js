import {
  pause,
  sideBySide,
  unlessCancelled,
} from '../../src/services/backup/watch';

const STEPS = 100;

function longWork() {
  const done = { steps: 0, ended: false };
  async function work(watch) {
    try {
      for (; done.steps < STEPS; done.steps++) {
        await pause(watch);
      }
      return 'finished';
    } finally {
      done.ended = true;
    }
  }
  return { done, work };
}

test('both results come back in order', async () => {
  expect(await sideBySide({}, longWork().work, async () => 2)).toEqual([
    'finished',
    2,
  ]);
});

test.each(['first', 'second'])(
  'a failure of the %s stops the other, and is told once that has ended',
  async which => {
    const { done, work } = longWork();
    const failing = () => Promise.reject(new Error('failed'));
    const both = which === 'first' ? [failing, work] : [work, failing];
    await expect(sideBySide({}, ...both)).rejects.toThrow('failed');
    expect(done).toEqual({ steps: 0, ended: true });
  },
);

test('a cancel gets through between steps', async () => {
  const controller = new AbortController();
  const [one, other] = [longWork(), longWork()];
  const running = sideBySide(
    { signal: controller.signal },
    one.work,
    other.work,
  );
  setImmediate(() => controller.abort());
  expect(await unlessCancelled(running)).toBeNull();
  expect(one.done.steps + other.done.steps).toBeLessThan(STEPS);
});
