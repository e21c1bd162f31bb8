import cors from "cors";
import { pino } from "pino";
import { createSmtpMailer } from "../server/mail/smtpMailer.js";
import { readSettings } from "../server/settings.js";
import { startServer } from "../server/start.js";
import { startMailbox } from "./mailbox.js";
import { createPushRelay } from "./push/relay.js";

/** The real server with the local mailbox and push handed in, open to the app on Expo's port. */
export async function startLocalServer({
  databaseUrl,
  onMail,
  host = "127.0.0.1",
  port = 0,
  clock = { now: () => new Date() },
}) {
  const mailbox = await startMailbox({ onMail });
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.url,
    MAIL_FROM: "Hearthstar <hello@hearthstar.example>",
    AUTH_SECRET: "a secret that only development ever uses",
    HOST: host,
    PORT: port,
  });
  const push = createPushRelay((where) =>
    server.sequelize.models.User.findOne({ where }),
  );
  const server = await startServer({
    settings,
    clock,
    push,
    mailer: createSmtpMailer(settings),
    logger: pino({ level: "warn" }),
    middleware: [cors({ maxAge: 600 }), push.router],
  }).catch(async (error) => {
    await mailbox.close();
    throw error;
  });

  return { ...server, close: () => server.close().then(mailbox.close) };
}
