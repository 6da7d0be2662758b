// The production entry. The system may load it with no screen, only to run the location task.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import App from './App.js';
import NativeMap from './src/components/Map/NativeMap.js';
import RouteDiagram from './src/components/Map/RouteDiagram.js';
import { createCore } from './src/core.js';
import { createDeviceServices } from './src/device/index.js';

// Android's map crashes without the operator's own key.
const hasMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey;

const services = createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });
const core = createCore({ ...services, Map: hasMap ? NativeMap : RouteDiagram });
services.location.defineTask(core.trips.onFixes);

registerRootComponent(() => <App core={core} />);
