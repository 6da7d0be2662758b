import { request } from 'node:http';
import { text } from 'node:stream/consumers';

/** As much of the phone's native XMLHttpRequest as axios uses, over Node's sockets. */
export const requestsOf = (phone) =>
  class {
    headers = {};
    onloadend = null;
    status = 0;

    open(method, url) {
      Object.assign(this, { method, url });
    }
    setRequestHeader(name, value) {
      this.headers[name] = value;
    }
    getAllResponseHeaders() {
      return '';
    }
    send(body) {
      const { url, method, headers } = this;
      if (!phone.online) return this.onerror();
      const receive = async (response) => {
        Object.assign(this, { status: response.statusCode, responseText: await text(response) });
        this.onloadend();
      };
      request(url, { method, headers, agent: false }, receive).on('error', this.onerror).end(body);
    }
  };
