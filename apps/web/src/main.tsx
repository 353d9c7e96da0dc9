import './configureZod';
import { App } from '@spinehound/mobile/App';
import { createWebServices } from './createWebServices';
import { mountApp } from './mountApp';

mountApp(<App services={createWebServices()} />);
