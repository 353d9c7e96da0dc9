import appConfig from '../app.json';
import { App } from '../src/App';
import { createPhoneServices } from './createPhoneServices';
import { registerApp } from './registerApp';

registerApp(<App services={createPhoneServices(appConfig.spinehound.apiUrl)} />);
