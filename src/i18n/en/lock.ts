import { LOCK_AFTER_SECONDS } from '../../constants';

export const lock = {
  title: 'Drone Wallet is locked',
  message: 'Unlock it with your face, fingerprint or passcode.',
  unlock: 'Unlock',
  usePasscode: 'Use passcode',
  turnOff: 'Turn off app lock',
  unavailable: 'Unlock unavailable; turn off lock in device settings',
  passcodeWorks: 'You can still unlock with the passcode of this device.',
  noPasscode:
    'This device has no passcode, so nothing can confirm that it is you. Set one, or turn off the app lock here.',
  prompts: {
    unlock: 'Unlock Drone Wallet',
    turnOn: 'Turn on the app lock',
    turnOff: 'Turn off the app lock',
  },
  setting: {
    label: 'App lock',
    hint: `Asks for your face, fingerprint or passcode at launch and after ${LOCK_AFTER_SECONDS} seconds away. It does not encrypt your files.`,
    noPasscode: {
      title: 'Set a passcode first',
      message:
        'The app lock uses the passcode, face or fingerprint of this device. Set one in the device settings, then try again.',
    },
    failed: {
      title: 'Could not confirm that it is you',
      message: 'The app lock is unchanged. Try again in a moment.',
    },
  },
} as const;
