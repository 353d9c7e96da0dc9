import { palettes } from '@spinehound/tokens';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContent } from './AppContent';
import { ToastStack } from './components/toast/ToastStack';
import { i18n } from './i18n/i18n';
import type { Services } from './services/Services';
import { ServicesContext } from './services/useServices';
import { SchemeContext } from './theme/usePalette';

export function App({ services }: { services: Services }) {
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <ServicesContext value={services}>
      <SchemeContext value={scheme}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView
            style={[styles.root, { backgroundColor: palettes[scheme].background }]}
          >
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
              <AppContent />
              <ToastStack />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </SchemeContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
