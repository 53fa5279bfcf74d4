/** The best way that the device has to recognise its owner. With biometrics, the passcode works too. */
export type UnlockMeans = 'biometrics' | 'passcode' | 'none';

/** `failed` is a prompt that could not do its job, as after too many bad fingers. */
export type Verdict = 'confirmed' | 'cancelled' | 'failed' | 'noPasscode';

/** Asks the device whether its owner is holding it. */
export interface OwnerCheck {
  means(): Promise<UnlockMeans>;
  /** Gives `confirmed` only after a prompt was shown and passed. */
  verify(title: string): Promise<Verdict>;
  /** Milliseconds that setting the clock does not change. They may stand still while the device sleeps. */
  uptime(): number;
}

/** Brightness, staying awake, and what the app switcher shows. */
export interface Display {
  /** From 0 to 1, or -1 while an Android window follows the system. */
  brightness(): Promise<number>;
  setBrightness(level: number): Promise<void>;
  keepAwake(on: boolean): Promise<void>;
  blankInSwitcher(on: boolean): Promise<void>;
}

export type LockState = {
  locked: boolean;
  /** Away with the lock on: the wallet must not show before the absence has been judged. */
  covered: boolean;
  /** Locked on leaving control mode, so the phone may be in someone else's hand. */
  handedOver: boolean;
};
