import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createServer } from "node:net";
import { expect } from "@playwright/test";
import { startLocalServer } from "../../../dev/localServer.js";
import { createHttpBackend } from "../../../services/api/httpBackend.js";
import { createTestDatabase } from "../../support/database.js";

// With a cold cache, Metro takes minutes on a small machine.
export const BUNDLING_MS = 600_000;
const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, "localhost"), "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

// Metro builds the bundle when it is first asked for.
async function buildBundle(url) {
  let html;
  await expect(async () => {
    html = await (await fetch(url)).text();
  }).toPass({ timeout: 90_000 });
  const [, script] = html.match(/<script src="([^"]+)"/);
  const bundle = await fetch(new URL(script, url));
  const text = await bundle.text();
  if (!bundle.ok) throw new Error(`The dev entry does not bundle: ${text}`);
}

// Runs both entry points of dev/ on loopback for as long as `work` takes, and hands it what a test server would.
export async function withDevEntry(work) {
  const database = await createTestDatabase();
  const codes = new Map();
  let api, expo;
  try {
    api = await startLocalServer({
      databaseUrl: database.url,
      onMail: ({ to, code }) => codes.set(to, code),
    });
    const port = await freePort();
    const command = [EXPO_CLI, "start", "dev", "--localhost", "--port", port];
    expo = spawn(process.execPath, command, {
      stdio: ["ignore", "ignore", "inherit"],
      env: {
        ...process.env,
        // No file watching, and no debugger window.
        CI: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_OFFLINE: "1",
        EXPO_PUBLIC_DEV_API_PORT: api.port,
      },
    });
    const url = `http://localhost:${port}`;
    await buildBundle(url);
    await work({
      ...createHttpBackend({ serverUrl: api.url }),
      codeFor: (email) => codes.get(email),
      url,
    });
  } finally {
    if (expo?.kill()) await once(expo, "exit");
    await api?.close();
    await database.drop();
  }
}
