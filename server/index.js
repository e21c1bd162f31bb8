import { pino } from "pino";
import { createSmtpMailer } from "./mail/smtpMailer.js";
import { readSettings } from "./settings.js";
import { startServer } from "./start.js";

const logger = pino();

try {
  const settings = readSettings(process.env);
  const server = await startServer({
    settings,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(settings),
    logger,
  });
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, async () => {
      logger.info({ signal }, "stopping");
      await server.close();
      process.exit();
    });
  }
  logger.info({ port: server.port }, "listening");
} catch (error) {
  console.error(`Hearthstar can't start. ${error.message || error.name}`);
  process.exitCode = 1;
}
