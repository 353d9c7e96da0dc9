import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useStackOptions } from './useStackOptions';

export type AuthStackParams = {
  SignIn: undefined;
};

export const authPaths: PathConfigMap<AuthStackParams> = {
  SignIn: 'sign-in',
};

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t('appName') }} />
    </Stack.Navigator>
  );
}
