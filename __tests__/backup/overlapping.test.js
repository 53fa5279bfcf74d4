import {
  allEnded,
  forEachOverlapping,
  mostAtOnce,
  overlapping,
} from '../../src/utils/batches';

const MEGABYTE = 1024 * 1024;
const pause = () => new Promise(resolve => setImmediate(resolve));

async function peakOf(sizes) {
  const now = { jobs: 0, bytes: 0 };
  const peak = { ...now };
  await overlapping(async start => {
    for (const size of sizes) {
      await start(async () => {
        peak.jobs = Math.max(peak.jobs, ++now.jobs);
        peak.bytes = Math.max(peak.bytes, (now.bytes += size));
        await pause();
        now.jobs -= 1;
        now.bytes -= size;
      }, size);
    }
  });
  expect(now.jobs).toBe(0);
  return peak;
}

test.each([
  [Array(100).fill(1), 32],
  [Array(9).fill(5 * MEGABYTE), 3],
  [[1, 50 * MEGABYTE, 1, 20 * MEGABYTE], 1],
])('jobs under way stay within the limits (%#)', async (sizes, jobs) => {
  const peak = await peakOf(sizes);
  expect(peak.jobs).toBe(jobs);
  expect(peak.bytes).toBeLessThanOrEqual(mostAtOnce(sizes));
});

test.each([0, 99])(
  'a failure of job %d is told only once nothing is under way',
  async failing => {
    let running = 0;
    const work = forEachOverlapping([...Array(100).keys()], async index => {
      if (index === failing) {
        throw new Error('failed');
      }
      running += 1;
      await pause();
      running -= 1;
    });
    await expect(work).rejects.toThrow('failed');
    expect(running).toBe(0);
  },
);

test('a failure of the feed waits for the jobs that it started', async () => {
  let ended = false;
  const work = overlapping(async start => {
    await start(async () => {
      await pause();
      ended = true;
    });
    throw new Error('failed');
  });
  await expect(work).rejects.toThrow('failed');
  expect(ended).toBe(true);
});

test('of several calls, a failure is told only once all have ended', async () => {
  let ended = false;
  const slow = pause().then(() => {
    ended = true;
  });
  await expect(
    allEnded([Promise.reject(new Error('failed')), slow]),
  ).rejects.toThrow('failed');
  expect(ended).toBe(true);
});
