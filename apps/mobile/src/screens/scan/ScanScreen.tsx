import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { palettes } from '@spinehound/tokens';
import { useDeferredValue } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveScanView } from '../../features/scan/LiveScanView';
import { useIsAppVisible } from '../../features/scan/useIsAppVisible';
import type { ScanStackParams } from '../../navigation/ScanStack';
import { SchemeContext } from '../../theme/usePalette';

export function ScanScreen({ navigation }: NativeStackScreenProps<ScanStackParams, 'Scan'>) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();
  // The first render is too long for the task that handles the tap. A deferred one yields.
  const isViewMounted = useDeferredValue(true, false);
  return (
    <SchemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View role="main" style={styles.screen}>
        {isViewMounted && (
          <LiveScanView
            isActive={isFocused && isAppVisible}
            onOpenPhotoScan={() => navigation.navigate('PhotoScan')}
          />
        )}
        <View style={[styles.statusBarScrim, { height: insets.top }]} />
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.background },
  statusBarScrim: { position: 'absolute', width: '100%', backgroundColor: palettes.dark.scrim },
});
