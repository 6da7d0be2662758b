/** A refusal that the caller is meant to read. `extra` joins the answer at its top level. */
export class Refusal extends Error {
  constructor(status, code, message, extra) {
    super(message);
    Object.assign(this, { status, code, extra });
  }
}

/** 400, naming the field. */
export const badInput = (field, problem) =>
  new Refusal(400, 'bad_input', `${field}: ${problem}`, { field });

/** 401: the token is missing, expired or revoked. */
export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in again.');

/** 404, also for what belongs to another academy or driver. */
export const notFound = (what) => new Refusal(404, 'not_found', `No such ${what}.`);

/** 409, with a code that the app can explain. */
export const conflict = (code, message, extra) => new Refusal(409, code, message, extra);

/** 413, which has a phone split its batch. */
export const tooLarge = (bytes) =>
  new Refusal(413, 'too_large', `The body is over ${bytes} bytes.`);

/** Parses `value` with a zod schema, or refuses it naming the first bad field. */
export const parseInput = (schema, value, whole) => {
  const { data, error } = schema.safeParse(value);
  if (error) throw badInput(error.issues[0].path.join('.') || whole, error.issues[0].message);
  return data;
};

const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') return tooLarge(error.limit);
  // The parser's own message quotes the body, which may hold a PIN.
  if (error.type === 'entity.parse.failed') return badInput('body', 'not valid JSON');
  if (error.status >= 400 && error.status < 500) return badInput('request', error.message);
  return null;
};

/** The last middleware: every failure leaves as `{error: {code, message}}`. */
export const answerFailures = (log) => (error, request, response, _next) => {
  const refusal = asRefusal(error);
  if (!refusal) log.error({ err: error, route: request.route?.path }, 'a request failed');
  const { status, code, message, extra } =
    refusal ?? new Refusal(500, 'server_error', 'The server could not do that. Try again.');
  response.status(status).json({ error: { code, message }, ...extra });
};
