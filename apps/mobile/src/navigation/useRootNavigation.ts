import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useIsSignedIn } from '../session/useIsSignedIn';
import type { RootStackParams } from './params';

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}

/** Goes back from a public screen, or to the app's first screen when a link opened it directly. */
export function useReturnToApp(): () => void {
  const navigation = useRootNavigation();
  const isSignedIn = useIsSignedIn();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(isSignedIn ? 'Tabs' : 'Auth');
  };
}
