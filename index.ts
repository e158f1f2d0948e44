import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/deviceServices';

const services = createDeviceServices(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => createElement(App, { services }));
