import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { device } from './src/device';
import { diagnostics } from './src/diagnostics';
import { i18n } from './src/i18n';
import SystemTheme from './src/theme/SystemTheme';
import { createWalletOpener } from './src/walletOpener';
import WalletRoot from './src/WalletRoot';

/** The root component of one process, which Android may mount several times. */
export function createApp() {
  const opener = createWalletOpener(device, diagnostics.report);
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <I18nextProvider i18n={i18n}>
            <SystemTheme>
              <WalletRoot opener={opener} />
            </SystemTheme>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

export default createApp();
