import assert from 'node:assert/strict';
import { createContext, runInContext } from 'node:vm';
import { readText } from './project';

const SENDER_ID = /exports\.createSender = [^]*?^\},(\d+),/m;
const APP_START = /^__r\(\d+\);$/gm;

/** Metro leaves parts of Sentry out and Jest does not, so only the bundle shows that the rest still sends. */
export async function assertBundleSendsReport(bundle: string) {
  const code = readText(bundle);
  const bodies: string[] = [];
  const engine = createContext({
    console,
    URLSearchParams,
    // Every native module is there and has no constants.
    __turboModuleProxy: () => ({ getConstants: () => ({}) }),
    async fetch(_url: string, { body }: { body: string }) {
      bodies.push(body);
      return new Response();
    },
  });
  runInContext(code.replace(APP_START, ''), engine);
  const id = code.match(SENDER_ID)?.[1] ?? assert.fail('No sender is bundled');
  const send = engine
    .__r(Number(id))
    .createSender('https://key@example.invalid/1');

  const report = {
    id: '1',
    errorType: 'TypeError',
    frames: [],
    appVersion: '1',
  };
  assert.equal(await send(report), 200);
  assert.match(bodies.join(), /"type":"TypeError"/);
}
