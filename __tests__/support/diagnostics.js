import fs from 'fs';
import path from 'path';
import Config from 'react-native-config';
import { setTimeout as sleep } from 'timers/promises';
import { diagnosticsQueue } from '../../src/device/diagnosticsQueue';
import { testServers } from './jest/testServers';
import { phone } from './phone/phone';
import { startSentryServer } from './sentryServer';

/** One of each kind of text that must never leave the device. */
export const PLANTED = {
  title: 'Haftpflicht Meier 2027',
  operatorId: 'FIN87astrdge12k8',
  recordId: '3f2b8c1e-7a4d-4e9b-9c55-0d6f1a2b3c4d',
  serial: '158104937',
  fileName: 'passport_scan.pdf',
};

/** An error with the stack that a Hermes release build gives. */
export function hermesError(message, { name = 'TypeError', frames } = {}) {
  const below = frames ?? [
    'save (address at index.android.bundle:1:4711)',
    'apply (native)',
    'onPress (address at index.android.bundle:1:815)',
  ];
  return Object.assign(new Error(message), {
    name,
    stack: [`${name}: ${message}`, ...below].join('\n    at '),
  });
}

/** Each hides a planted text in every part of an error that can carry one. */
export const leakyErrors = () =>
  Object.values(PLANTED).flatMap(text => [
    hermesError(`No row for ${text}`),
    hermesError('failed', { name: text }),
    hermesError(`bad\n    at ${text} (main.jsbundle:1:${PLANTED.serial})`),
    hermesError('failed', {
      frames: [
        `${text} (address at /var/mobile/${text}/main.jsbundle:1:20)`,
        `open (file:///documents/${text}:1:${PLANTED.serial})`,
      ],
    }),
    Object.assign(new Error('failed', { cause: text }), { code: text }),
    { name: text, message: text, stack: text },
    text,
  ]);

export const queueFile = () =>
  path.join(phone.folder('documents'), 'diagnostics.sqlite');

export const queueBytes = () => fs.readFileSync(queueFile(), 'latin1');

export const queued = () => diagnosticsQueue.list();

/** A Sentry for the file's tests, which the build's DSN names. */
export function withSentry() {
  let server;
  beforeAll(async () => {
    server = await startSentryServer();
    testServers.add(server.origin);
  });
  beforeEach(() => {
    server.reset();
    Config.SENTRY_DSN = server.dsn;
  });
  afterAll(() => server.stop());
  return () => server;
}

/** Waits in real time, which the sockets need and the fake timers do not give. */
export async function until(isDone) {
  for (let tries = 0; !isDone(); tries++) {
    if (tries === 3000) {
      throw new Error(`Never came true: ${isDone}`);
    }
    await sleep(10);
  }
}
