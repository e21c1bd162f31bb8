import { setTimeout as sleep } from "node:timers/promises";
import { createTransport } from "nodemailer";

const STEP_TIMEOUT_MS = 8000;
// A slow server can pass every step's timeout and still outlast the app's 15 seconds.
const SEND_TIMEOUT_MS = 12_000;

async function giveUpLater() {
  await sleep(SEND_TIMEOUT_MS, null, { ref: false });
  throw Object.assign(new Error("Sending timed out"), { code: "ETIMEDOUT" });
}

// A mailer is { send({ to, subject, text, html }) }, which rejects unless the message was accepted.
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return {
    async send({ to, ...content }) {
      const message = { ...content, from: mailFrom, to: { address: to } };
      await Promise.race([transport.sendMail(message), giveUpLater()]);
    },
  };
}
