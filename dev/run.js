// npm run dev [-- --reset]
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { DEMO_LOGINS } from "./demo/household.js";
import { seedDemo } from "./demo/seed.js";
import { dropDatabase, ensureDatabase } from "./postgres.js";

const PORT = process.env.PORT ?? "3000";
const APP_PORT = process.env.APP_PORT ?? "8081";
const DEV_DATABASE = process.env.DEV_DATABASE ?? "hearthstar_dev";
const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

const WELCOME = `
Hearthstar is running.

  Browser  http://localhost:${APP_PORT}
  Phone    scan Expo's QR code with Expo Go, on the same network
  API      http://localhost:${PORT}/api

  Sign in with any email address to start empty, or as one of the demo household:
  ${DEMO_LOGINS.join(", ")}
  No mail is sent: the sign-in code appears here.

  Ctrl-C stops everything. "npm run dev -- --reset" erases the data and starts afresh.
`;

async function requireFreePort(setting, port) {
  const probe = createServer();
  await once(probe.listen(Number(port)), "listening").catch(() => {
    throw new Error(
      `Port ${port} is in use. Free it, or choose another: ${setting}=${Number(port) + 1} npm run dev`,
    );
  });
  await once(probe.close(), "close");
}

async function prepareDatabase() {
  const { values } = parseArgs({ options: { reset: { type: "boolean" } } });
  console.log(`Preparing the database ${DEV_DATABASE}…`);
  if (values.reset) await dropDatabase(DEV_DATABASE);
  const databaseUrl = await ensureDatabase(DEV_DATABASE);
  await seedDemo({ databaseUrl });
  return databaseUrl;
}

function startProcesses(databaseUrl, stopping) {
  function start(args, env, input) {
    const child = spawn(process.execPath, args, {
      env: { ...process.env, ...env },
      stdio: [input, "inherit", "inherit"],
    });
    stopping.signal.addEventListener("abort", () => child.kill());
    child.on("exit", (code) => {
      if (!stopping.signal.aborted) process.exitCode = code ?? 1;
      stopping.abort();
    });
  }

  start(
    ["--watch", "--watch-preserve-output", "dev/server.js"],
    { DATABASE_URL: databaseUrl, PORT },
    "ignore",
  );
  // Expo gets the terminal, which it needs for its QR code and keys.
  start(
    [EXPO_CLI, "start", "dev", "--port", APP_PORT],
    {
      EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1",
      EXPO_PUBLIC_DEV_API_PORT: PORT,
    },
    "inherit",
  );
}

async function untilAnswering(url, signal) {
  while (!signal.aborted && !(await fetch(url, { signal }).catch(() => null))) {
    await sleep(300);
  }
}

async function run() {
  const stopping = new AbortController();
  const { signal } = stopping;
  // Caught from the start, so that Ctrl-C never leaves half a demo in the database.
  for (const name of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(name, () => stopping.abort());
  }
  await requireFreePort("PORT", PORT);
  await requireFreePort("APP_PORT", APP_PORT);
  const databaseUrl = await prepareDatabase();
  if (signal.aborted) return;

  startProcesses(databaseUrl, stopping);
  await untilAnswering(`http://localhost:${PORT}/api/health`, signal);
  await untilAnswering(`http://localhost:${APP_PORT}`, signal);
  if (!signal.aborted) console.log(WELCOME);
}

await run().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
