import { documentPicker } from '@react-native-documents/picker';
import { screen } from '@testing-library/react-native';
import { appSwitcher } from 'react-native-capture-protection';
import { keychain } from 'react-native-keychain';
import { device } from '../../src/device';
import {
  announcements,
  control,
  field,
  fill,
  launchApp,
  launchWith,
  pageTitle,
  perform,
  pressBack,
  startImport,
  tap,
  texts,
} from '../support/app';
import { freshPhone, toBackground, toForeground } from '../support/handset';
import { launchWithLock, stayAway } from '../support/inspection';
import { emitAppState } from '../support/phone/appState';
import { faults } from '../support/phone/faults';
import { PLATFORMS } from '../support/phone/phone';
import { rowsOf, withDatabase } from '../support/storage';
import { pdfFile } from '../support/wallet';

const LOCKED = [
  'Drone Wallet is locked',
  'Unlock it with your face, fingerprint or passcode.',
  'Unlock',
];
const UNAVAILABLE = 'Unlock unavailable; turn off lock in device settings';

function refuse() {
  keychain.answer = 'E_AUTH_CANCELED';
}

async function unlock(button = 'Unlock') {
  keychain.answer = 'pass';
  await tap(button);
}

const savedAsOn = () =>
  withDatabase(database =>
    database.prepare('SELECT lockEnabled FROM SETTINGS').pluck().get(),
  ) === 1;

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => freshPhone({ platform }));

  test('acceptance check 11: app lock', async () => {
    await launchWith();
    await tap('Settings');
    expect(appSwitcher.blank).toBe(false);
    await tap('App lock');
    expect(control('App lock')).toBeChecked();
    // Before the app leaves, as Android takes its picture ahead of any JavaScript.
    expect(appSwitcher.blank).toBe(true);

    refuse();
    await stayAway(120);
    expect(texts()).toEqual(LOCKED);
    expect(appSwitcher.blank).toBe(true);
    await unlock();
    expect(pageTitle()).toBe('Settings');
  });

  test('a cold start shows nothing of the wallet, and a cancelled prompt does not come back by itself', async () => {
    await launchWithLock(() => {
      refuse();
      keychain.prompts = 0;
    });
    expect(texts()).toEqual(LOCKED);
    expect(
      screen.getByText('Quad', { includeHiddenElements: true }),
    ).not.toBeVisible();
    expect(appSwitcher.blank).toBe(true);

    await perform(() => ['inactive', 'active'].forEach(emitAppState));
    await stayAway(5);
    expect(texts()).toEqual(LOCKED);
    expect(keychain.prompts).toBe(1);
    await unlock();
    expect(texts()).toContain('Quad');
  });

  test('the wallet is covered while away, and 59 s do not lock it', async () => {
    await launchWithLock();
    refuse();
    await perform(toBackground);
    expect(screen.getByTestId('cover')).toBeOnTheScreen();
    await stayAway(59);
    expect(screen.queryByTestId('cover')).toBeNull();
    expect(texts()).toContain('Quad');
  });

  test('taps during a prompt open no second one', async () => {
    let answer;
    await launchWithLock(() => {
      keychain.prompts = 0;
      keychain.answer = () => new Promise(resolve => (answer = resolve));
    });
    await tap('Unlock', 'Unlock');
    await perform(() => answer('pass'));
    expect(keychain.prompts).toBe(1);
    expect(texts()).toContain('Quad');
  });

  test('a half-filled import is as it was after unlocking, and saves', async () => {
    await launchWithLock();
    await tap('Documents');
    await startImport(pdfFile());
    await fill({ Title: 'Half done' });
    refuse();
    await stayAway(90);
    expect(texts()).toEqual(LOCKED);
    await unlock();
    expect(field('Title')).toHaveDisplayValue('Half done');
    await tap('Other', 'Save');
    expect(rowsOf('DOCUMENTS')).toMatchObject([{ title: 'Half done' }]);
  });

  test('an open sheet goes under the lock and returns unanswered', async () => {
    await launchWithLock();
    await tap('Quad', 'Delete drone');
    refuse();
    await stayAway(90);
    expect(texts()).toEqual(LOCKED);
    await pressBack();
    await unlock();
    await tap('Delete');
    expect(rowsOf('DRONES')).toEqual([]);
  });

  test.each([
    [
      'without biometrics',
      () => {
        keychain.biometrics = false;
        refuse();
      },
    ],
    [
      'after too many bad fingers',
      () => {
        keychain.answer = 'E_BIOMETRIC_LOCKOUT';
      },
    ],
  ])(
    '%s it stays locked, says so, and takes the passcode',
    async (_name, prepare) => {
      await launchWithLock(prepare);
      expect(texts()).toContain(UNAVAILABLE);
      expect(texts(/Quad|Turn off/)).toEqual([]);
      await unlock('Use passcode');
      expect(texts()).toContain('Quad');
    },
  );

  describe('with the passcode removed', () => {
    beforeEach(() =>
      launchWithLock(() => {
        keychain.passcode = false;
      }),
    );

    test('it explains, and the lock can be turned off for good', async () => {
      await tap('Unlock');
      expect(texts()).toContain(UNAVAILABLE);
      expect(texts(/has no passcode/)).toHaveLength(1);
      await tap('Turn off app lock');
      expect(texts()).toContain('Quad');
      expect(appSwitcher.blank).toBe(false);
      await launchApp();
      expect(texts()).toContain('Quad');
    });

    test('a failed save is shown and shuts nobody out', async () => {
      faults.failAt(/INTO SETTINGS/);
      await tap('Turn off app lock');
      expect(texts()).toContain('Could not save');
      await tap('Close');
      expect(texts()).toContain('Quad');
      expect(savedAsOn()).toBe(true);
    });

    test('once a passcode is set again, turning it off needs the owner', async () => {
      keychain.passcode = true;
      refuse();
      await tap('Turn off app lock');
      expect(texts()).toEqual(LOCKED);
      expect(savedAsOn()).toBe(true);
    });
  });
});

