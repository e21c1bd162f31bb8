import { pino } from "pino";
import { createSmtpMailer } from "../../server/mail/smtpMailer.js";
import { readSettings } from "../../server/settings.js";
import { startServer } from "../../server/start.js";
import { createHttpBackend } from "../../services/api/httpBackend.js";
import { createClock } from "./clock.js";
import { createTestDatabase } from "./database.js";
import { startTestMailbox } from "./mailbox.js";
import { createRecordingPush } from "./push.js";

export function testEnvironment({ database, mailbox }) {
  return {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: "Hearthstar <hello@hearthstar.example>",
    AUTH_SECRET: "a secret that only the tests ever use",
    HOST: "127.0.0.1",
    PORT: "0",
    TRUST_PROXY: "1",
  };
}

// The real server on a database of its own, with real SMTP, a settable clock and a recording push.
export async function startTestServer(options = {}) {
  const { clock = createClock(), push = createRecordingPush() } = options;
  const logger = options.logger ?? pino({ level: "error" });
  const database = await createTestDatabase();
  const mailbox = await startTestMailbox();
  const env = { ...testEnvironment({ database, mailbox }), ...options.env };
  let running;

  async function start(port) {
    const settings = readSettings({ ...env, PORT: String(port) });
    running = await startServer({
      settings,
      clock,
      mailer: createSmtpMailer(settings),
      push: push ?? undefined,
      logger,
      middleware: options.middleware,
    });
  }

  async function close() {
    await running?.close();
    await Promise.all([mailbox.close(), database.drop()]);
  }

  await start(env.PORT).catch(async (error) => {
    await close();
    throw error;
  });
  const { url, port, routes } = running;

  return {
    ...createHttpBackend({ serverUrl: url }),
    codeFor: mailbox.codeFor,
    url,
    port,
    routes,
    env,
    clock,
    push,
    mailbox,
    database,
    get sequelize() {
      return running.sequelize;
    },
    sweep: () => running.sweep(),
    forgetRates: () => running.sequelize.query("DELETE FROM rate_limits"),
    // Comes back on the same port and database, so that clients made earlier still work.
    async restart() {
      await running.close();
      await start(port);
    },
    close,
  };
}
