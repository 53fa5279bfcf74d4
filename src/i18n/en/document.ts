export const document = {
  add: 'Add document',
  editTitle: 'Edit document',
  viewerTitle: 'Document',
  filters: 'Filter by status',
  count_one: '{{count}} document',
  count_other: '{{count}} documents',
  empty: 'No documents yet — import a PDF or image.',
  noMatchTitle: 'No documents with this status',
  showAll: 'Show all documents',
  source: {
    message:
      'A PDF, JPEG, PNG or HEIC file of up to 50 MB. A copy is kept on this device.',
    file: 'Choose file',
    photo: 'Photo library',
    copying: 'Copying the file',
  },
  types: {
    insurance: 'Insurance',
    registration: 'Registration',
    operator_certificate: 'Operator certificate',
    pilot_licence: 'Pilot licence',
    other: 'Other',
  },
  sections: { main: 'About this document', more: 'More details' },
  fields: {
    title: 'Title',
    type: 'Type',
    droneIds: 'Drone',
    issuer: 'Issuer',
    referenceNumber: 'Policy or reference number',
    issueDate: 'Issue date',
    expiryDate: 'Expiry date',
    reminderLeadDays: 'Reminder lead days',
    file: 'File',
  },
  fileLine: '{{name}} ({{type}}, {{size}})',
  kilobytes: '{{size}}\u00a0KB',
  megabytes: '{{size}}\u00a0MB',
  hints: {
    undated: 'Without one, the document reads "Validity not confirmed".',
    oldExpiry: 'The old expiry date is {{date}}.',
    issueDate: 'If it starts later than it was issued, enter its first day.',
    lead_one: 'Leave empty for your default, {{count}} day before expiry.',
    lead_other: 'Leave empty for your default, {{count}} days before expiry.',
  },
  problems: {
    titleRequired: 'Enter a title',
    typeRequired: 'Choose a type',
    droneRequired: 'Choose a drone',
    expiryRequired: 'Enter the new expiry date',
    expiryNotLater: 'A renewal must expire later than the old one',
    expiryBeforeIssue: 'Expiry must not be before the issue date',
  },
  check: {
    one: { running: 'Checking the file', failed: 'Could not check the file' },
    all: { running: 'Checking the files', failed: 'Could not check the files' },
    noStatus: 'No status is shown until the check succeeds.',
  },
  enlarge: 'Hide details',
  shrink: 'Show details',
  share: 'Share file',
  file: {
    open: 'View full screen',
    incomplete: 'This picture is incomplete',
    advice: 'Check the original. You can still save this copy.',
    cannotDisplay:
      'Cannot display. Once it is saved, you can share it to open elsewhere.',
  },
  replace: {
    action: 'Replace file',
    message:
      'For a better copy of the same paper. You will see the new file before anything changes. For next year’s paper, use Renew.',
    title: 'New file',
    cannotDisplay:
      'Cannot display the new file. It may be damaged or need a password.',
    final: 'The current file cannot be brought back.',
    use: 'Use new file',
    keep: 'Keep current file',
  },
  renewal: {
    action: 'Renew',
    title: 'Renew document',
    message:
      'Add the document that follows this one. This one is kept as proof, and stops counting once the new one takes over.',
    fromWallet: 'Already in the wallet',
    chooseTitle: 'Choose the renewal',
    chooseLead:
      'Tap the document that follows this one. These are of the same type and expire later.',
    emptyTitle: 'Nothing here can renew it',
    emptyText:
      'A renewal is a document of the same type that expires later. Go back and choose its file.',
    opens: { next: 'Renewed by "{{title}}"', old: 'Renews "{{title}}"' },
    undo: 'Undo renewal',
    stillCounts: 'This one still counts',
    stillCountsFor: 'This one still counts for {{drones}}',
    takesOver:
      'A renewal takes over only for the drones that it covers, and only if it expires later. After a gap, it takes over on its issue date.',
  },
  copy: {
    title: 'A restore added this copy',
    message:
      'The backup and the wallet had different versions of this document. Check this one against its file, then keep it or delete it.',
    keep: 'Keep',
  },
  checkDates: {
    title: 'Check the dates',
    message: 'The file has changed. Does it show these dates?\n\n{{dates}}',
    issueDate: 'Issue date {{date}}',
    edit: 'Edit dates',
    keep: 'Dates are right',
  },
  drones: {
    title: 'Drones',
    all: 'All drones',
    chosen: '{{chosen}} of {{total}} chosen',
    noneYet: 'There are no drones in the wallet yet.',
    covers: 'Covers',
  },
  link: {
    title: 'Link documents',
    lead: 'Choose the documents that also cover "{{name}}". Other drones keep theirs.',
    unassigned: 'Unassigned',
    elsewhere: 'Linked to other drones',
    confirm_zero: 'Link documents',
    confirm_one: 'Link {{count}} document',
    confirm_other: 'Link {{count}} documents',
    emptyTitle: 'Nothing to link',
    emptyText:
      'There are no other documents in the wallet. Go back and use Add document to import one.',
  },
  relink: {
    title: 'Relink insurance',
    lead: 'This insurance was kept when its drone was deleted. Choose the drones that it covers, or delete it.',
    choose: 'Choose a drone',
  },
  remove: {
    title: 'Delete "{{title}}"?',
    covers_one: 'It covers {{count}} drone.',
    covers_other:
      'It covers {{count}} drones, and is deleted for all of them. To take it from only some, use Drones.',
    renewal: 'The document that it renews will count again.',
    fileGoes: 'Its file is removed from this device. This cannot be undone.',
    fileStays:
      'Its file stays, because another document uses it. This cannot be undone.',
  },
  repair: {
    title: 'Repair document',
    heading: 'The file is missing',
    text: 'The record is intact, but its file is no longer on this device. Pick the file again, or delete the record.',
  },
} as const;
