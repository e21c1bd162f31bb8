import pg from "pg";
import { createHttpBackend } from "../../../services/api/httpBackend.js";
import { createTestDatabase } from "../../support/database.js";
import { startTestMailbox } from "../../support/mailbox.js";
import { testEnvironment } from "../../support/testServer.js";
import { startServerProcess } from "./serverProcess.js";

const CLOCKED_ENTRY = `${import.meta.dirname}/clockedEntry.js`;

// One database and one mailbox, for any number of server processes.
export async function createSite() {
  const database = await createTestDatabase();
  const mailbox = await startTestMailbox();
  const client = new pg.Client(database.url);
  await client.connect();
  const servers = [];

  async function start({ env, ...options } = {}) {
    const server = await startServerProcess({
      ...options,
      env: {
        ...process.env,
        ...testEnvironment({ database, mailbox }),
        ...env,
      },
    });
    servers.push(server);
    const { clientFor } = createHttpBackend({ serverUrl: server.url });
    const as = (person) => ({ ...person, ...clientFor(person.token) });
    return { ...server, clientFor, as, codeFor: mailbox.codeFor };
  }

  return {
    database,
    mailbox,
    start,
    startWithClock: () => start({ entry: CLOCKED_ENTRY }),
    sql: async (text, values) => (await client.query(text, values)).rows,
    async close() {
      await Promise.all(servers.map((server) => server.stop("SIGKILL")));
      await client.end();
      await Promise.all([mailbox.close(), database.drop()]);
    },
  };
}

export async function siteFor(test) {
  const site = await createSite();
  test.after(site.close);
  return site;
}
