import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap in a double tap, and shorter than it takes to read a button. */
const SHIELD_MS = 400;

/**
 * Covers its parent for a moment after it appears, so that the second half of a double tap cannot
 * press a button that the first half brought up under the finger.
 */
export default function TapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    raised && (
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
