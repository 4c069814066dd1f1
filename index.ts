import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/lib/device/device-services';
import { createStores } from '@/modules/app/stores';

const services = createDeviceServices();
const stores = createStores(services);

registerRootComponent(() => createElement(App, { services, stores }));
