import { setConnected } from '@react-native-community/netinfo';
import fs from 'fs';
import Config from 'react-native-config';
import { keychain } from 'react-native-keychain';
import { flags } from '../../src/device/flags';
import { diagnostics } from '../../src/diagnostics';
import { DELIVERY_DELAY_MS } from '../../src/diagnostics/DiagnosticsDelivery';
import * as WalletHero from '../../src/screens/home/WalletHero';
import {
  fill,
  killApp,
  launchApp,
  launchWith,
  pageTitle,
  perform,
  tap,
  texts,
  wait,
} from '../support/app';
import { hermesError, queued, until, withSentry } from '../support/diagnostics';
import { faults } from '../support/phone/faults';
import { databaseFile, rowsOf, withDatabase } from '../support/storage';

const mockEvaluated = jest.fn();
jest.mock('@sentry/react-native/dist/js/client', () => {
  mockEvaluated();
  return jest.requireActual('@sentry/react-native/dist/js/client');
});

const sentry = withSentry();

const queuedTypes = () => queued().map(({ errorType }) => errorType);

async function expectDelivery(count) {
  await wait(DELIVERY_DELAY_MS);
  await until(() => queued().length === 0);
  expect(sentry().accepted()).toHaveLength(count);
}

afterEach(() => jest.restoreAllMocks());

// First in the file, since a module is evaluated only once.
test('Sentry is evaluated only with a DSN, a queued event and Home in sight', async () => {
  setConnected(true);
  await launchWith();
  await wait(DELIVERY_DELAY_MS);

  diagnostics.report(hermesError('x'));
  delete Config.SENTRY_DSN;
  await launchApp();
  await wait(DELIVERY_DELAY_MS);

  Config.SENTRY_DSN = sentry().dsn;
  const setLock = on =>
    withDatabase(database =>
      database.exec(
        `INSERT OR REPLACE INTO SETTINGS (onlyRow, lockEnabled, remindersEnabled, defaultLeadDays) VALUES (1, ${on}, 1, 30)`,
      ),
    );
  keychain.answer = 'E_AUTH_CANCELED';
  setLock(1);
  await launchApp();
  await wait(DELIVERY_DELAY_MS);
  expect(texts()).not.toContain('Add your first drone');

  setLock(0);
  await flags.set('lockEnabled', false);
  await launchApp();
  expect(texts()).toContain('Add your first drone');
  expect(mockEvaluated).not.toHaveBeenCalled();

  await expectDelivery(1);
  expect(mockEvaluated).toHaveBeenCalledTimes(1);
});

test('a failed save is reported offline and sent on reconnecting', async () => {
  await launchWith();
  await tap('Add drone');
  await fill({ Name: 'Meier quad' });
  faults.failAt(/^sql COMMIT/);
  await tap('Save');
  await wait(DELIVERY_DELAY_MS);
  expect(queuedTypes()).toEqual(['Error']);
  expect(sentry().bytes).toBe('');

  await perform(() => setConnected(true));
  await expectDelivery(1);
  expect(sentry().bytes).not.toContain('Meier');
});

test('a hanging Sentry does not hold up a save', async () => {
  diagnostics.report(hermesError('x'));
  sentry().answers = ['hang'];
  setConnected(true);
  await launchWith();
  await wait(DELIVERY_DELAY_MS);
  await until(() => sentry().requests.length === 1);

  await tap('Add drone');
  await fill({ Name: 'Quad' });
  await tap('Save');
  expect(rowsOf('DRONES')).toHaveLength(1);

  await wait(60_000);
  await until(() => sentry().requests[0].closed);
  expect(queued()).toHaveLength(1);
});

test('a wallet that will not open is reported, and sent from that screen', async () => {
  await launchWith();
  killApp();
  fs.writeFileSync(databaseFile(), 'not a database '.repeat(99));
  setConnected(true);
  await launchApp();
  expect(pageTitle()).toBe('The wallet is damaged');
  await expectDelivery(1);
});

test('a screen that crashes is reported, and sent from the crash screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(WalletHero, 'default').mockImplementation(() => {
    throw new RangeError('x');
  });
  setConnected(true);
  await launchWith(wallet => wallet.addDrone());
  expect(pageTitle()).toBe('Something went wrong');
  expect(queuedTypes()).toEqual(['RangeError']);
  await expectDelivery(1);
});

describe('in a release build', () => {
  const usualHandler = global.ErrorUtils.getGlobalHandler();
  const atFatal = jest.fn();
  let tracker;

  beforeAll(() => {
    global.ErrorUtils.setGlobalHandler((...args) =>
      atFatal(...args, queuedTypes()),
    );
    global.HermesInternal = {
      enablePromiseRejectionTracker: options => (tracker = options),
    };
    global.__DEV__ = false;
    require('../../src/diagnostics/reportUncaught');
    global.__DEV__ = true;
  });

  afterAll(() => {
    global.ErrorUtils.setGlobalHandler(usualHandler);
    delete global.HermesInternal;
  });

  test("a fatal error is stored before React Native's handler ends the app, and sent at the next start", async () => {
    await launchWith();
    const error = hermesError('x');
    global.ErrorUtils.reportFatalError(error);
    killApp();
    expect(atFatal.mock.calls).toEqual([[error, true, ['TypeError']]]);

    setConnected(true);
    await launchApp();
    await expectDelivery(1);
  });

  test('a rejection that nothing handles is reported, whatever its type', () => {
    expect(tracker.allRejections).toBe(true);
    tracker.onUnhandled(1, hermesError('x', { name: 'RangeError' }));
    expect(queuedTypes()).toEqual(['RangeError']);
  });
});
