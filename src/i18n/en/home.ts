export const home = {
  eyebrow: 'Today, {{date}}',
  headline: {
    empty: 'Your papers, ready offline',
    attention_one: '{{count}} document needs attention',
    attention_other: '{{count}} documents need attention',
    unconfirmed_one: '{{count}} document has no expiry date',
    unconfirmed_other: '{{count}} documents have no expiry date',
    clear: 'All documents are in date',
  },
  drones: 'Drones',
  emptyTitle: 'Add your first drone',
  emptyText: 'Give it a name, then link its insurance and registration.',
  needsDrone_one: '{{count}} insurance document needs a drone',
  needsDrone_other: '{{count}} insurance documents need a drone',
  relink: 'Relink insurance',
} as const;
