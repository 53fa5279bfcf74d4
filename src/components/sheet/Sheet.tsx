import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, useThemedStyles, type Theme } from '../../theme';
import Tappable from '../common/Tappable';

type Props = {
  label: string;
  /** Without `onDismiss`, only the sheet's own content can close the sheet. */
  onDismiss?: () => void;
  children: ReactNode;
};

const RISE = 24;

/** A plain view and not a `Modal`, which would sit above the lock screen. */
export default function Sheet({ label, onDismiss, children }: Props) {
  const styles = useThemedStyles(makeStyles);
  const { top, bottom } = useSafeAreaInsets();
  const card = useRef<View>(null);
  const [translateY] = useState(() => new Animated.Value(RISE));

  useEffect(() => {
    card.current?.focus();
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 140,
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss?.();
      return true;
    });
    return () => listener.remove();
  }, [onDismiss]);

  const browserKeys = {
    onKeyDown: ({ key }: { key?: string }) => key === 'Escape' && onDismiss?.(),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { paddingTop: top + RISE },
      ]}
    >
      <Tappable
        role="none"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[styles.holder, { transform: [{ translateY }] }]}>
        <View
          ref={card}
          role="dialog"
          aria-modal
          aria-label={label}
          tabIndex={-1}
          onAccessibilityEscape={onDismiss}
          {...(Platform.OS === 'web' && (browserKeys as object))}
          style={[styles.card, { paddingBottom: bottom }]}
        >
          {children}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const makeStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    scrim: {
      justifyContent: 'flex-end',
      overflow: 'hidden',
      backgroundColor: colors.scrim,
    },
    holder: {
      flexShrink: 1,
      width: '100%',
      maxWidth: CONTENT_WIDTH,
      alignSelf: 'center',
    },
    card: {
      flexShrink: 1,
      paddingTop: space.sm,
      outlineWidth: 0,
      borderTopLeftRadius: radius.hero,
      borderTopRightRadius: radius.hero,
      backgroundColor: colors.raised,
    },
  });
