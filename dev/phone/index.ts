import { createPhoneServices } from '../../apps/mobile/native/createPhoneServices';
import { registerApp } from '../../apps/mobile/native/registerApp';
import { createAdsStandIn } from '../adNetwork/createAdsStandIn';
import { renderDevApp } from '../app/renderDevApp';
import { createPhoneCameraStandIn } from '../sampleShelf/createPhoneCameraStandIn';
import { createBillingStandIn } from '../store/createBillingStandIn';

// The address of `npm run dev`. Android reaches it after `adb reverse tcp:3000 tcp:3000`.
const services = createPhoneServices('http://localhost:3000');
const standIns = [
  createPhoneCameraStandIn(services),
  createAdsStandIn(services),
  createBillingStandIn(services),
];

registerApp(renderDevApp(services, standIns));
