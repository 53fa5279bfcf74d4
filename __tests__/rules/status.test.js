import fc from 'fast-check';
import {
  addDays,
  dayIn,
  isCalendarDate,
  showDate,
} from '../../src/rules/calendar';
import { isIssuedInFuture, statusDay, statusOf } from '../../src/rules/status';

const rate = (
  expiryDate,
  today,
  { lead = null, present = true, defaultLead = 30 } = {},
) =>
  statusOf(
    { expiryDate, reminderLeadDays: lead },
    present,
    statusDay(today, defaultLead),
  );

describe('the boundaries, at the first and last moment of a local day', () => {
  // Zone, the day's first and last instant, then yesterday, today, today + 30 and today + 31.
  test.each([
    [
      'Pacific/Honolulu',
      '2027-03-14T10:00:00Z',
      '2027-03-15T09:59:59.999Z',
      '2027-03-13',
      '2027-03-14',
      '2027-04-13',
      '2027-04-14',
    ],
    [
      'Asia/Kolkata',
      '2027-02-27T18:30:00Z',
      '2027-02-28T18:29:59.999Z',
      '2027-02-27',
      '2027-02-28',
      '2027-03-30',
      '2027-03-31',
    ],
    [
      'Pacific/Kiritimati',
      '2027-12-31T10:00:00Z',
      '2028-01-01T09:59:59.999Z',
      '2027-12-31',
      '2028-01-01',
      '2028-01-31',
      '2028-02-01',
    ],
    // A window across the spring change, then the 23-hour and the 25-hour day themselves.
    [
      'Europe/Berlin',
      '2027-03-09T23:00:00Z',
      '2027-03-10T22:59:59.999Z',
      '2027-03-09',
      '2027-03-10',
      '2027-04-09',
      '2027-04-10',
    ],
    [
      'Europe/Berlin',
      '2027-03-27T23:00:00Z',
      '2027-03-28T21:59:59.999Z',
      '2027-03-27',
      '2027-03-28',
      '2027-04-27',
      '2027-04-28',
    ],
    [
      'Europe/Berlin',
      '2027-10-30T22:00:00Z',
      '2027-10-31T22:59:59.999Z',
      '2027-10-30',
      '2027-10-31',
      '2027-11-30',
      '2027-12-01',
    ],
  ])('%s from %s', (zone, first, last, yesterday, today, lead, pastLead) => {
    for (const instant of [first, last]) {
      const local = dayIn(zone, Date.parse(instant));
      expect(
        [yesterday, today, lead, pastLead].map(expiry => rate(expiry, local)),
      ).toEqual(['expired', 'expiring', 'expiring', 'valid']);
    }
    expect(dayIn(zone, Date.parse(first) - 1)).toBe(yesterday);
    expect(rate(today, dayIn(zone, Date.parse(last) + 1))).toBe('expired');
  });
});

test("a document's own lead comes before the default", () => {
  expect(rate('2027-03-15', '2027-03-10', { lead: 5 })).toBe('expiring');
  expect(rate('2027-03-16', '2027-03-10', { lead: 5 })).toBe('valid');
  expect(rate('2027-06-08', '2027-03-10', { defaultLead: 90 })).toBe(
    'expiring',
  );
  expect(rate('2027-06-09', '2027-03-10', { defaultLead: 90 })).toBe('valid');
});

test('a missing file comes before every other status', () => {
  for (const expiry of [null, '2020-01-01', '2027-03-11', '2099-01-01']) {
    expect(rate(expiry, '2027-03-10', { present: false })).toBe('file_missing');
  }
});

test('no undated, expired or file-missing document ever reads Valid', () => {
  const DAY = 86_400_000;
  const dateOf = days => new Date(days * DAY).toISOString().slice(0, 10);
  const lead = fc.integer({ min: 1, max: 90 });
  const seen = new Set();
  fc.assert(
    fc.property(
      fc.integer({ min: 15_000, max: 30_000 }),
      fc.option(fc.integer({ min: -120, max: 200 })),
      fc.option(lead),
      lead,
      fc.boolean(),
      (today, daysLeft, own, defaultLead, present) => {
        const expiry = daysLeft === null ? null : dateOf(today + daysLeft);
        const status = rate(expiry, dateOf(today), {
          lead: own,
          present,
          defaultLead,
        });
        seen.add(status);
        expect(status === 'valid').toBe(
          present && daysLeft !== null && daysLeft > (own ?? defaultLead),
        );
        expect(status === 'expired').toBe(
          present && daysLeft !== null && daysLeft < 0,
        );
      },
    ),
    { seed: 2027, numRuns: 3000 },
  );
  expect(seen.size).toBe(5);
});

test('only an issue date after today is in the future', () => {
  expect(
    [null, '2027-03-10', '2027-03-11'].map(date =>
      isIssuedInFuture(date, '2027-03-10'),
    ),
  ).toEqual([false, false, true]);
});

test('dates are real days, shown with the month in letters', () => {
  expect(['2028-02-29', '2027-12-31', '9999-12-31'].every(isCalendarDate)).toBe(
    true,
  );
  expect(
    [
      '2027-02-29',
      '2027-02-30',
      '2027-04-31',
      '2027-13-01',
      '2027-3-1',
      '0027-03-01',
      '12027-03-01',
      '2027-03-01T00:00:00Z',
      '',
    ].filter(isCalendarDate),
  ).toEqual([]);
  expect(showDate('2027-03-01')).toBe('1 Mar 2027');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});
