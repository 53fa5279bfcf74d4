import { gzipSync } from 'zlib';
import { backUp, check, emptyWallet, repack } from '../support/backups';

const MEGABYTE = 1024 * 1024;
const filledWith = (text, times) => Buffer.alloc(text.length * times, text);

test.each([
  ['22 million empty objects', () => ['[', filledWith('{},', 22e6), '{}]']],
  [
    'lists nested 32 million deep',
    () => [filledWith('[', 32e6), filledWith(']', 32e6)],
  ],
  ['32 million numbers', () => ['[', filledWith('0,', 32e6), '0]']],
])('a manifest of %s is refused within 2 s and 256 MB', async (_, parts) => {
  const wallet = await emptyWallet();
  const archive = repack(
    await backUp(wallet),
    () => gzipSync(Buffer.concat(parts().map(part => Buffer.from(part)))),
    ['manifest.json.gz'],
  );
  const memory = process.memoryUsage.rss();
  const start = process.cpuUsage();
  await expect(check(wallet, archive)).rejects.toMatchObject({
    code: 'archiveTooLarge',
  });
  // Processor time, which a busy machine does not stretch.
  const { user, system } = process.cpuUsage(start);
  expect(user + system).toBeLessThan(2_000_000);
  expect(process.memoryUsage.rss() - memory).toBeLessThan(256 * MEGABYTE);
});

test('brackets and commas in text do not count', async () => {
  const wallet = await emptyWallet();
  for (let count = 0; count < 200; count++) {
    await wallet.addDrone({ notes: `\\"${'{['.repeat(998)}\\` });
  }
  const { preview } = await check(wallet, await backUp(wallet));
  expect(preview.counts.drones.skipped).toBe(200);
});
