// The real app on a real phone's dev client, with the drawn map and the local PushChannel.
import { registerRootComponent } from 'expo';

import App from '../../app/App.js';
import { createCore } from '../../app/src/core.js';
import { createDeviceServices } from '../../app/src/device/index.js';
import DrawnMap from '../demo/DrawnMap.js';
import { createLocalPush } from '../localPush.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';
const services = createDeviceServices({ apiUrl });
const core = createCore({ ...services, Map: DrawnMap, push: createLocalPush(services) });
services.location.defineTask(core.trips.onFixes);

registerRootComponent(() => <App core={core} />);
