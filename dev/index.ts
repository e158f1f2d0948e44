import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DevApp } from './DevApp';
import { exposeDisplayControls } from './displayControls';
import { Gallery } from './gallery/Gallery';
import { isGalleryRequested } from './gallery/galleryLocation';
import { createDevServices } from './services/devServices';

const services = createDevServices();
const Root = isGalleryRequested() ? Gallery : DevApp;

exposeDisplayControls();
registerRootComponent(() => createElement(Root, { services }));
