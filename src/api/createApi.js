import {nanoid} from '@reduxjs/toolkit';
import {createLocalBilling} from './billing/localBilling.js';
import {createCloudServices} from './cloud/services.js';
import {createCrashReports} from './device/crashReports.js';
import {csvFiles} from './device/csvFiles.js';
import {watchForeground} from './device/foreground.js';
import {photos} from './device/photos.js';
import {createStorage} from './device/storage.js';
import {createPeerServices} from './peer/services.js';

/** The outside world, as thunks see it. */
export function createApi(settings) {
  const now = () => Date.now();
  const storage = createStorage();
  return {
    now,
    newId: () => nanoid(),
    storage,
    watchForeground,
    photos,
    csvFiles,
    billing: createLocalBilling({storage, now, ...settings.billing}),
    crashReports: createCrashReports(settings),
    ...createCloudServices(settings),
    ...createPeerServices(settings),
  };
}
