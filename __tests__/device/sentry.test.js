import { setConnected } from '@react-native-community/netinfo';
import { device } from '../../src/device';
import { createSender } from '../../src/device/sentry/sender';
import {
  createDiagnostics,
  SEND_DEADLINE_MS,
} from '../../src/services/diagnostics';
import {
  hermesError,
  leakyErrors,
  PLANTED,
  queueBytes,
  queued,
  until,
  withSentry,
} from '../support/diagnostics';
import { idle } from '../support/handset';

// The real @sentry/react-native, over real sockets.
const sentry = withSentry();

/** Connected, with an empty queue and a client of its own. */
async function startSink(dsn = sentry().dsn) {
  const sink = createDiagnostics({
    ...device,
    diagnostics: { ...device.diagnostics, send: createSender(dsn) },
  });
  setConnected(true);
  sink.start();
  await idle();
  return sink;
}

test('200: the event leaves the queue, and holds nothing but the scrubbed fields', async () => {
  const sink = await startSink();
  sink.report(hermesError('x'));
  const [{ id }] = queued();
  await sink.flush();

  expect(queued()).toEqual([]);
  expect(id).toMatch(/^[0-9a-f]{32}$/);
  const [request, ...others] = sentry().requests;
  expect(others).toEqual([]);
  expect(request.url).toMatch(/^\/api\/7\/envelope\/\?.*sentry_key=publickey/);
  const filename = 'app:///index.android.bundle';
  expect(request.event).toEqual({
    event_id: id,
    platform: 'javascript',
    release: '1.4.2',
    exception: {
      values: [
        {
          type: 'TypeError',
          stacktrace: {
            frames: [
              { filename, lineno: 1, colno: 815 },
              { filename, lineno: 1, colno: 4711 },
            ],
          },
        },
      ],
    },
    sdk: expect.objectContaining({
      name: 'sentry.javascript.react-native',
      integrations: [],
      settings: { infer_ip: 'never' },
    }),
  });
});

test.each([500, 400, 'drop'])(
  '%s: the events stay, and go later under the same ids',
  async answer => {
    const sink = await startSink();
    sink.report(hermesError('first'));
    sink.report(hermesError('second'));
    const before = queued();

    sentry().answers = [answer];
    await sink.flush();
    expect(sentry().requests).toHaveLength(1);
    expect(queued()).toEqual(before);

    await sink.flush();
    expect(sentry().requests.map(({ event }) => event.event_id)).toEqual(
      [0, 0, 1].map(index => before[index].id),
    );
    expect(queued()).toEqual([]);
  },
);

test('429: the event stays, also while the client holds back without asking', async () => {
  const sink = await startSink();
  sink.report(hermesError('x'));
  sentry().answers = [429];
  await sink.flush();
  await sink.flush();
  expect(sentry().requests).toHaveLength(1);
  expect(queued()).toHaveLength(1);

  jest.advanceTimersByTime(61_000);
  await sink.flush();
  expect(sentry().accepted()).toHaveLength(1);
  expect(queued()).toEqual([]);
});

test('a hang: recording goes on, and the request is ended at its deadline', async () => {
  const sink = await startSink();
  sink.report(hermesError('first'));
  sentry().answers = ['hang'];
  const flushing = sink.flush();
  await until(() => sentry().requests.length === 1);
  sink.report(hermesError('second'));

  jest.advanceTimersByTime(SEND_DEADLINE_MS);
  await flushing;
  await until(() => sentry().requests[0].closed);
  expect(queued()).toHaveLength(2);

  await sink.flush();
  expect(sentry().accepted()).toHaveLength(2);
});

test('a DSN that is not one keeps the events', async () => {
  const complaint = jest.spyOn(console, 'error').mockImplementation(() => {});
  const sink = await startSink(sentry().origin);
  sink.report(hermesError('x'));
  await sink.flush();
  complaint.mockRestore();
  expect(queued()).toHaveLength(1);
  expect(sentry().requests).toEqual([]);
});

test('planted titles, IDs, serials and file names are in neither the queue nor the bytes sent', async () => {
  const sink = await startSink();
  const errors = leakyErrors();
  errors.forEach(sink.report);
  const stored = queueBytes();
  await sink.flush();

  expect(sentry().accepted()).toHaveLength(errors.length);
  for (const bytes of [stored, sentry().bytes]) {
    expect(bytes).toContain('main.jsbundle');
    for (const text of [...Object.values(PLANTED), '/var/mobile']) {
      expect(bytes).not.toContain(text);
    }
  }
});

test('the client captures nothing by itself', async () => {
  const handler = global.ErrorUtils.getGlobalHandler();
  const { warn } = console;
  await startSink();
  jest.advanceTimersByTime(600_000);
  await idle();
  expect(global.ErrorUtils.getGlobalHandler()).toBe(handler);
  expect(console.warn).toBe(warn);
  expect(sentry().bytes).toBe('');
});
