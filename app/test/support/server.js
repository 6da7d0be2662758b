import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts the real server. `get` reads a path as the director; ask one thing at a time. */
export const openServer = async () => {
  const child = fork(require.resolve('./serverProcess.js'));
  const exited = once(child, 'exit');
  const answer = () =>
    new Promise((resolve, reject) => {
      child.once('message', resolve);
      exited.then(() => reject(new Error('The server stopped.')));
    });
  const ask = (name) => (value) => {
    child.send([name, value]);
    return answer();
  };
  return {
    url: await answer(),
    newRoute: ask('newRoute'),
    get: ask('get'),
    close() {
      child.disconnect();
      return exited;
    },
  };
};
