import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields } from "../support/assertions.js";
import { leave, makeGroup, makeHome } from "../support/groups.js";
import { signUp, signUpAll } from "../support/people.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, earn, inTurns } from "../support/tasks.js";
import { pluck } from "../support/views.js";

const server = await startSuiteServer();

test("Personal comes first, then groups in the order joined, each with my figures", async () => {
  const [ann, ben] = await signUpAll(server, "Ann", "Ben");
  const flat = await makeGroup(ann);
  const zoo = await makeGroup(ben, [], { name: "Zoo", emoji: "🦓" });
  await ben.joinGroup({ code: flat.inviteCode });
  await earn(ann, flat.id, 5);
  await earn(ben, flat.id, 3);
  await earn(ben, "personal", 2);
  await addTask(ann, flat.id, { assigneeId: ben.id });

  const { spaces, unreadCount } = await ben.listSpaces();
  assert.deepEqual(pluck(spaces, "id"), ["personal", zoo.id, flat.id]);
  assertFields(spaces[0], {
    name: "Personal",
    role: null,
    rank: null,
    stars: 2,
  });
  assertFields(spaces[1], { emoji: "🦓", role: "admin", rank: 1, stars: 0 });
  assertFields(spaces[2], {
    name: "Flat 3B",
    role: "member",
    rank: 2,
    stars: 3,
  });
  assert.deepEqual(pluck(spaces, "memberCount"), [1, 1, 2]);
  assert.deepEqual(pluck(spaces, "dueCount"), [0, 0, 1]);
  assert.equal(unreadCount, 1);
});

test("my rank in the switcher is my rank on the board, leavers aside", async () => {
  const { ann, ben, cat, group } = await makeHome(server, { size: 3 });
  await earn(cat, group.id, 5);
  await earn(ann, group.id, 2);
  await earn(ben, group.id, 2);
  await leave(cat, group);
  const { spaces } = await ben.listSpaces();
  assertFields(spaces[1], { rank: 1, memberCount: 2 });
});

test("the agenda holds my tasks of Today and Overdue, and dueCount the unticked ones", async () => {
  const { ann, ben, group } = await makeHome(server);
  const add = (title, fields) => addTask(ann, group.id, { title, ...fields });
  await add("Undated");
  await add("Late", { dueDate: "2027-01-10" });
  await complete(ann, await add("Ticked", { repeat: "daily" }));
  await add("Later", { dueDate: "2027-01-14" });
  await add("On Fridays", { repeat: "weekly", repeatDays: [5] });
  await add("For Ben", { assigneeId: ben.id });
  await add("For anyone", { assigneeId: null });
  await ann.deleteTask((await add("Deleted")).id);
  await addTask(ann, "personal", { title: "Private" });

  const { tasks } = await ann.getAgenda();
  assert.deepEqual(pluck(tasks, "title").sort(), [
    "Late",
    "Private",
    "Ticked",
    "Undated",
  ]);
  assert.deepEqual(pluck((await ann.listSpaces()).spaces, "dueCount"), [1, 2]);
});

test("each space of the agenda is on its own day", async () => {
  server.clock.set("2027-01-13T20:00:00Z");
  const ann = await signUp(server, "Ann");
  const tokyo = await makeGroup(ann, [], { timezone: "Asia/Tokyo" });
  for (const space of ["personal", tokyo.id]) {
    await addTask(ann, space, { dueDate: "2027-01-14" });
  }
  const { spaces } = await ann.listSpaces();
  assert.deepEqual(pluck(spaces, "today"), ["2027-01-13", "2027-01-14"]);
  assert.deepEqual(pluck(spaces, "dueCount"), [0, 1]);
  assert.deepEqual(pluck((await ann.getAgenda()).tasks, "groupId"), [tokyo.id]);
});

test("a turn done today stays on its holder's agenda, and moves overnight", async () => {
  const { ann, ben, people, group } = await makeHome(server);
  const agendaSizes = () =>
    Promise.all(
      people.map(async (person) => (await person.getAgenda()).tasks.length),
    );
  await complete(ann, await addTask(ann, group.id, inTurns([ann, ben])));
  assert.deepEqual(await agendaSizes(), [1, 0]);
  server.clock.advance({ days: 1 });
  assert.deepEqual(await agendaSizes(), [0, 1]);
});

test("timezones come with their cities and the offset of the server's date", async () => {
  const ann = await signUp(server, "Ann");
  const newYork = async () =>
    (await ann.listTimezones()).timezones.find(
      ({ id }) => id === "America/New_York",
    );
  assertFields(await newYork(), {
    country: "United States",
    offsetMinutes: -300,
  });
  assert.match(String((await newYork()).cities), /New York/);
  server.clock.setDay("2027-04-01");
  assert.equal((await newYork()).offsetMinutes, -240);
});
