const KEPT = 200;

/** Stands in for both the SMS gateway and the mail server: it keeps what they would have sent. */
export const createInbox = () => {
  const received = new Map();
  return {
    async send({ id, to, text }) {
      received.set(id, { id, to, text });
    },
    latest: () => [...received.values()].slice(-KEPT),
  };
};
