import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const LOOPBACK = "127.0.0.1";

async function readMail(stream, envelope) {
  const { subject, text, html } = await simpleParser(stream);
  const code = text?.match(/\b\d{6}\b/)?.[0] ?? null;
  return { to: envelope.rcptTo[0].address, subject, text, html, code };
}

/** A real SMTP server that hands each mail to `onMail` and delivers none. */
export async function startMailbox({ port = 0, onMail }) {
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, reply) {
      readMail(stream, envelope)
        .then(onMail)
        .then(() => reply(), reply);
    },
  });
  // A sender that dies mid-mail is no reason for the mailbox to stop.
  smtp.on("error", () => {});
  await once(smtp.listen(port, LOOPBACK), "listening");

  const boundPort = smtp.server.address().port;
  return {
    url: `smtp://${LOOPBACK}:${boundPort}`,
    port: boundPort,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
