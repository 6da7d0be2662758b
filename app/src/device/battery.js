import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

/** Android's battery saving. It cannot see a maker's own list, and iOS is never restricted. */
export const battery = {
  isRestricted: isBatteryOptimizationEnabledAsync,
  openSettings: () => startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS),
};
