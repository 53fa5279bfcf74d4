export const backup = {
  title: 'Backup',
  intro:
    'One file holds all your drones, documents and their files, checklists and your operator ID. You choose where it is saved.',
  lastBackup: 'Last backup',
  never: 'Never',
  notEncrypted: {
    title: 'The backup is not encrypted',
    message:
      'Anyone who has the file can read every document in it. Keep it somewhere private.',
  },
  create: 'Create backup',
  building: 'Creating the backup',
  saving: 'Saving the backup',
  percent: '{{percent}}%',
  saved: {
    title: 'Backup saved',
    message: 'Keep a copy somewhere other than this device.',
  },
  notSaved: 'No backup was saved',
  skipped: {
    title_one: '{{count}} file was skipped',
    title_other: '{{count}} files were skipped',
    message:
      'Each document below is in the backup without its file, which is missing or damaged. Keep any earlier backup: it may still hold the file.',
  },
  restore: {
    title: 'Restore',
    heading: 'Restore from a backup',
    intro:
      'You see what the backup holds before anything is added. Your records and settings are never changed.',
    choose: 'Choose backup file',
    checking: 'Checking the backup',
    adding: 'Adding to your wallet',
    add: 'Add to wallet',
    backupOf: 'Backup of {{date}}',
    complete: 'Restore complete',
    unchanged: 'Your existing records and settings are unchanged.',
    nothingNew: {
      title: 'Nothing new',
      message: 'Your wallet already has everything that this backup can add.',
    },
    counts: {
      drones_one: '{{count}} drone',
      drones_other: '{{count}} drones',
      documents_one: '{{count}} document',
      documents_other: '{{count}} documents',
      templates_one: '{{count}} checklist',
      templates_other: '{{count}} checklists',
      runs_one: '{{count}} checklist run',
      runs_other: '{{count}} checklist runs',
      files_one: '{{count}} file',
      files_other: '{{count}} files',
    },
    kinds: {
      drones: 'Drone',
      documents: 'Document',
      templates: 'Checklist',
      runs: 'Checklist run',
    },
    operatorId: 'Operator ID',
    preview: {
      added: '{{count}} new',
      copied_one: '{{count}} differs',
      copied_other: '{{count}} differ',
      skipped_one: '{{count}} duplicate to skip',
      skipped_other: '{{count}} duplicates to skip',
      operatorId: {
        added: 'New',
        same: 'Duplicate to skip',
        differs: 'The backup’s differs. Yours is kept.',
      },
      copies_one: '{{count}} record differs from yours',
      copies_other: '{{count}} records differ from yours',
      copiesMessage:
        'The backup’s version is added as a copy, and yours stays as it is.',
      repaired_one: '{{count}} document gets its file back',
      repaired_other: '{{count}} documents get their files back',
    },
    result: {
      added: '{{count}} added',
      copied_one: '{{count}} added as a copy',
      copied_other: '{{count}} added as copies',
      skipped_one: '{{count}} duplicate skipped',
      skipped_other: '{{count}} duplicates skipped',
      operatorId: {
        added: 'Added',
        same: 'Duplicate skipped',
        differs: 'The backup’s differs. Yours was kept.',
      },
      copies_one: '{{count}} record was added as a copy',
      copies_other: '{{count}} records were added as copies',
      copiesMessage:
        'Both versions are in your wallet. Check the dates of any document among them, and delete the one that is wrong.',
      repaired_one: '{{count}} document got its file back',
      repaired_other: '{{count}} documents got their files back',
    },
    withoutFile: {
      title_one: '{{count}} document has no file in this backup',
      title_other: '{{count}} documents have no file in this backup',
      message: 'The status is "File missing" until you choose the file.',
    },
    leftUnassigned: {
      title_one: '{{count}} document stays unassigned',
      title_other: '{{count}} documents stay unassigned',
      message:
        'A deleted drone comes back without the documents that stayed in your wallet. Link them again from the drone’s page.',
    },
  },
} as const;
