import assert from 'node:assert/strict';

/** A client of the API at `url`. `try` returns any answer, and the others insist on success. */
export const createCaller = (url, currentToken) => {
  const attempt = async (method, path, body) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(currentToken && { authorization: `Bearer ${currentToken()}` }),
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  };
  const insist = (method) => async (path, body) => {
    const answer = await attempt(method, path, body);
    if (answer.status >= 300) {
      assert.fail(`${method} ${path} gave ${answer.status} ${JSON.stringify(answer.body)}`);
    }
    return answer.body;
  };
  return {
    get token() {
      return currentToken?.();
    },
    try: attempt,
    get: insist('GET'),
    post: insist('POST'),
    patch: insist('PATCH'),
    delete: insist('DELETE'),
    /** The same user, calling another server process. */
    at: (otherUrl) => createCaller(otherUrl, currentToken),
  };
};
