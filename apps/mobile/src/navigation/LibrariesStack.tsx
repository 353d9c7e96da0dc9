import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { LibrariesScreen } from '../screens/libraries/LibrariesScreen';
import { useStackOptions } from './useStackOptions';

export type LibrariesStackParams = {
  Libraries: undefined;
};

export const librariesPaths: PathConfigMap<LibrariesStackParams> = {
  Libraries: 'libraries',
};

const Stack = createNativeStackNavigator<LibrariesStackParams>();

export function LibrariesStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen
        name="Libraries"
        component={LibrariesScreen}
        options={{ title: t('tabs.libraries') }}
      />
    </Stack.Navigator>
  );
}
