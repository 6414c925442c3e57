import './config/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { API_URL } from './config/api-url';
import { createPhoneServices } from './services/device/phone-services';
import { syncInBackground } from './stores/start-app';

const services = createPhoneServices(API_URL);
services.backgroundSync.define(() => syncInBackground(services));

registerRootComponent(() => createElement(App, { services }));