describe('on Android', () => {
  beforeEach(() => freshPhone({ platform: 'android' }));

  test('back does nothing to the screens under the lock', async () => {
    await launchWithLock();
    await tap('Quad');
    refuse();
    await stayAway(90);
    await pressBack();
    await unlock();
    expect(pageTitle()).toBe('Quad');
    await pressBack();
    expect(pageTitle()).toBe('Drone Wallet');
  });

  test('a start without a window blanks the switcher once there is one', async () => {
    await launchWithLock(() => {
      appSwitcher.hasActivity = false;
    });
    expect(appSwitcher.blank).toBe(false);
    appSwitcher.hasActivity = true;
    await perform(toForeground);
    expect(appSwitcher.blank).toBe(true);
  });

  describe('90 s in the file picker', () => {
    async function pickSlowly(file) {
      await launchWithLock();
      await tap('Documents', 'Add document');
      const { pickDocument } = device.pickers;
      let answer;
      jest
        .spyOn(device.pickers, 'pickDocument')
        .mockImplementationOnce(async () => {
          await new Promise(resolve => (answer = resolve));
          return pickDocument();
        });
      documentPicker.choose(file);
      await tap('Choose file');
      refuse();
      await stayAway(90);
      await perform(answer);
      expect(texts()).toEqual(LOCKED);
    }

    test('lose nothing', async () => {
      await pickSlowly(pdfFile());
      await unlock();
      await tap('Other', 'Save');
      expect(rowsOf('DOCUMENTS')).toHaveLength(1);
    });

    test('hold a refusal back, unspoken, until the unlock', async () => {
      await pickSlowly({ name: 'empty.txt', bytes: Buffer.from('text') });
      expect(announcements().join()).not.toMatch(/Unsupported/);
      await pressBack();
      await unlock();
      expect(texts()).toContain('Unsupported or too large');
    });
  });
});

describe('the setting', () => {
  test.each([
    ['a cancelled check', refuse, []],
    [
      'a failed check',
      () => {
        keychain.answer = 'E_AUTH_ERROR';
      },
      ['Could not confirm that it is you'],
    ],
    [
      'no passcode',
      () => {
        keychain.passcode = false;
      },
      ['Set a passcode first'],
    ],
    ['a failed save', () => faults.failAt(/INTO SETTINGS/), ['Could not save']],
  ])('stays off after %s', async (_name, prepare, said) => {
    await launchWith();
    await tap('Settings');
    prepare();
    await tap('App lock');
    expect(texts(/^(Could not|Set a pass)/)).toEqual(said);
    await tap(...said.map(() => 'Close'));
    refuse();
    await stayAway(120);
    expect(control('App lock')).not.toBeChecked();
    expect([savedAsOn(), appSwitcher.blank]).toEqual([false, false]);
  });

  test('goes off only after a passed check', async () => {
    await launchWithLock();
    await tap('Settings');
    refuse();
    await tap('App lock');
    expect(savedAsOn()).toBe(true);
    await unlock('App lock');
    expect([savedAsOn(), appSwitcher.blank]).toEqual([false, false]);
    refuse();
    await stayAway(120);
    expect(pageTitle()).toBe('Settings');
  });
});
