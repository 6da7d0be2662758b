// Exports the dev entry's web bundle to dev/dist, which the Chromium tests open.
import { spawnExpo } from '../../dev/tools/expo.js';

const args = ['export', '--platform', 'web', '--no-minify'];
spawnExpo('dev', args, { stdio: ['ignore', 'ignore', 'inherit'] }).on('exit', (code) => {
  process.exitCode = code ?? 1;
});
