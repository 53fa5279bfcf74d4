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
    replacing:
      'The file that you choose takes the place of this one, which cannot be brought back. To keep both, add the new one as another document.',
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
  sections: { what: 'What it is', who: 'Who issued it', when: 'Dates' },
  fields: {
    title: 'Title',
    type: 'Type',
    droneId: 'Drone',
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
    lead_one: 'Leave empty for your default, {{count}} day before expiry.',
    lead_other: 'Leave empty for your default, {{count}} days before expiry.',
  },
  problems: {
    titleRequired: 'Enter a title',
    typeRequired: 'Choose a type',
    droneRequired: 'Choose a drone',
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
  replace: 'Replace file',
  checkDates: {
    title: 'Check the dates',
    message:
      "This is a different file from the one that the record had. Check that the record's dates match the new file.",
    edit: 'Edit dates',
    keep: 'Dates are right',
  },
  link: {
    assign: 'Link to a drone',
    move: 'Move to another drone',
    copy: 'Copy to another drone',
    unlink: 'Unlink from drone',
    copiedTitle: 'Copied',
    copied:
      '"{{name}}" now has its own record of this document. Editing or deleting one leaves the other as it is.',
  },
  remove: {
    title: 'Delete "{{title}}"?',
    message:
      'The record and its file are removed from this device. This cannot be undone.',
    sharedMessage:
      'This record is removed. Its file stays, because another record uses it.',
  },
  repair: {
    title: 'Repair document',
    heading: 'The file is missing',
    text: 'The record is intact, but its file is no longer on this device. Pick the file again, or delete the record.',
  },
} as const;
