import type { Services } from '@spinehound/mobile/Services';
import type { AppStandIn } from '../app/renderDevApp';
import { createSwitchableCamera } from './createSwitchableCamera';
import { PhoneSampleCameraView } from './PhoneSampleCameraView';

export function createPhoneCameraStandIn({ CameraView }: Services): AppStandIn {
  return { services: { CameraView: createSwitchableCamera(CameraView, PhoneSampleCameraView) } };
}
