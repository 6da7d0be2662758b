import { MESSAGE_MAX_LENGTH } from '@majung/rules/limits';
import { randomUUID } from 'node:crypto';

import { guardianPath } from './link.js';
import { findGuardian, readFamily } from './read.js';
import { render } from './render.js';
import { STRINGS } from './strings.js';
import { describeFamily } from './view.js';

/** Sends a guardian's page. Its reply `form` is `{sent: studentId}`, or a draft with a `problem`. */
export const sendPage = async ({ pool, clock, config }, response, guardian, form) => {
  const now = clock.now();
  const family = await readFamily(pool, guardian, now);
  // A reply is most likely about the child of the one just sent, or else of the latest notice.
  const draft = { text: '', studentId: form.sent || family.notices[0]?.studentId, ...form };
  render(response, 'family', {
    ...describeFamily(guardian, family, now),
    path: guardianPath(config, guardian.linkToken),
    form: { ...draft, id: randomUUID(), maxLength: MESSAGE_MAX_LENGTH },
  });
};

/** A handler that also gets the link's `guardian`. A dead link gets a page that says what to do. */
export const withGuardian = (handle) => async (services, input, response) => {
  const guardian = await findGuardian(services.pool, input.params.token);
  if (guardian) await handle(services, { ...input, guardian }, response);
  else render(response.status(404), 'gone', { language: 'ko', t: STRINGS.ko, strings: STRINGS });
};

/** The page behind the link in every notice. */
export const showPage = withGuardian((services, { guardian, query }, response) =>
  sendPage(services, response, guardian, query)
);
