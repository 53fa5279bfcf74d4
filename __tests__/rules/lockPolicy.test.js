import {
  lockStateOf,
  nextPolicy,
  policyAtStart,
} from '../../src/rules/lockPolicy';

const checked = verdict => ({ type: 'checked', verdict });
const UNLOCK = checked('confirmed');
const seconds = count => ({ clock: count, uptime: count });
const asleep = count => ({ clock: count, uptime: 0 });
const clockSet = count => ({ clock: count, uptime: 0 });
const away = (...time) => ['inactive', 'background', ...time, 'active'];

/** A step is an event, the type of one, or the seconds that pass on each timer. */
function stateAfter(steps, enabled = true) {
  const now = { clock: 1_800_000_000_000, uptime: 5000 };
  let policy = policyAtStart(enabled);
  for (const step of steps.flat()) {
    if (step.clock === undefined) {
      policy = nextPolicy(policy, step.type ? step : { type: step }, {
        ...now,
      });
    } else {
      now.clock += step.clock * 1000;
      now.uptime += step.uptime * 1000;
    }
  }
  return lockStateOf(policy);
}

test.each([
  ['a cold start', [], true],
  ['a passed check', [UNLOCK], false],
  ['59 s away', [UNLOCK, away(seconds(59))], false],
  ['60 s away', [UNLOCK, away(seconds(60))], false],
  ['61 s away', [UNLOCK, away(seconds(61))], true],
  ['61 s with the phone asleep', [UNLOCK, away(asleep(61))], true],
  ['an hour in front', [UNLOCK, seconds(3600), 'active'], false],
  [
    'two short absences',
    [UNLOCK, away(seconds(40)), seconds(10), away(seconds(40))],
    false,
  ],
  [
    'one absence split by a false return',
    [UNLOCK, away(seconds(40)), seconds(0.2), away(seconds(40))],
    true,
  ],
  [
    'a repeated background event',
    [UNLOCK, away(seconds(40), 'background', seconds(40))],
    true,
  ],
  ['a cancelled prompt', [checked('cancelled')], true],
  [
    'a cancel, then a short absence',
    [checked('cancelled'), away(seconds(5))],
    true,
  ],
  [
    'a long absence, then a short one',
    [UNLOCK, away(seconds(61)), seconds(10), away(seconds(1))],
    true,
  ],
  ['the clock set back', [UNLOCK, away(seconds(5), clockSet(-3600))], true],
  [
    'the clock set back to feign a short absence',
    [UNLOCK, away(seconds(600), clockSet(-590))],
    true,
  ],
  ['a long Face ID prompt', [UNLOCK, 'inactive', seconds(90), 'active'], false],
  [
    'the return from the Face ID prompt that unlocked',
    ['inactive', seconds(90), UNLOCK, 'active'],
    false,
  ],
  [
    "a slow answer on Android's passcode screen",
    ['background', seconds(90), UNLOCK, 'active'],
    false,
  ],
  [
    'leaving straight from that screen',
    ['background', UNLOCK, seconds(61), 'active'],
    true,
  ],
  [
    'a missing or invalidated entry that could not be made again',
    [checked('failed')],
    true,
  ],
  [
    'a missing or invalidated entry, made again and read',
    [checked('failed'), UNLOCK],
    false,
  ],
  ['no passcode on the phone', [checked('noPasscode')], true],
  [
    'no passcode, and the lock waived',
    [checked('noPasscode'), 'waived'],
    false,
  ],
  ['leaving control mode', [UNLOCK, 'controlModeLeft'], true],
  [
    'turning the lock off, then an hour away',
    [UNLOCK, { type: 'saved', enabled: false }, away(seconds(3600))],
    false,
  ],
])('with the lock on, after %s', (_name, steps, locked) => {
  expect(stateAfter(steps).locked).toBe(locked);
});

test.each([
  ['a cold start', [], false],
  ['an hour away', [away(seconds(3600))], false],
  ['leaving control mode', ['controlModeLeft'], false],
  ['turning it on', [UNLOCK, { type: 'saved', enabled: true }], false],
  [
    'turning it on, then 61 s away',
    [UNLOCK, { type: 'saved', enabled: true }, away(seconds(61))],
    true,
  ],
])('with the lock off, after %s', (_name, steps, locked) => {
  expect(stateAfter(steps, false).locked).toBe(locked);
});

test('the wallet is covered only while it is away with the lock on', () => {
  expect(stateAfter([UNLOCK, 'background']).covered).toBe(true);
  expect(stateAfter([UNLOCK, 'inactive']).covered).toBe(false);
  expect(stateAfter([UNLOCK, away(seconds(1))]).covered).toBe(false);
  expect(stateAfter(['background'], false).covered).toBe(false);
});
