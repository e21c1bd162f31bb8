import { createHttpBackend } from "../../services/api/httpBackend.js";
import { startLocalServer } from "../localServer.js";
import { playHistory } from "./history.js";

/** Migrates the database and, unless it has users, gives it the demo household, which it answers. */
export async function seedDemo({
  databaseUrl,
  now = new Date(),
  timezone = Intl.DateTimeFormat().resolvedOptions().timeZone,
}) {
  let time = now;
  const clock = { now: () => new Date(time), set: (moment) => (time = moment) };
  const codes = new Map();
  const server = await startLocalServer({
    databaseUrl,
    clock,
    onMail: ({ to, code }) => codes.set(to, code),
  });
  try {
    if (await server.sequelize.models.User.count()) return null;
    const { clientFor } = createHttpBackend({ serverUrl: server.url });
    const codeFor = (email) => codes.get(email);
    return await playHistory({ clientFor, codeFor, clock }, { now, timezone });
  } finally {
    await server.close();
  }
}
