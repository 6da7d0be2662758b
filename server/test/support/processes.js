import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const cwd = fileURLToPath(new URL('../../..', import.meta.url));

// A developer's own Majung settings must not reach a test's server.
const inherited = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PATH|HOME|PG.*)$/.test(name))
);

/** Runs a script of the project, such as server/admin.js, to its end. */
export const runScript = (args, env) =>
  new Promise((resolve) => {
    const options = { cwd, env: { ...inherited, ...env } };
    execFile(process.execPath, args, options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr })
    );
  });

/** Starts the production server as a process of its own, and waits until it listens. */
export const spawnServer = async (
  env,
  [command, ...args] = [process.execPath, 'server/index.js']
) => {
  const child = spawn(command, args, {
    cwd,
    env: { ...inherited, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logs = [];
  const port = await new Promise((resolve, reject) => {
    exited.then(([code]) => reject(new Error(`The server stopped with code ${code}.`)), reject);
    createInterface(child.stdout).on('line', (line) => {
      logs.push(JSON.parse(line));
      if (logs.at(-1).msg === 'listening') resolve(logs.at(-1).port);
    });
  });
  return {
    url: `http://127.0.0.1:${port}`,
    child,
    logs,
    /** Signals the server and returns its exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};
