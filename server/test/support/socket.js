import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

import { until } from './site.js';

/** A socket to the server at `url` that has not signed in. `closed` resolves to the close code. */
export const dial = async (url, options) => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, options);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data))).on('error', () => {});
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  const send = (frame) => socket.send(JSON.stringify(frame));
  const all = (type) => frames.filter((frame) => frame.type === type);
  /** Sends a frame, and gives the first one of type `answer` that comes after it. */
  const ask = (frame, answer) => {
    const before = all(answer).length;
    send(frame);
    return until(`a ${answer} frame`, () => all(answer)[before]);
  };
  return {
    ...{ socket, frames, closed, send, all, ask },
    next: (type, test = () => true) => until(`a ${type} frame`, () => all(type).find(test)),
    /** Sends a message and gives its `message.state`. */
    write: (threadId, text, clientId = randomUUID()) =>
      ask({ type: 'message.send', threadId, text, clientId }, 'message.state'),
  };
};

/** A socket that is signed in as `caller`. */
export const connect = async (url, caller, options) => {
  const line = await dial(url, options);
  await line.ask({ type: 'auth', token: caller.token }, 'ready');
  return line;
};
