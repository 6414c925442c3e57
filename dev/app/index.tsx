import '@/config/polyfills';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createPhoneServices } from '@/services/device/phone-services';
import { syncInBackground } from '@/stores/start-app';

import { devApiUrl } from './api-url';
import { createBrowserServices } from './browser/browser-services';
import { browserOverrides } from './browser/overrides';
import { Panel } from './panel/Panel';
import { createBillingStandIn } from './stand-ins/billing';

const standIns = Platform.OS === 'web' ? createBrowserServices(devApiUrl()) : undefined;
const services = standIns ?? {
  ...createPhoneServices(devApiUrl()),
  billing: createBillingStandIn(),
};
const hidesPanel = standIns && browserOverrides().hidesPanel;

services.backgroundSync.define(() => syncInBackground(services));

registerRootComponent(() => (
  <>
    <App services={services} />
    {!hidesPanel && <Panel billing={services.billing} standIns={standIns} />}
  </>
));
