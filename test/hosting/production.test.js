import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cp, mkdir, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { after, test } from "node:test";
import { request } from "../support/request.js";
import { createSite } from "./support/site.js";

const PAGE = "<!doctype html><title>Hearthstar</title>";
const SCRIPT = "console.log('Hearthstar');\n".repeat(200);
const SCRIPT_PATH = `/_expo/static/js/web/index-${"0f".repeat(16)}.js`;

// Only what a host needs: no dev/, no test/ and none of the app's source.
async function makeRelease() {
  const cwd = await mkdtemp(join(tmpdir(), "hearthstar-release-"));
  for (const folder of ["server", "rules"]) {
    await cp(folder, join(cwd, folder), { recursive: true });
  }
  await symlink(resolve("node_modules"), join(cwd, "node_modules"), "junction");
  const files = { "index.html": PAGE, "sw.js": SCRIPT, [SCRIPT_PATH]: SCRIPT };
  for (const [name, content] of Object.entries(files)) {
    const file = join(cwd, "dist", name);
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, content);
  }
  execFileSync(process.execPath, ["server/web/precompress.js"], { cwd });
  return cwd;
}

const cwd = await makeRelease();
const site = await createSite();
after(() => site.close().then(() => rm(cwd, { recursive: true })));
const server = await site.start({ cwd });

const get = (path, headers) => fetch(server.url + path, { headers });

test("missing settings stop the server with one line that names them", async () => {
  await assert.rejects(
    site.start({ cwd, env: { SMTP_URL: "", AUTH_SECRET: undefined } }),
    {
      exitCode: 1,
      message:
        "Hearthstar can't start. Missing settings: SMTP_URL, AUTH_SECRET.",
    },
  );
});

test("a new server has no account and no development route", async () => {
  assert.deepEqual(await site.sql("SELECT email FROM users"), []);
  assert.equal(await (await get("/dev/push/token")).text(), PAGE);
});

test("deep links get the app's page, and it is never served stale", async () => {
  for (const path of ["/", "/join/ABC234", "/tasks/new?space=personal"]) {
    const response = await get(path);
    assert.equal(response.status, 200);
    assert.equal(await response.text(), PAGE);
    assert.match(response.headers.get("content-type"), /^text\/html/);
    assert.equal(response.headers.get("cache-control"), "no-cache");
  }
});

test("a missing file or API route is a 404, not the app's page", async () => {
  for (const path of ["/_expo/static/js/web/old.js", "/api/nothing"]) {
    assert.equal((await get(path)).status, 404);
  }
});

test("only files named by their content are cached for good", async () => {
  const caching = async (path) =>
    (await get(path)).headers.get("cache-control");
  assert.equal(
    await caching(SCRIPT_PATH),
    "public, max-age=31536000, immutable",
  );
  assert.equal(await caching("/sw.js"), "no-cache");
  assert.equal(await caching("/api/health"), "no-store");
});

test("files come in the encoding that the browser accepts", async () => {
  for (const encoding of ["br", "gzip", "identity"]) {
    const response = await get(SCRIPT_PATH, { "Accept-Encoding": encoding });
    const { headers } = response;
    assert.equal(headers.get("content-encoding") ?? "identity", encoding);
    assert.match(headers.get("vary"), /Accept-Encoding/);
    assert.match(headers.get("content-type"), /javascript/);
    assert.equal(await response.text(), SCRIPT);
  }
});

test("pages, answers and refusals carry the security headers", async () => {
  for (const path of ["/", "/api/health", "/api/me"]) {
    const { headers } = await get(path);
    assert.match(
      headers.get("content-security-policy"),
      /frame-ancestors '(self|none)'/,
    );
    assert.equal(headers.get("x-content-type-options"), "nosniff");
    assert.equal(headers.get("x-powered-by"), null);
  }
  const { headers } = await get("/");
  assert.match(headers.get("content-security-policy"), /script-src 'self';/);
  assert.equal(headers.get("referrer-policy"), "no-referrer");
});

test("HTTPS is insisted on only when the public address has it", async () => {
  const env = { PUBLIC_URL: "https://hearthstar.example" };
  async function insistence({ url }) {
    const { headers } = await fetch(url);
    return [
      headers.has("strict-transport-security"),
      headers.get("content-security-policy").includes("upgrade-insecure"),
    ];
  }
  assert.deepEqual(await insistence(server), [false, false]);
  assert.deepEqual(await insistence(await site.start({ cwd, env })), [
    true,
    true,
  ]);
});

test("other origins are given no access", async () => {
  const headers = {
    Origin: "https://elsewhere.example",
    "Access-Control-Request-Method": "GET",
  };
  const answers = [
    await fetch(`${server.url}/api/me`, { method: "OPTIONS", headers }),
    await request(server, "GET /health", { headers }),
  ];
  for (const answer of answers) {
    assert.equal(answer.headers.get("access-control-allow-origin"), null);
  }
});
