import { EventEmitter, once } from "node:events";
import { startMailbox } from "../../dev/mailbox.js";

const PATIENCE_MS = 20_000;

// A real SMTP server on loopback that keeps what it receives in `mails`.
export async function startTestMailbox({ port } = {}) {
  const mails = [];
  const unreadCodes = new Map();
  const arrivals = new EventEmitter();

  const mailbox = await startMailbox({
    port,
    onMail(mail) {
      mails.push(mail);
      unreadCodes.set(mail.to, mail.code);
      arrivals.emit(mail.to);
    },
  });

  // The newest code for this address. Each is handed out once, so a second call waits for a resend.
  async function codeFor(email) {
    const address = email.trim().toLowerCase();
    if (!unreadCodes.has(address)) {
      const signal = AbortSignal.timeout(PATIENCE_MS);
      await once(arrivals, address, { signal }).catch(() => {
        throw new Error(`No new sign-in code was mailed to ${address}.`);
      });
    }
    const code = unreadCodes.get(address);
    unreadCodes.delete(address);
    return code;
  }

  return { ...mailbox, mails, codeFor };
}
