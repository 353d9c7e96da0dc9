import type { TitleMatch } from '@spinehound/logic';
import { space } from '@spinehound/tokens';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useScreenPadding } from '../../components/useScreenPadding';
import { useServices } from '../../services/useServices';
import { useCapacity } from '../../session/useCapacity';
import { CameraControls } from './CameraControls';
import { LiveOverlay } from './LiveOverlay';
import { MatchStrip } from './MatchStrip';
import { ScanFailurePanel } from './ScanFailurePanel';
import { ScanGuidance } from './ScanGuidance';
import { SearchSummary } from './SearchSummary';
import { useCameraState } from './useCameraState';
import { useLiveScan } from './useLiveScan';
import { useScanSession } from './useScanSession';
import { useSessionTimeout } from './useSessionTimeout';
import { ZoomableCamera } from './ZoomableCamera';

interface Props {
  /** Whether the screen is focused and the app is in the foreground. */
  isActive: boolean;
  onOpenPhotoScan: () => void;
}

export function LiveScanView({ isActive, onOpenPhotoScan }: Props) {
  const { t } = useTranslation('scan');
  const { vibrate, keepScreenAwake } = useServices();
  const padding = useScreenPadding();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [headerBottom, setHeaderBottom] = useState(0);
  const cameraState = useCameraState();
  const { camera } = cameraState;
  const session = useScanSession('camera');
  useSessionTimeout(isActive, session.startNewSession);
  useEffect(() => (camera ? keepScreenAwake() : undefined), [camera, keepScreenAwake]);

  function announceNewMatches(matches: TitleMatch[]) {
    const descriptions = session
      .recordMatches(matches)
      .map(({ title, doubtful }) => t(doubtful ? 'box.doubtful' : 'box.sure', { title }));
    if (descriptions.length === 0) return;
    vibrate();
    AccessibilityInfo.announceForAccessibility(descriptions.join('. '));
  }

  const { displayStore, downloadFraction, hasFailed, retry } = useLiveScan({
    camera,
    titles: useCapacity().activeBooks,
    sessionId: session.id,
    onMatches: announceNewMatches,
    onCameraError: () => cameraState.updateStatus({ state: 'failed', failure: 'unavailable' }),
  });
  const failure = cameraState.failure ?? (hasFailed ? 'reader' : null);

  return (
    <>
      <ZoomableCamera isActive={isActive && !hasFailed} cameraState={cameraState} />
      <LiveOverlay
        displayStore={displayStore}
        sceneShift={cameraState.sceneShift}
        topInset={headerBottom}
      />
      <View style={[styles.layer, padding]}>
        <View
          style={styles.header}
          onLayout={({ nativeEvent: { layout } }) => setHeaderBottom(layout.y + layout.height)}
        >
          <SearchSummary displayStore={displayStore} />
        </View>
        {failure ? (
          <ScanFailurePanel
            failure={failure}
            onRetry={failure === 'reader' ? retry : cameraState.restart}
            onOpenPhotoScan={onOpenPhotoScan}
          />
        ) : (
          <View style={styles.footer}>
            <View style={styles.guidance}>
              {isActive && (
                <ScanGuidance
                  cameraState={cameraState}
                  displayStore={displayStore}
                  downloadFraction={downloadFraction}
                />
              )}
            </View>
            <View style={[styles.actions, isLandscape && styles.landscapeActions]}>
              <View style={isLandscape && styles.landscapeStrip}>
                <MatchStrip matches={session.matches} inset={space.md} />
              </View>
              <CameraControls
                cameraState={cameraState}
                onOpenPhotoScan={onOpenPhotoScan}
                onStartNewScan={session.matches.length > 0 ? session.startNewSession : undefined}
              />
            </View>
          </View>
        )}
      </View>
    </>
  );
}

// Touches between the controls reach the camera, for pinch to zoom and tap to focus.
const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  header: { padding: space.md, paddingBottom: 0, pointerEvents: 'box-none' },
  footer: { gap: space.sm, paddingBottom: space.md, pointerEvents: 'box-none' },
  actions: { rowGap: space.sm, pointerEvents: 'box-none' },
  landscapeActions: { flexDirection: 'row', alignItems: 'flex-end' },
  landscapeStrip: { flex: 1 },
  guidance: { alignItems: 'center', paddingHorizontal: space.md, pointerEvents: 'box-none' },
});
