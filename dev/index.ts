import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';

import { Gallery } from './gallery/Gallery';
import { isGalleryRequested } from './gallery/galleryLocation';
import { createDevServices } from './services/devServices';

const services = createDevServices();
const Root = isGalleryRequested() ? Gallery : App;

registerRootComponent(() => createElement(Root, { services }));
