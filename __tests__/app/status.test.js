import { screen } from '@testing-library/react-native';
import {
  control,
  launchApp,
  launchWith,
  perform,
  tap,
  texts,
  textsIn,
  wait,
} from '../support/app';
import {
  freshPhone,
  inDays,
  setTime,
  setZone,
  toBackground,
  toForeground,
} from '../support/handset';
import { faults } from '../support/phone/faults';
import { BADGE, badgeOf } from '../support/statuses';
import { insertRow, loseFileOf } from '../support/storage';

const SECOND = 1000;
const HOUR = 3600 * SECOND;

const titles = () => texts(/^Paper /);
const filterBy = name => tap(screen.getByRole('radio', { name }));

async function openListWith(fields) {
  const document = await launchWith(wallet => wallet.addDocument(fields));
  await tap('Documents');
  return document;
}

describe('with the screen open', () => {
  test.each([
    ['Pacific/Honolulu', '2027-03-10', '2027-04-10', '2027-03-11T10:00:00Z'],
    ['Europe/Berlin', '2027-03-28', '2027-04-28', '2027-03-28T22:00:00Z'],
    ['Europe/Berlin', '2027-10-31', '2027-12-01', '2027-10-31T23:00:00Z'],
    ['Asia/Kolkata', '2027-03-10', '2027-04-10', '2027-03-10T18:30:00Z'],
    ['Pacific/Kiritimati', '2027-12-31', '2028-01-31', '2027-12-31T10:00:00Z'],
  ])(
    'status in %s flips as %s ends, and not before',
    async (zone, today, in31Days, midnight) => {
      // Early in the day, before any change of the clocks.
      freshPhone({ zone, time: Date.parse(midnight) - 22.5 * HOUR });
      await launchWith(async wallet => {
        await wallet.addDocument({ title: 'Today', expiryDate: today });
        await wallet.addDocument({ title: 'Later', expiryDate: in31Days });
      });
      await tap('Documents');
      const badges = () => ['Today', 'Later'].map(badgeOf);

      await wait(Date.parse(midnight) - Date.now() - SECOND);
      expect(badges()).toEqual(['Expiring', 'Valid']);
      await wait(SECOND);
      expect(badges()).toEqual(['Expired', 'Expiring']);
    },
  );

  test('midnight reaches the viewer and the screens under it', async () => {
    await launchWith(async wallet => {
      const { id } = await wallet.addDrone({ name: 'Quad' });
      await wallet.addDocument({ droneId: id, expiryDate: inDays(0) });
    });
    await tap('Quad', 'Policy');
    await wait(12 * HOUR);
    expect(texts(BADGE)).toEqual(['Expired']);
    await tap('Back');
    expect(texts(BADGE)).toEqual(['Expired', 'Expired']);
    await tap('Back');
    expect(badgeOf('Quad')).toBe('Expired');
    expect(control('1 Expired')).toBeOnTheScreen();
  });

  test('a change of zone is followed both ways, with no restart', async () => {
    await openListWith({ expiryDate: inDays(0) });
    setZone('Pacific/Kiritimati');
    await wait(60 * SECOND);
    expect(badgeOf('Policy')).toBe('Expired');
    setZone('Pacific/Honolulu');
    await wait(60 * SECOND);
    expect(badgeOf('Policy')).toBe('Expiring');
  });
});

describe('on return to the foreground', () => {
  test.each([
    ['months have passed', () => setTime('2027-09-01T08:00:00Z'), 'Expired'],
    ['the zone has changed', () => setZone('Pacific/Kiritimati'), 'Expiring'],
    ['the file has gone', loseFileOf, 'File missing'],
  ])('status is right at once when %s', async (_what, happen, badge) => {
    const document = await openListWith({ expiryDate: inDays(31) });
    expect(badgeOf('Policy')).toBe('Valid');
    await perform(toBackground);
    happen(document);
    await perform(toForeground);
    expect(badgeOf('Policy')).toBe(badge);
  });
});

test('a file lost while the app was closed is missing from the start', async () => {
  loseFileOf(await openListWith({ expiryDate: inDays(100) }));
  await launchApp();
  expect(control('1 File missing')).toBeOnTheScreen();
});

