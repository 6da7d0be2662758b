import { until } from './site.js';
import { NotSent } from '../../src/channels/retries.js';

/** Ways for an attempt to end. */
export const ANSWERS = {
  accept() {},
  busy: () => Promise.reject(new NotSent('HTTP 503')),
  badNumber: () => Promise.reject(new NotSent('HTTP 422', { forGood: true })),
  timeOut: () => Promise.reject(new Error('socket hang up')),
};

/** An SMS interface that records every attempt, and answers each number as a test says. */
export const createScriptedSms = () => {
  const [attempts, answers] = [[], new Map()];
  return {
    async send(text) {
      const attempt = { ...text, accepted: false };
      attempts.push(attempt);
      await answers.get(text.to)?.();
      attempt.accepted = true;
    },
    /** The line to one number. */
    line(phone) {
      const tried = () => attempts.filter(({ to }) => to === phone);
      const answer = (how) => answers.set(phone, how);
      return {
        ...{ tried, answer },
        accepted: () => tried().filter(({ accepted }) => accepted),
        attempt: (count) => until(`attempt ${count}`, () => tried()[count - 1]),
        /** Keeps attempts waiting. The function returned ends them, and later ones are accepted. */
        hold() {
          let release;
          const held = new Promise((resolve) => (release = resolve));
          answer(() => held);
          return (how) => {
            answer(ANSWERS.accept);
            release(how());
          };
        },
      };
    },
  };
};
