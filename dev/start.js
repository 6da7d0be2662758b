// `npm run dev`: the server, the app's bundler and the dev page, behind one address.
import { openDevServer } from './serve/devServer.js';
import { openFront } from './serve/front.js';
import { createInbox } from './serve/inbox.js';
import { isForMetro, startMetro } from './serve/metro.js';
import { createPages } from './serve/pages.js';

const port = Number(process.env.DEV_PORT ?? 8080);

// Exiting, unlike dying of the signal, also stops the bundler.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

try {
  const inbox = createInbox();
  const targets = {};
  const front = await openFront({
    port,
    pages: createPages(inbox),
    targetOf: (url) => (isForMetro(url) ? targets.metro : targets.server),
  }).catch((cause) => {
    throw new Error(`Port ${port} is taken: free it, or set DEV_PORT to another.`, { cause });
  });
  targets.server = await openDevServer({ publicUrl: front.url, inbox });
  console.log('Bundling the app. The first time takes about a minute.');
  targets.metro = await startMetro();
  console.log(`Majung is running at ${front.url}`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
