import { AxiosError, create } from 'axios';

import { failureOf } from './failure.js';

// The time-out is native, so it also works while timers are frozen.
const TIMEOUT_MS = 8000;

/** An axios instance for calls that need no token. It resolves only on a JSON answer. */
export const createClient = ({ apiUrl, network }, connection) => {
  const client = create({ baseURL: apiUrl, adapter: network.adapter, timeout: TIMEOUT_MS });
  client.interceptors.response.use((response) => {
    const { data, config, request } = response;
    if (typeof data !== 'object' || data === null) {
      throw new AxiosError('Not our server', AxiosError.ERR_BAD_RESPONSE, config, request);
    }
    connection.confirm();
    return response;
  });
  return client;
};

/**
 * Makes `client` send the session's token, and repeat a call once after renewing it. A call is made
 * as its config's `userId`, by default whoever is signed in as it begins, and never as anyone else.
 */
export const withSession = (client, session) => {
  client.interceptors.request.use(async (config) => {
    config.userId ??= session.store.get().user?.id;
    config.token = await session.accessToken(config.userId);
    config.headers.Authorization = `Bearer ${config.token}`;
    return config;
  });
  client.interceptors.response.use(null, async (error) => {
    const { config } = error;
    if (failureOf(error).status !== 401 || config.isRepeat) throw error;
    await session.refresh(config.token);
    return client.request({ ...config, isRepeat: true });
  });
  return client;
};
