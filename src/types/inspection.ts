/** Asks the device whether its owner is holding it. */
export interface OwnerCheck {}

/** Brightness, staying awake, and what the app switcher shows. */
export interface Display {}

export type LockState = { locked: boolean };
