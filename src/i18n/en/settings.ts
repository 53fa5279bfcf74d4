import { MAX_QUEUED_DIAGNOSTICS } from '../../constants';

export const settings = {
  groups: {
    security: 'Security',
    notifications: 'Notifications',
    wallet: 'Your wallet',
    app: 'This app',
  },
  pages: {
    Reminders: 'Reminders',
    Backup: 'Backup',
    Restore: 'Restore',
    Diagnostics: 'Diagnostics',
    DisclaimerText: 'Disclaimer',
    About: 'About',
  },
  values: {
    off: 'Off',
    denied: 'Blocked',
    undecided: 'Not allowed yet',
    failed: 'Not all set',
    lead_one: '{{count}} day before',
    lead_other: '{{count}} days before',
    never: 'Never',
    sent: 'Sent to Sentry',
    unsent: 'Not sent',
  },
  diagnostics: {
    sent: {
      title: 'Error reports go to Sentry',
      message: `When the app hits a technical error, it keeps a short report on this device, up to the last ${MAX_QUEUED_DIAGNOSTICS}. They go to Sentry, an error-reporting service, when the app next starts or reconnects. Like any server, Sentry sees the request's internet address and system type.`,
    },
    unsent: {
      title: 'Nothing is sent',
      message: `When the app hits a technical error, it keeps a short report on this device, up to the last ${MAX_QUEUED_DIAGNOSTICS}. This version of the app does not send them anywhere.`,
    },
    holds: 'A report holds',
    errorType: 'The type of error',
    frames: "Where in the app's code it happened",
    version: "The app's version",
    neverHolds: 'A report never holds',
    documents: 'Your documents, their titles or file names',
    identifiers:
      'Your operator ID, serial numbers or anything else that you type',
  },
  about: {
    version: 'Version {{version}}',
    paid: 'Paid once',
    paidHint: 'No subscription and no in-app purchases.',
    private: 'No ads or tracking',
    privateHint: 'No account either. Your wallet is kept on this device.',
    licences: 'Open-source licences',
    loading: 'Loading the licences',
    failed: 'The licences could not be loaded',
    failedHint: 'Close the app and open it again.',
  },
} as const;
