import { launchApp, launchWith, tap, texts, textsIn } from '../support/app';
import { setTime } from '../support/handset';
import {
  badgeOf,
  counts,
  headline,
  headlineDetails,
  isGreen,
} from '../support/statuses';
import { loseFileOf } from '../support/storage';

const ALL_CLEAR = 'All documents are in date';

/** The old policy covers drones A and B until 31 Mar 2027. Unless `next` is null, a new one renews it for a year. */
function launchRenewed(next = {}, then = () => {}) {
  return launchWith(async wallet => {
    const a = await wallet.addDrone({ name: 'A' });
    const b = await wallet.addDrone({ name: 'B' });
    const addPolicy = ({ onlyA, ...fields }) =>
      wallet.addDocument({
        type: 'insurance',
        droneIds: onlyA ? [a.id] : [a.id, b.id],
        ...fields,
      });
    const old = await addPolicy({
      title: 'Old policy',
      expiryDate: '2027-03-31',
    });
    const renewal =
      next &&
      (await addPolicy({
        title: 'New policy',
        expiryDate: '2028-03-31',
        renews: old,
        ...next,
      }));
    await then({ ...wallet.services, addPolicy, old, renewal });
  });
}

function openOn(day) {
  setTime(`${day}T11:00:00Z`);
  return launchApp();
}

const shown = () => [badgeOf('A'), badgeOf('B'), headline()];

test('with no renewal, Home names the old policy, and counts it once', async () => {
  await launchRenewed(null);
  expect(shown()).toEqual([
    'Expiring',
    'Expiring',
    'Old policy expires in 21 days',
  ]);
  expect(counts()).toEqual([1, 0, 0]);
});

test.each(['2027-04-01', '2027-03-01', null])(
  'a renewal issued on %s leaves nothing to attend to',
  async issueDate => {
    await launchRenewed({ issueDate });
    for (const day of ['2027-03-10', '2027-04-02']) {
      await openOn(day);
      expect(shown()).toEqual(['Valid', 'Valid', ALL_CLEAR]);
      expect(headlineDetails()).toEqual([
        'Next expiry: New policy, 31 Mar 2028',
      ]);
      expect(counts()).toEqual([0, 0, 0]);
      expect(isGreen('A')).toBe(true);
      expect(textsIn('A').slice(-1)).toEqual(['Insurance to 31 Mar 2028']);
    }
  },
);

test('a renewal that leaves a gap counts only from its start', async () => {
  await launchRenewed({ issueDate: '2027-04-15' });
  expect(shown()).toEqual([
    'Expiring',
    'Expiring',
    'Old policy expires in 21 days',
  ]);
  await openOn('2027-04-02');
  expect(shown()).toEqual(['Expired', 'Expired', 'Old policy expired']);
  await openOn('2027-04-15');
  expect(shown()).toEqual(['Valid', 'Valid', ALL_CLEAR]);
});

test('a drone that the renewal leaves out reads Expired, and its list says why', async () => {
  await launchRenewed({ onlyA: true });
  await openOn('2027-04-02');
  expect(shown()).toEqual(['Valid', 'Expired', 'Old policy expired']);
  expect(counts()).toEqual([0, 1, 0]);
  await tap('B');
  expect(texts(/^(Insurance|Renewed.*|\w+ policy)$/)).toEqual([
    'Insurance',
    'Old policy',
    'Renewed for other drones',
  ]);
  await tap('Back', 'Documents');
  expect(textsIn('Old policy')).toContain('Renewed for some drones');
});

test.each([
  [
    'deleted',
    ({ documents, renewal }) => documents.remove(renewal.id),
    'Expired',
    'Old policy expired',
  ],
  [
    'undone',
    ({ documents, old, renewal }) => documents.undoRenewal(old.id, renewal.id),
    'Expired',
    'Old policy expired',
  ],
  [
    'without its file',
    ({ renewal }) => loseFileOf(renewal),
    'File missing',
    'New policy: file missing',
  ],
])(
  'a renewal that is %s needs attention',
  async (_what, then, badge, words) => {
    await launchRenewed({}, then);
    await openOn('2027-04-02');
    expect(shown()).toEqual([badge, badge, words]);
  },
);

test('when the second of three policies is deleted, the third renews the first', async () => {
  await launchRenewed({}, async ({ addPolicy, documents, renewal }) => {
    await addPolicy({
      title: 'Third policy',
      expiryDate: '2029-03-31',
      renews: renewal,
    });
    await documents.remove(renewal.id);
  });
  await openOn('2028-04-02');
  expect(shown()).toEqual(['Valid', 'Valid', ALL_CLEAR]);
});

test.each(['A', 'Control Mode'])(
  'in %s, the old policy keeps its label, and stands last under Renewed once it has expired',
  async place => {
    const listed = () => texts(/^(Renewed|Expir(ed|ing)|\w+ policy)$/);
    await launchRenewed({ issueDate: '2027-04-01' });
    await tap(place);
    expect(listed().slice(0, 4)).toEqual([
      'Old policy',
      'Expiring',
      'Renewed',
      'New policy',
    ]);
    await openOn('2027-04-02');
    await tap(place);
    expect(listed().slice(0, 5)).toEqual([
      'New policy',
      'Renewed',
      'Old policy',
      'Expired',
      'Renewed',
    ]);
  },
);

test('a newer policy is never taken for a renewal by guess', async () => {
  await launchRenewed({ renews: undefined });
  await openOn('2027-04-02');
  expect(shown()).toEqual(['Expired', 'Expired', 'Old policy expired']);
});

test('the dates alone decide for a document that has no drone', async () => {
  await launchWith(async wallet => {
    const add = fields =>
      wallet.addDocument({ type: 'pilot_licence', ...fields });
    const renews = await add({ title: 'Old', expiryDate: '2027-01-01' });
    await add({ title: 'New', expiryDate: '2032-01-01', renews });
  });
  expect(headline()).toBe(ALL_CLEAR);
  expect(badgeOf('Operator and unassigned documents')).toBe('Valid');
});
