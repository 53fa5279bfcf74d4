import { createContext } from 'react';
import { View } from 'react-native';

const insets = { top: 47, right: 0, bottom: 34, left: 0 };
const frame = { x: 0, y: 0, width: 390, height: 844 };

export const initialWindowMetrics = { insets, frame };
export const SafeAreaInsetsContext = createContext(insets);
export const SafeAreaFrameContext = createContext(frame);
export const SafeAreaProvider = View;
export const SafeAreaView = View;
export const useSafeAreaInsets = () => insets;
export const useSafeAreaFrame = () => frame;
