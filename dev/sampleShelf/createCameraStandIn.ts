import type { Services } from '@spinehound/mobile/Services';
import type { AppStandIn } from '../app/renderDevApp';

export function createCameraStandIn({ apiUrl }: Services): AppStandIn {
  return { services: { apiUrl } };
}
