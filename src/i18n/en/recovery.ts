export const recovery = {
  backup: {
    label: 'Restore a backup',
    hint: 'Brings back your drones, documents and dates. Files that you added since then are recovered too.',
  },
  files: {
    label: 'Recover my files',
    hint: 'Makes each file a document without a date or drone, for you to fill in again.',
  },
  open: {
    label: 'Open it anyway',
    hint: 'Records may be missing or wrong. If you have no backup, try to make one there first.',
  },
  prompt: 'Recover Drone Wallet',
  fileTitle: 'Recovered file {{number}}',
  notConfirmed: {
    title: 'Could not confirm that it is you',
    message: 'Only the owner of this device can recover the wallet. Try again.',
  },
  notSetAside: {
    title: 'Could not start the recovery',
    message:
      'Check that the device has free space, then try again. Nothing was deleted.',
  },
  erasable: {
    title: 'This browser may erase the wallet',
    message:
      'It has not agreed to keep it when space runs short. Keep a recent backup.',
  },
} as const;
