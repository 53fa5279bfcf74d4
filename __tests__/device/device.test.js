import { device } from '../../src/device';
import {
  freshPhone,
  quit,
  setTime,
  setZone,
  toBackground,
  toForeground,
} from '../support/handset';
import { emitAppState } from '../support/phone/appState';
import { disk } from '../support/phone/disk';
import { PLATFORMS } from '../support/phone/phone';

describe.each(PLATFORMS)('the device on %s', platform => {
  beforeEach(() => freshPhone({ platform }));

  test('a flag is unset at first and outlives the process', async () => {
    expect(await device.flags.isSet('disclaimerAccepted')).toBe(false);
    await device.flags.set('disclaimerAccepted');
    quit();
    expect(await device.flags.isSet('disclaimerAccepted')).toBe(true);
  });

  test('a flag that cannot be written rejects', async () => {
    disk.free = 0;
    await expect(device.flags.set('disclaimerAccepted')).rejects.toThrow();
  });

  test("the clock follows the phone's zone while the engine keeps the old one", () => {
    setTime('2027-06-01T10:00:00Z');
    setZone('Pacific/Honolulu');
    expect(device.clock.now()).toBe(Date.UTC(2027, 5, 1, 10));
    expect(device.clock.timeZone()).toBe('Pacific/Honolulu');
    expect(new Date().getHours()).toBe(12);
    quit();
    expect(new Date().getHours()).toBe(0);
  });

  test('presence is reported until the listener leaves', () => {
    const seen = [];
    const leave = device.lifecycle.onChange(presence => seen.push(presence));
    toBackground();
    emitAppState('unknown');
    toForeground();
    leave();
    toBackground();
    expect(seen).toEqual([
      ...(platform === 'ios' ? ['inactive'] : []),
      'background',
      'inactive',
      'active',
    ]);
  });

  test('ids are distinct version 4 UUIDs', () => {
    const id = device.newId();
    expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f-]{17}$/);
    expect(device.newId()).not.toBe(id);
  });
});
