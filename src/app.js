import { useFonts } from 'expo-font';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AccountRoot } from '@/account-root';
import { AppStoreProvider } from '@/app-store-provider';
import { LaunchBackdrop } from '@/components/launch-backdrop';
import { ErrorBoundary } from '@/errors/error-boundary';
import { i18n } from '@/i18n';
import { ServicesContext } from '@/services/services-context';
import { AppThemeProvider } from '@/theme/app-theme-provider';
import { FONT_FILES } from '@/theme/font-files';

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AppThemeProvider>
              <StatusBar barStyle="light-content" />
              {areFontsLoaded || fontError ? <AppContent /> : <LaunchBackdrop />}
            </AppThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function AppContent() {
  return (
    <ErrorBoundary>
      <AppStoreProvider>
        <AccountRoot />
      </AppStoreProvider>
    </ErrorBoundary>
  );
}
