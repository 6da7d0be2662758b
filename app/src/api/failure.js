/** Something that the app itself will not or could not do, with a code like the server's. */
export class Refusal extends Error {
  constructor(code, options) {
    super(code, options);
    this.code = code;
  }
}

/**
 * Why a call or an action failed: `{status, code, field, body}`. No answer, and an answer that is
 * not our server's (a proxy's error, a Wi-Fi login page), both have the code `offline`.
 */
export const failureOf = (error) => {
  if (error instanceof Refusal) return { status: null, code: error.code, body: null };
  const { status = null, data } = error?.response ?? {};
  return typeof data?.error?.code === 'string' && typeof data.error.message === 'string'
    ? { status, code: data.error.code, field: data.field, body: data }
    : { status, code: 'offline', body: null };
};
