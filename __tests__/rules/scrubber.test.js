import fc from 'fast-check';
import { describeError, scrub } from '../../src/rules/scrubber';
import { WalletError } from '../../src/types/errors';
import { hermesError } from '../support/diagnostics';

const SCRIPTS = ['index.android.bundle', 'main.jsbundle', 'index-Ab1.js'];
const SEEDED = { seed: 6, numRuns: 300 };

const eventOf = (error, appVersion = '1.4.2') =>
  scrub({ ...describeError(error), appVersion }, SCRIPTS);

const places = ({ frames }) =>
  frames.map(({ script, line, column }) => `${script}:${line}:${column}`);

test('an event is the type, the places in the code and the version', () => {
  expect(eventOf(hermesError('No row for Policy'))).toEqual({
    errorType: 'TypeError',
    frames: [
      { script: 'index.android.bundle', line: 1, column: 4711 },
      { script: 'index.android.bundle', line: 1, column: 815 },
    ],
    appVersion: '1.4.2',
  });
});

test.each([
  [
    'Hermes on iOS',
    'Error: x\n    at f (address at /var/containers/A1/Drone Wallet.app/main.jsbundle:1:99)',
    'main.jsbundle:1:99',
  ],
  [
    'V8',
    'Error: x\n    at async A.f (https://a.test/assets/index-Ab1.js:12:34)',
    'index-Ab1.js:12:34',
  ],
  [
    'V8, in a function with no name',
    'Error: x\n    at https://a.test/assets/index-Ab1.js?v=2:12:34',
    'index-Ab1.js:12:34',
  ],
  [
    'Firefox and Safari',
    'f@https://a.test/assets/index-Ab1.js:5:6\n',
    'index-Ab1.js:5:6',
  ],
])('a frame of %s loses its path', (_engine, stack, place) => {
  const error = Object.assign(new Error('x'), { stack });
  expect(places(eventOf(error))).toEqual([place]);
});

test('an error without a message keeps its frames', () => {
  const stack = 'Error\n    at f (main.jsbundle:1:2)';
  expect(places(eventOf(Object.assign(new Error(), { stack })))).toEqual([
    'main.jsbundle:1:2',
  ]);
});

test('no message changes the event, even one made of frames', () => {
  const line = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.nat().map(digits => `    at f (main.jsbundle:1:${digits})`),
    fc.nat().map(digits => `f@main.jsbundle:${digits}:1`),
  );
  const plain = eventOf(hermesError('x'));
  fc.assert(
    fc.property(fc.array(line), lines => {
      expect(eventOf(hermesError(lines.join('\n')))).toEqual(plain);
    }),
    SEEDED,
  );
});

test('whatever is recorded, the only words are the known ones', () => {
  const frame = fc
    .tuple(fc.string(), fc.string(), fc.constantFrom(...SCRIPTS, 'scan.js'))
    .map(([name, path, file]) => `    at ${name} (${path}/${file}:1:2)`);
  fc.assert(
    fc.property(fc.string(), fc.array(frame), (text, frames) => {
      const event = scrub(
        { errorType: text, stack: frames.join('\n'), appVersion: text },
        SCRIPTS,
      );
      expect(event).toEqual({
        errorType: 'OtherError',
        appVersion: 'unknown',
        frames: event.frames.map(() => ({
          script: expect.stringMatching(/^(index|main)[.-]/),
          line: 1,
          column: 2,
        })),
      });
    }),
    SEEDED,
  );
});

test('a stack whose message was changed afterwards is dropped whole', () => {
  const error = hermesError('old\n    at f (main.jsbundle:1:158104937)');
  error.message = 'new';
  expect(eventOf(error).frames).toEqual([]);
});

test('a runaway recursion keeps its innermost 30 frames', () => {
  const frames = Array.from(
    { length: 500 },
    (_, index) => `f (main.jsbundle:1:${index})`,
  );
  const event = eventOf(hermesError('deep', { frames }));
  expect(event.frames.map(({ column }) => column)).toEqual([
    ...Array(30).keys(),
  ]);
});

test('a WalletError is reported as the error behind it, when there is one', () => {
  const origin = hermesError('Policy.pdf');
  expect(eventOf(new WalletError('importFailed', origin))).toEqual(
    eventOf(origin),
  );
  expect(eventOf(new WalletError('importFailed', 'Policy.pdf')).errorType).toBe(
    'WalletError',
  );
});

test('a WalletError lends its frames to an origin that has none', () => {
  const origin = Object.assign(new RangeError('x'), { stack: undefined });
  const error = Object.assign(new WalletError('importFailed', origin), {
    stack: hermesError('importFailed').stack,
  });
  expect(eventOf(error).errorType).toBe('RangeError');
  expect(eventOf(error).frames).toHaveLength(2);
});

test.each([[undefined], [null], ['Policy'], [{ name: 'TypeError' }]])(
  'a thrown %p gives only that it was no error',
  thrown => {
    expect(eventOf(thrown)).toMatchObject({
      errorType: 'NonError',
      frames: [],
    });
  },
);
