import { after, beforeEach } from "node:test";
import { START } from "./clock.js";
import { startTestServer } from "./testServer.js";

// One server for a file of node:test tests. Each test starts at START, with no rate used up.
export async function startSuiteServer(options) {
  const server = await startTestServer(options);
  beforeEach(async () => {
    server.clock.set(START);
    await server.forgetRates();
  });
  after(() => server.close());
  return server;
}
