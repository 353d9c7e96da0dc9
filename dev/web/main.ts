import '@spinehound/web/configureZod';
import { createWebServices } from '@spinehound/web/createWebServices';
import { mountApp } from '@spinehound/web/mountApp';
import { createAdsStandIn } from '../adNetwork/createAdsStandIn';
import { renderDevApp } from '../app/renderDevApp';
import { createCameraStandIn } from '../sampleShelf/createCameraStandIn';
import { createBillingStandIn } from '../store/createBillingStandIn';

const services = createWebServices();
const standIns = [
  createCameraStandIn(services),
  createAdsStandIn(services),
  createBillingStandIn(services),
];

mountApp(renderDevApp(services, standIns));
