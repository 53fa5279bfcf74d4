import {
  alerts,
  announcements,
  control,
  field,
  fill,
  focusedLabel,
  launchWith,
  pageTitle,
  pressBack,
  tap,
  texts,
  textsIn,
  type,
} from '../support/app';
import { addChecklist, runThrough } from '../support/checklists';
import { faults } from '../support/phone/faults';
import { rowsOf } from '../support/storage';

const storedItems = () =>
  rowsOf('CHECKLIST_ITEMS').sort((a, b) => a.position - b.position);

async function openWith(items) {
  const list = await launchWith(async wallet => {
    const added = await addChecklist(wallet, 'Take-off', items);
    await runThrough(wallet, added);
    return added;
  });
  await tap('Checklists', 'Take-off');
  return list;
}

describe('a new checklist', () => {
  beforeEach(async () => {
    await launchWith();
    await tap('Checklists');
    expect(texts()).toContain('No checklists yet');
    await tap('Add checklist');
  });

  test('is saved trimmed, shown and listed', async () => {
    await fill({ Name: ' Take-off ', 'Item 1': ' Props ' });
    await tap('Add item');
    expect(focusedLabel()).toBe('Item 2');
    await type('Item 2', 'Battery');
    await tap('Save');
    expect(texts(/Props|Battery/)).toEqual(['Props', 'Battery']);
    expect(storedItems().map(item => item.text)).toEqual(['Props', 'Battery']);
    await tap('Back');
    expect(textsIn('Take-off')).toEqual(['Take-off', '2 items']);
  });

  test('shows each error beside its field, and an error moves with its item', async () => {
    await tap('Add item');
    await type('Item 2', 'x'.repeat(121));
    await tap('Save');
    const blank = 'Enter what to check, or remove this item';
    const long = 'Use at most 120 characters';
    expect(alerts()).toEqual(['Enter a name', blank, long]);
    await tap('Move item 2 up');
    expect(field('Item 1').props.accessibilityHint).toBe(long);
    expect(field('Item 2').props.accessibilityHint).toBe(blank);
    await tap('Remove item 2');
    expect(alerts()).toEqual(['Enter a name', long]);
    expect(rowsOf('CHECKLIST_TEMPLATES')).toEqual([]);
  });

  test('needs an item', async () => {
    await type('Name', 'Take-off');
    await tap('Remove item 1', 'Save');
    expect(alerts()).toEqual(['Add at least one item']);
    expect(rowsOf('CHECKLIST_TEMPLATES')).toEqual([]);
    await tap('Add item');
    await type('Item 1', 'Props');
    expect(alerts()).toEqual([]);
    await tap('Save');
    expect(storedItems()).toMatchObject([{ text: 'Props' }]);
  });

  test('keeps what was typed when the save fails', async () => {
    await fill({ Name: 'Take-off', 'Item 1': 'Props' });
    faults.failAt(/INSERT INTO CHECKLIST_ITEMS/);
    await tap('Save');
    expect(pageTitle()).toBe('Could not save');
    expect(rowsOf('CHECKLIST_TEMPLATES')).toEqual([]);
    await tap('Close', 'Save');
    expect(storedItems()).toMatchObject([{ text: 'Props' }]);
  });
});

test('items are moved, reworded and removed, and keep their ids', async () => {
  const { itemIds } = await openWith(['Props', 'Battery', 'Compass']);
  await tap('Edit');
  expect(control('Move item 1 up')).toBeDisabled();
  expect(control('Move item 3 down')).toBeDisabled();
  await tap('Move item 3 up', 'Move item 1 down');
  expect(announcements()).toContain('Now item 2 of 3');
  await type('Item 2', 'Propellers');
  await tap('Remove item 3', 'Save');
  expect(storedItems()).toMatchObject([
    { id: itemIds[2], text: 'Compass' },
    { id: itemIds[0], text: 'Propellers' },
  ]);
  expect(texts(/Prop|Battery|Compass/)).toEqual(['Compass', 'Propellers']);
});

test('a new order is not lost without a question', async () => {
  await openWith(['Props', 'Battery']);
  await tap('Edit', 'Back');
  expect(pageTitle()).toBe('Checklist');
  await tap('Edit', 'Move item 2 up');
  await pressBack();
  expect(pageTitle()).toBe('Discard your changes?');
});

test('a 51st item is refused, and the 50 still save', async () => {
  await openWith(Array(49).fill('Check'));
  await tap('Edit', 'Add item');
  await type('Item 50', 'Last');
  expect(alerts()).toEqual([]);
  await tap('Add item');
  expect(alerts()).toEqual(['A checklist holds at most 50 items']);
  await tap('Save');
  expect(storedItems()).toHaveLength(50);
});

test('deleting says that the runs go too, and Cancel keeps them', async () => {
  await openWith(['Props']);
  await tap('Delete checklist');
  expect(texts().slice(0, 2)).toEqual([
    'Delete "Take-off"?',
    'All of its runs are deleted with it. This cannot be undone.',
  ]);
  await tap('Cancel');
  expect(rowsOf('CHECKLIST_RUNS')).toHaveLength(1);
  await tap('Delete checklist', 'Delete');
  expect(texts()).toContain('No checklists yet');
  expect(rowsOf('CHECKLIST_RUNS')).toEqual([]);
});
