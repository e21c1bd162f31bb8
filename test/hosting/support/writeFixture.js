// npm run fixture: saves a small database of this release, and what the API answers from it.
import { execFileSync } from "node:child_process";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { ROUTES, callRoute } from "../../api/routeTable.js";
import { makeCast, makeScene } from "../../api/scene.js";
import { START } from "../../support/clock.js";
import { addTask, complete, inTurns } from "../../support/tasks.js";
import { createSite } from "./site.js";

const NOT_FROM_THE_DATABASE = ["GET /health", "GET /timezones", "GET /changes"];

// Ends at START, where a test's clock begins, with a closed month behind it.
async function liveALittle(server) {
  await server.setTime("2026-12-20T12:00Z");
  const cast = await makeCast(server);
  const scene = await makeScene(server, cast);
  const { admin, member, bystander } = cast;
  const { group, key } = scene.ids;
  await member.claimCelebration(group, key);
  await complete(
    bystander,
    await addTask(admin, group, { title: "Défrost 🧊" }),
  );
  const turns = await addTask(admin, group, {
    stars: 3,
    ...inTurns([admin, member]),
  });
  await complete(admin, turns);
  await addTask(admin, group, { repeat: "weekly", repeatDays: [0, 4] });
  await addTask(member, group, { repeat: "monthly", dueDate: "2026-12-31" });
  await admin.getProgress(group);
  await bystander.deleteAccount();

  await server.setTime(START);
  await member.listSpaces();
  await member.undoCompletion((await complete(member, turns)).id);
  await complete(
    member,
    await addTask(member, "personal", { repeat: "daily", notes: "One\nTwo" }),
  );
  return { ...scene, ids: { ...scene.ids, task: turns.id } };
}

const { version } = JSON.parse(await readFile("package.json", "utf8"));
const folder = `test/fixtures/databases/${version}`;
const site = await createSite();
try {
  const scene = await liveALittle(await site.startWithClock());
  const { token } = scene.cast.member;
  const answers = {};
  for (const route of Object.keys(ROUTES)) {
    if (!route.startsWith("GET") || NOT_FROM_THE_DATABASE.includes(route))
      continue;
    answers[route] = (await callRoute(scene, route, { token })).body;
  }
  const dump = execFileSync(
    "pg_dump",
    ["--no-owner", "--no-privileges", "--inserts", site.database.url],
    { encoding: "utf8" },
  );
  await mkdir(folder, { recursive: true });
  // Without comments and psql's own commands, any client can load it.
  await writeFile(`${folder}/dump.sql`, dump.replace(/^(--.*|\\.*|)\n/gm, ""));
  await writeFile(
    `${folder}/answers.json`,
    `${JSON.stringify({ token, ids: scene.ids, answers }, null, 2)}\n`,
  );
  console.log(`Wrote ${folder}`);
} finally {
  await site.close();
}
