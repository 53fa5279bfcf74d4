import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True under the lock, where nothing of the wallet may be read aloud. */
export const Silenced = createContext(false);

/** Has a phone's screen reader say the text when it appears. A browser goes by `role="alert"`. */
export function useAnnouncement(text: string | undefined): void {
  const spoken = useContext(Silenced) ? undefined : text;
  useEffect(() => {
    if (spoken) {
      AccessibilityInfo.announceForAccessibility(spoken);
    }
  }, [spoken]);
}
