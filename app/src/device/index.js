import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { battery } from './battery.js';
import { clock } from './clock.js';
import { lifecycle } from './lifecycle.js';
import { location } from './location.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { screen } from './screen.js';
import { secureStore } from './secureStore.js';
import { speech } from './speech.js';
import { system } from './system.js';

/** A real phone's services, for `createCore`. The entry adds the map. */
export const createDeviceServices = ({ apiUrl }) => ({
  apiUrl,
  newId: randomUUID,
  storage: AsyncStorage,
  battery,
  clock,
  lifecycle,
  location,
  network,
  notifications,
  screen,
  secureStore,
  speech,
  system,
});
