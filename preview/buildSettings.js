import {device} from './support/device.js';

// Takes the place of ../buildSettings.js in the browser.
export const buildSettings = {
  serverUrl: device.serverUrl ?? location.origin,
  allowPlainHttp: true,
  sentryDsn: '',
  peerListenHost: '127.0.0.1',
  billing: {behaviour: () => device.billing},
};
