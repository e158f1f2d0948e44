import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/deviceServices';

// The app hides the splash screen once its fonts and stores are loaded.
void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => createElement(App, { services }));
