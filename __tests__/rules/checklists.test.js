import { showTimestamp } from '../../src/rules/calendar';
import { checklistForm } from '../../src/rules/validation/checklist';

const draft = (name, texts) => ({
  name,
  items: texts.map(text => ({ itemId: null, text })),
});
const many = count => Array(count).fill('Check');

test.each([
  ['one item of one character', draft('A', ['x'])],
  ['50 items', draft('A', many(50))],
  ['the longest texts, in emoji', draft('🚁'.repeat(60), ['🔋'.repeat(120)])],
])('a checklist with %s is accepted', (_, typed) => {
  expect(checklistForm.validate(typed)).toEqual({ value: typed });
});

test.each([
  ['nameRequired', draft(' ', ['x'])],
  ['nameTooLong', draft('n'.repeat(61), ['x'])],
  ['itemRequired', draft('A', ['x', ' \t'])],
  ['itemTooLong', draft('A', ['x'.repeat(121)])],
  ['noItems', draft('A', [])],
  ['tooManyItems', draft('A', many(51))],
])('a checklist is refused with %s', (problem, typed) => {
  expect(checklistForm.validate(typed).error.message).toBe(
    `checklist.problems.${problem}`,
  );
});

test.each([
  ['2027-03-10T23:05:00Z', 'Europe/Berlin', '11 Mar 2027, 00:05'],
  ['2027-03-10T23:05:00Z', 'America/Los_Angeles', '10 Mar 2027, 15:05'],
  ['2027-03-10T23:05:00Z', 'Asia/Kathmandu', '11 Mar 2027, 04:50'],
  ['2027-03-28T00:59:00Z', 'Europe/Berlin', '28 Mar 2027, 01:59'],
  ['2027-03-28T01:00:00Z', 'Europe/Berlin', '28 Mar 2027, 03:00'],
])('%s in %s reads %s', (timestamp, zone, shown) => {
  expect(showTimestamp(timestamp, zone)).toBe(shown);
});
