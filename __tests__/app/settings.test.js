import { screen } from '@testing-library/react-native';
import {
  control,
  launchWith,
  pageTitle,
  tap,
  texts,
  textsIn,
  wait,
} from '../support/app';
import { backUp } from '../support/backups';
import { withSentry } from '../support/diagnostics';

async function open(...rows) {
  await launchWith();
  await tap('Settings', ...rows);
}

test('Settings has the lock, and each of its rows opens its page', async () => {
  await open();
  expect(screen.getByRole('switch', { name: /App lock/ })).toBeTruthy();
  for (const row of [
    'Reminders',
    'Backup',
    'Restore',
    'Diagnostics',
    'Disclaimer',
    'About',
  ]) {
    await tap(row);
    expect(pageTitle()).toBe(row);
    await tap('Back');
  }
});

test('each row shows its present value', async () => {
  const values = () =>
    ['Reminders', 'Backup', 'Diagnostics', 'About'].map(row => textsIn(row)[1]);
  await open();
  await wait(1000);
  expect(values()).toEqual(['Not allowed yet', 'Never', 'Not sent', '1.4.2']);

  await launchWith(async wallet => {
    await wallet.addDocument();
    await backUp(wallet);
  });
  await tap('Settings', 'Reminders', 'Allow notifications', 'Back');
  expect(values().slice(0, 2)).toEqual(['30 days before', '10 Mar 2027']);
});

test('the disclaimer can be read again', async () => {
  await open('Disclaimer');
  expect(texts(/not a flight authorization|legal checks/)).toHaveLength(2);
});

test('without a DSN the notice says that nothing is sent', async () => {
  await open('Diagnostics');
  expect(texts()).toContain('Nothing is sent');
  expect(texts(/Sentry/)).toEqual([]);
});

describe('with a DSN', () => {
  withSentry();

  test('the notice names Sentry', async () => {
    await open('Diagnostics');
    expect(texts()).toContain('Error reports go to Sentry');
    expect(texts()).not.toContain('Nothing is sent');
  });
});

test("About gives the installed version and the terms, and a licence's text on a tap", async () => {
  await open('About');
  expect(texts()).toEqual(
    expect.arrayContaining([
      'Version 1.4.2',
      'Paid once',
      'No ads or tracking',
    ]),
  );
  const copyright = () => texts(/The Inter Project Authors/);
  expect(copyright()).toEqual([]);
  await tap('Inter');
  expect(control('Inter')).toBeExpanded();
  expect(copyright()).toHaveLength(1);
  await tap('Inter');
  expect(copyright()).toEqual([]);
});
