import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { SharedLibraryScreen } from '../screens/sharing/SharedLibraryScreen';
import { useServices } from '../services/useServices';
import { useIsSignedIn } from '../session/useIsSignedIn';
import { usePalette } from '../theme/usePalette';
import { AuthStack } from './AuthStack';
import { createLinking } from './linking';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './params';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootStackParams>();

export function AppNavigation({ ignoreInitialLink }: { ignoreInitialLink: boolean }) {
  const { t } = useTranslation();
  const { apiUrl, hideSplashScreen } = useServices();
  const { background } = usePalette();
  const isSignedIn = useIsSignedIn();
  const linking = useMemo(() => createLinking(apiUrl), [apiUrl]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  function formatDocumentTitle(options?: { title?: string }): string {
    return options?.title ? t('documentTitle', { title: options.title }) : t('appName');
  }

  return (
    <NavigationContainer
      linking={linking}
      initialState={ignoreInitialLink ? { routes: [] } : undefined}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={useStackOptions()}>
        {isSignedIn ? (
          <Stack.Screen name="Tabs" component={MainTabs} />
        ) : (
          <Stack.Screen name="Auth" component={AuthStack} />
        )}
        <Stack.Screen
          name="SharedLibrary"
          component={SharedLibraryScreen}
          options={{ title: t('screens.sharedLibrary') }}
        />
        <Stack.Screen
          name="Privacy"
          component={PrivacyScreen}
          options={{ title: t('screens.privacy') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