test('the viewer does not read Valid before it has checked the file', async () => {
  await openListWith({ expiryDate: inDays(100) });
  faults.killAt(/^stat /);
  await tap('Policy');
  expect(faults.struck).not.toBeNull();
  expect(texts(BADGE)).toEqual([]);
});

test("a document's own lead takes the place of the default", async () => {
  await openListWith({ expiryDate: inDays(8), reminderLeadDays: 7 });
  expect(badgeOf('Policy')).toBe('Valid');
  await wait(24 * HOUR);
  expect(badgeOf('Policy')).toBe('Expiring');
});

test('an issue date after today is pointed out until that day', async () => {
  await openListWith({ issueDate: inDays(1), expiryDate: inDays(100) });
  expect(textsIn('Policy')).toContain('Starts 11 Mar 2027');
  await wait(24 * HOUR);
  expect(textsIn('Policy')).not.toContain('Starts 11 Mar 2027');
});

describe('a wallet with one document in each status', () => {
  beforeEach(() =>
    launchWith(async wallet => {
      const add = (title, expiryDate) =>
        wallet.addDocument({ title: `Paper ${title}`, expiryDate });
      await add('undated', null);
      await add('valid', inDays(31));
      await add('expired', inDays(-1));
      await add('expiring', inDays(30));
      loseFileOf(await add('lost', '2028-03-01'));
    }),
  );

  test('is listed by expiry, undated last, each badge beside its date', async () => {
    await tap('Documents');
    expect(titles().map(title => [title, ...textsIn(title).slice(-2)])).toEqual(
      [
        ['Paper expired', 'Expired', 'Expired on 9 Mar 2027'],
        ['Paper expiring', 'Expiring', 'Expires 9 Apr 2027'],
        ['Paper valid', 'Valid', 'Expires 10 Apr 2027'],
        ['Paper lost', 'File missing', 'Expiry date 1 Mar 2028'],
        ['Paper undated', 'Validity not confirmed', 'No expiry date'],
      ],
    );
  });

  test('each filter shows its own document', async () => {
    await tap('Documents');
    for (const [filter, title] of [
      ['Valid', 'Paper valid'],
      ['Expiring', 'Paper expiring'],
      ['Expired', 'Paper expired'],
      ['No expiry date', 'Paper undated'],
      ['File missing', 'Paper lost'],
    ]) {
      await filterBy(filter);
      expect(titles()).toEqual([title]);
    }
    await filterBy('All');
    expect(titles()).toHaveLength(5);
  });

  test('each count on Home opens the list with its filter', async () => {
    for (const [count, title] of [
      ['1 Expiring', 'Paper expiring'],
      ['1 Expired', 'Paper expired'],
      ['1 File missing', 'Paper lost'],
    ]) {
      await tap(count);
      expect(titles()).toEqual([title]);
      await tap('Home');
    }
  });
});

test.each([
  [[], false, 'No documents'],
  [[100], false, 'Valid'],
  [[100, null], false, 'Validity not confirmed'],
  [[null, 5], false, 'Expiring'],
  [[100, -1, 200, 5], false, 'Expired'],
  [[-1, 300], true, 'File missing'],
])(
  "a drone's card has its own worst status: days left %j, last file lost %j",
  async (expiries, lost, status) => {
    await launchWith(async wallet => {
      let last;
      for (const [name, daysLeft] of [
        ['Neighbour', [-9]],
        ['Scout', expiries],
      ]) {
        const { id } = await wallet.addDrone({ name });
        for (const days of daysLeft) {
          last = await wallet.addDocument({
            title: `${name} ${days}`,
            droneId: id,
            expiryDate: days && inDays(days),
          });
        }
      }
      if (lost) {
        loseFileOf(last);
      }
    });
    expect(badgeOf('Scout')).toBe(status);
    expect(badgeOf('Neighbour')).toBe('Expired');
  },
);

test('a long list draws only its first rows', async () => {
  await launchWith(async wallet => {
    const paper = await wallet.addDocument({ title: 'Paper 0' });
    for (let count = 1; count < 200; count++) {
      insertRow('DOCUMENTS', {
        ...paper,
        id: `${count}`,
        title: `Paper ${count}`,
      });
    }
  });
  await tap('Documents');
  expect(texts()).toContain('200 documents');
  expect(titles().length).toBeGreaterThan(0);
  expect(titles().length).toBeLessThan(30);
});
