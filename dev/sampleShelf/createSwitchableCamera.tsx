import type { CameraStatus, CameraViewProps } from '@spinehound/mobile/Services';
import { palettes, radius, space } from '@spinehound/tokens';
import { useCallback, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../apps/mobile/src/components/AppText';
import { Touchable } from '../../apps/mobile/src/components/Touchable';

type CameraView = ComponentType<CameraViewProps>;

/** `automatic` is the device's camera until that proves to be missing. */
type CameraSource = 'automatic' | 'device' | 'sample';

/** Adds a button that switches between the device's camera and the sample shelf. */
export function createSwitchableCamera(DeviceView: CameraView, SampleView: CameraView): CameraView {
  return function SwitchableCamera({ onStatusChange, ...cameraProps }) {
    const insets = useSafeAreaInsets();
    const [source, setSource] = useState<CameraSource>('automatic');
    const isSample = source === 'sample';

    const handleDeviceStatus = useCallback(
      (status: CameraStatus) => {
        const isMissing = status.state === 'failed' && status.failure === 'missing';
        if (isMissing && source === 'automatic') setSource('sample');
        else onStatusChange(status);
      },
      [source, onStatusChange],
    );

    return (
      <>
        {isSample ? (
          <SampleView {...cameraProps} onStatusChange={onStatusChange} />
        ) : (
          <DeviceView {...cameraProps} onStatusChange={handleDeviceStatus} />
        )}
        <Touchable
          onPress={() => setSource(isSample ? 'device' : 'sample')}
          style={[styles.button, { top: insets.top, right: insets.right }]}
        >
          <AppText variant="label" color="accent" centered>
            {isSample ? 'Use real\ncamera' : 'Use sample\nshelf'}
          </AppText>
        </Touchable>
      </>
    );
  };
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    justifyContent: 'center',
    margin: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.medium,
    borderColor: palettes.dark.accent,
    backgroundColor: palettes.dark.surface,
  },
});
