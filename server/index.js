import { createSmsGateway } from './src/channels/smsGateway.js';
import { createSmtpMail } from './src/channels/smtp.js';
import { readConfig } from './src/config.js';
import { checkDatabase, createPool } from './src/db/pool.js';
import { createLog } from './src/log.js';
import { startServer } from './src/server.js';

const stopSignal = () =>
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

try {
  const config = readConfig(process.env);
  const log = createLog(config.logLevel);
  const pool = createPool(config.databaseUrl, log);
  await checkDatabase(pool);
  const server = await startServer({
    config,
    pool,
    log,
    clock: { now: Date.now },
    sms: config.smsGateway && createSmsGateway(config.smsGateway),
    mail: config.smtp && createSmtpMail(config.smtp),
  });
  const stopping = stopSignal();
  log.info({ host: config.host, port: server.port }, 'listening');

  log.info({ signal: await stopping }, 'stopping');
  await server.close();
  await pool.end();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
