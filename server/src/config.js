import * as z from 'zod';

const address = (protocol) => z.url({ protocol });
const wholeNumber = (min, max) => z.coerce.number().int().min(min).max(max);

/** Each setting's rule, and the words that finish "It must be …". */
const SETTINGS = {
  // pg also takes addresses that are not URLs, such as one with a user and no host.
  DATABASE_URL: [
    z.string().regex(/^postgres(ql)?:\/\//),
    "PostgreSQL's address, like postgres://user:password@host/majung",
  ],
  APP_SECRET: [z.string().min(32), 'at least 32 random characters'],
  PUBLIC_URL: [
    address(/^https?$/)
      .regex(/^[^?#]+$/)
      .transform((url) => url.replace(/\/+$/, '')),
    'the address at which parents reach this server, like https://bus.example.com',
  ],
  PORT: [wholeNumber(0, 65535).default(3000), 'a port number'],
  HOST: [z.string().default('127.0.0.1'), 'an address of this machine'],
  RETENTION_DAYS: [wholeNumber(1, 3650).default(30), 'a number of days from 1 to 3650'],
  LOG_LEVEL: [z.enum(['info', 'warn', 'error']).default('info'), 'info, warn or error'],
  SMS_GATEWAY_URL: [address(/^https?$/), "the SMS gateway's http or https address"],
  SMS_GATEWAY_SECRET: [z.string(), 'the secret that the SMS gateway checks signatures with'],
  SMTP_URL: [address(/^smtps?$/), "the mail server's address, like smtps://user:password@host"],
  MAIL_FROM: [z.string().includes('@'), 'the address that mail is sent from'],
};

// The message never quotes the value, which may be a secret.
const read = (env, name) => {
  const [schema, meaning] = SETTINGS[name];
  const { data, error } = schema.safeParse(env[name] || undefined);
  if (error)
    throw new Error(`${name} is ${env[name] ? 'wrong' : 'not set'}: it must be ${meaning}.`);
  return data;
};

/** A channel is set up by its address, and then needs its second setting too. */
const readChannel = (env, urlName, key, name) =>
  env[urlName] ? { url: read(env, urlName), [key]: read(env, name) } : undefined;

/** The settings that the admin commands need. Throws a sentence that names a bad one. */
export const readAdminConfig = (env) => ({
  databaseUrl: read(env, 'DATABASE_URL'),
  appSecret: read(env, 'APP_SECRET'),
});

/** The server's settings. Throws a sentence that names a bad one. */
export const readConfig = (env) => ({
  ...readAdminConfig(env),
  publicUrl: read(env, 'PUBLIC_URL'),
  port: read(env, 'PORT'),
  host: read(env, 'HOST'),
  retentionDays: read(env, 'RETENTION_DAYS'),
  logLevel: read(env, 'LOG_LEVEL'),
  smsGateway: readChannel(env, 'SMS_GATEWAY_URL', 'secret', 'SMS_GATEWAY_SECRET'),
  smtp: readChannel(env, 'SMTP_URL', 'from', 'MAIL_FROM'),
});
