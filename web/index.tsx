import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { createBrowserServices } from './browser-services';

const services = createBrowserServices();

registerRootComponent(() => <App services={services} />);
