import type { Services } from '@spinehound/mobile/Services';
import { createCameraView } from '../../apps/web/src/scan/createCameraView';
import type { AppStandIn } from '../app/renderDevApp';
import { createSwitchableCamera } from './createSwitchableCamera';
import { openShelfStream } from './openShelfStream';

export function createCameraStandIn({ CameraView }: Services): AppStandIn {
  const SampleCameraView = createCameraView(openShelfStream);
  return { services: { CameraView: createSwitchableCamera(CameraView, SampleCameraView) } };
}
