export const control = {
  title: 'Control Mode',
  today: 'Today, {{date}}',
  disclaimer:
    'An independent document tool, not an official app and not a flight authorization. Statuses come from dates that the operator entered.',
  jump: {
    label: 'Jump to',
    qr: 'QR code',
    pilot: 'Pilot',
    top: 'Show from the top',
  },
  empty: 'No drones or documents are saved',
  fileMissing: 'The record is here, but its file is not on this device.',
  cannotDisplay:
    'Cannot display this file. The operator can share it outside control mode.',
  exit: 'Hold to exit',
  exitAction: 'Exit control mode',
} as const;
