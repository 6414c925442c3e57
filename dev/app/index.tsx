import '@/config/polyfills';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createPhoneServices } from '@/services/device/phone-services';

import { devApiUrl } from './api-url';
import { createBrowserServices } from './browser/browser-services';
import { createBillingStandIn } from './stand-ins/billing';

const services =
  Platform.OS === 'web'
    ? createBrowserServices(devApiUrl())
    : { ...createPhoneServices(devApiUrl()), billing: createBillingStandIn() };

registerRootComponent(() => <App services={services} />);
