import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { LibrariesScreen } from '../screens/libraries/LibrariesScreen';
import { LibraryDetailScreen } from '../screens/libraries/LibraryDetailScreen';
import { useStackOptions } from './useStackOptions';

export type LibrariesStackParams = {
  Libraries: undefined;
  LibraryDetail: { libraryId: string };
};

export const librariesPaths: PathConfigMap<LibrariesStackParams> = {
  Libraries: 'libraries',
  LibraryDetail: 'libraries/:libraryId',
};

const Stack = createNativeStackNavigator<LibrariesStackParams>();

export function LibrariesStack() {
  const { t } = useTranslation(['common', 'libraries']);
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen
        name="Libraries"
        component={LibrariesScreen}
        options={{ title: t('tabs.libraries') }}
      />
      <Stack.Screen
        name="LibraryDetail"
        component={LibraryDetailScreen}
        options={{ title: t('libraries:library.title') }}
      />
    </Stack.Navigator>
  );
}
