import { NotSent } from './retries.js';

const TIMEOUT_MS = 20_000;

// A connection that breaks later may have broken just after the server took the mail.
const neverOpened = ({ code, syscall }) =>
  syscall === 'connect' || ['EDNS', 'ETLS', 'EAUTH', 'EENVELOPE'].includes(code);

const explain = (error) => {
  const { code, command, responseCode } = error;
  if (!responseCode) return neverOpened(error) ? new NotSent(code) : error;
  return new NotSent(`SMTP ${responseCode}`, {
    forGood: responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command),
  });
};

/** The mail interface over SMTP. Each mail has its own connection, so none waits for another. */
export const createSmtpMail = ({ url, from, timeoutMs = TIMEOUT_MS }) => {
  // Loaded here, so that a server without mail does not hold the library in memory.
  const opening = import('nodemailer').then(({ createTransport }) =>
    createTransport({
      url,
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    })
  );
  const domain = from.match(/@([\w.-]+)/)?.[1] ?? 'localhost';

  return {
    async send({ id, to, subject, text }) {
      const transport = await opening;
      try {
        await transport.sendMail({
          from,
          to: { address: to },
          subject,
          text,
          messageId: `<${id}@${domain}>`,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        throw explain(error);
      }
    },
  };
};
