import { MAX_DRONE_NAME, MAX_NOTES, MAX_WEIGHT_GRAMS } from '../../constants';

export const drone = {
  add: 'Add drone',
  editTitle: 'Edit drone',
  detailTitle: 'Drone',
  none: 'No drone',
  search: 'Search drones',
  searchHint: 'Name, maker, model, serial or mark',
  noMatchTitle: 'No drone matches',
  noMatchText:
    'Try part of its name, manufacturer, model, serial number or registration mark.',
  noMark: 'No registration mark',
  grams: '{{grams}} g',
  sections: {
    identity: 'About this drone',
    marks: 'Identification',
    more: 'Weight and notes',
  },
  fields: {
    name: 'Name',
    manufacturer: 'Manufacturer',
    model: 'Model',
    serialNumber: 'Serial number',
    registrationMark: 'Registration mark',
    weightGrams: 'Weight',
    notes: 'Notes',
  },
  hints: {
    name: 'What you call it, such as "Survey quad"',
    weight: 'In grams or kilograms: 249 g, 0.9 kg',
    weightEcho: 'Saved as {{grams}} g',
    notes: 'Not shown in control mode',
  },
  problems: {
    nameRequired: 'Enter a name',
    nameTooLong: `Use at most ${MAX_DRONE_NAME} characters`,
    notesTooLong: `Use at most ${MAX_NOTES} characters`,
    weight: {
      fraction: 'Enter whole grams, or add kg',
      range: `Enter a weight from 0 to ${MAX_WEIGHT_GRAMS} g (${
        MAX_WEIGHT_GRAMS / 1000
      } kg), in whole grams`,
      unreadable: 'Enter one number in g or kg, such as 249 g',
    },
  },
  sameName: 'Another drone is already named "{{name}}". You can still save.',
  sameSerial: '"{{name}}" has the same serial number. You can still save.',
  noInsurance: 'No insurance is linked to this drone.',
  link: {
    action: 'Link existing document',
    title: 'Link documents',
    lead: 'Choose the documents to link to "{{name}}".',
    unassigned: 'Unassigned',
    elsewhere: 'Linked to other drones',
    willMove: 'Will move from "{{name}}"',
    confirm_zero: 'Link documents',
    confirm_one: 'Link {{count}} document',
    confirm_other: 'Link {{count}} documents',
    emptyTitle: 'Nothing to link',
    emptyText:
      'There are no other documents in the wallet. Go back and use Add document to import one.',
  },
  relink: {
    title: 'Relink insurance',
    lead: 'This insurance was kept when its drone was deleted. Choose the drone that it covers.',
    choose: 'Choose a drone',
    finished: 'Every insurance document has a drone.',
  },
  remove: {
    action: 'Delete drone',
    title: 'Delete "{{name}}"?',
    kept_zero: 'No documents are linked to it.',
    kept_one: '{{count}} document will be kept and unassigned.',
    kept_other: '{{count}} documents will be kept and unassigned.',
    insurance_zero: 'No insurance is affected.',
    insurance_one: '{{count}} is insurance and will need another drone.',
    insurance_other: '{{count}} are insurance and will need another drone.',
  },
} as const;
