import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts Expo's command line in a workspace. It contacts no service and opens no window. */
export const spawnExpo = (workspace, args, { env, ...options } = {}) =>
  spawn(process.execPath, [cli, ...args], {
    cwd: new URL(`../../${workspace}/`, import.meta.url),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
    ...options,
  });
