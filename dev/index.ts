import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';

import { createDevServices } from './services/devServices';

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
