// A server entry whose clock the parent process sets.
import { pino } from "pino";
import { createSmtpMailer } from "../../../server/mail/smtpMailer.js";
import { readSettings } from "../../../server/settings.js";
import { startServer } from "../../../server/start.js";
import { createClock } from "../../support/clock.js";

const settings = readSettings(process.env);
const mailer = createSmtpMailer(settings);
const clock = createClock();
const logger = pino();

process.on("disconnect", () => process.exit());
process.on("message", (moment) => {
  clock.set(moment);
  process.send("set");
});

const { port } = await startServer({ settings, clock, mailer, logger });
logger.info({ port }, "listening");
