import axios, { AxiosError, getAdapter } from 'axios';

const noAnswer = (config) => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});

/** An answer from something that is not our server. */
const foreignPage = (config, status, title) => {
  const data = `<!doctype html><title>${title}</title>`;
  const response = { status, data, headers: { 'content-type': 'text/html' }, config, request: {} };
  if (!config.validateStatus || config.validateStatus(status)) return response;
  throw new AxiosError(title, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
};

/** An axios adapter that reaches the real server over the phone's unreliable connection. */
export const createAdapter = ({ faults, requests, settings, time }, life) => {
  const reachServer = (config) => time.holdFor(getAdapter(axios.defaults.adapter, config)(config));

  // The time-out is native, so it runs while timers are frozen. Without one the wait has no end.
  const hang = (config) =>
    new Promise((_resolve, reject) => {
      if (!config.timeout) return;
      time.after(config.timeout, () =>
        reject(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config, {}))
      );
    });

  const mishaps = {
    loseRequest: (config) => Promise.reject(noAnswer(config)),
    loseAnswer: (config) => reachServer(config).finally(() => Promise.reject(noAnswer(config))),
    hang,
    loginPage: (config) => foreignPage(config, 200, 'Sign in to Wi-Fi'),
    badGateway: (config) => foreignPage(config, 502, 'Bad Gateway'),
  };

  return life.calls({
    adapter(config) {
      const fault = settings.airplane ? 'loseRequest' : Object.keys(mishaps).find(faults.strikes);
      const { method, url, data } = config;
      requests.push({ at: time.now(), method, url, data, fault });
      return (mishaps[fault] ?? reachServer)(config);
    },
  }).adapter;
};
