import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { PhotoScanScreen } from '../screens/photoScan/PhotoScanScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { useStackOptions } from './useStackOptions';

export type ScanStackParams = {
  Scan: undefined;
  PhotoScan: undefined;
};

export const scanPaths: PathConfigMap<ScanStackParams> = {
  Scan: 'scan',
  PhotoScan: 'scan/photos',
};

const Stack = createNativeStackNavigator<ScanStackParams>();

export function ScanStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Scan" component={ScanScreen} options={{ title: t('tabs.scan') }} />
      <Stack.Screen
        name="PhotoScan"
        component={PhotoScanScreen}
        options={{ title: t('screens.photoScan') }}
      />
    </Stack.Navigator>
  );
}
