import './configureZod';
import { App } from '@spinehound/mobile/App';
import { createWebServices } from './createWebServices';
import { mountApp } from './mountApp';

// Browsers offer Web Locks, which guard the edit queue, only to secure pages.
if (isSecureContext) mountApp(<App services={createWebServices()} />);
else document.getElementById('insecure-notice')?.removeAttribute('hidden');
