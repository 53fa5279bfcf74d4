import type { useTapGuard as onPhone } from './useTapGuard';

/** In a browser `guardTaps` covers the whole page, so a control has nothing to do. */
export const useTapGuard = (...[, onPress]: Parameters<typeof onPhone>) => ({
  handlers: { onPress },
  ignoring: false,
});
