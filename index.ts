import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceAuthPersistence } from '@/lib/device/auth-persistence';
import { createDeviceServices } from '@/lib/device/device-services';
import { createCloudServices } from '@/lib/firebase/cloud-services';
import { createFirebaseClients } from '@/lib/firebase/firebase-clients';
import { readFirebaseSettings } from '@/lib/firebase/firebase-settings';
import { getDeviceMapView } from '@/lib/device/map-view';
import { createStores } from '@/modules/app/stores';

const firebaseSettings = readFirebaseSettings();
const firebaseClients = createFirebaseClients(firebaseSettings, createDeviceAuthPersistence());
const services = { ...createDeviceServices(), ...createCloudServices(firebaseClients) };
const stores = createStores(services);
const nativeViews = { MapView: getDeviceMapView() };

registerRootComponent(() => createElement(App, { services, stores, nativeViews }));
