import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import DocumentEditorScreen from '../screens/document/DocumentEditorScreen';
import DocumentViewerScreen from '../screens/document/DocumentViewerScreen';
import DroneDetailScreen from '../screens/drone/DroneDetailScreen';
import DroneEditorScreen from '../screens/drone/DroneEditorScreen';
import LinkDocumentsScreen from '../screens/drone/LinkDocumentsScreen';
import RelinkInsuranceScreen from '../screens/drone/RelinkInsuranceScreen';
import { useActiveTheme } from '../theme';
import type { StackRoutes } from '../types/routes';
import WalletTabs from './WalletTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A browser tab keeps the app's name: its history should not list the screens visited. */
const FIXED_TITLE = { enabled: false };

export default function WalletNavigator() {
  const { colors, mode } = useActiveTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.raised,
        text: colors.ink,
        border: colors.outline,
        notification: colors.danger,
      },
    }),
    [colors, mode],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={FIXED_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={WalletTabs} />
        <Stack.Screen name="DroneDetail" component={DroneDetailScreen} />
        <Stack.Screen name="DroneEditor" component={DroneEditorScreen} />
        <Stack.Screen name="LinkDocuments" component={LinkDocumentsScreen} />
        <Stack.Screen
          name="RelinkInsurance"
          component={RelinkInsuranceScreen}
        />
        <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
        <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
