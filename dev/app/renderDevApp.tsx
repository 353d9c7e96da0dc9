import { App } from '@spinehound/mobile/App';
import type { Services } from '@spinehound/mobile/Services';
import type { ComponentType, ReactElement } from 'react';

/** A local replacement for some of the app's services. */
export interface AppStandIn {
  services: Partial<Services>;
  /** Drawn over the app, where the real service would present a view of its own. */
  Overlay?: ComponentType;
}

export function renderDevApp(realServices: Services, standIns: AppStandIn[]): ReactElement {
  const services = { ...realServices };
  for (const standIn of standIns) Object.assign(services, standIn.services);
  return (
    <>
      <App services={services} />
      {standIns.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
    </>
  );
}
