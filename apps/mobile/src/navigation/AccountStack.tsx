import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../screens/account/AccountScreen';
import { useStackOptions } from './useStackOptions';

export type AccountStackParams = {
  Account: undefined;
};

export const accountPaths: PathConfigMap<AccountStackParams> = {
  Account: 'account',
};

const Stack = createNativeStackNavigator<AccountStackParams>();

export function AccountStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t('tabs.account') }}
      />
    </Stack.Navigator>
  );
}
