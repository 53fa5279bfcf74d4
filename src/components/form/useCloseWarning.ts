/** A phone does not ask an app before closing it. */
export const useCloseWarning: (unsaved: boolean) => void = () => undefined;
