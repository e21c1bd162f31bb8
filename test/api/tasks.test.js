import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFields,
  assertInvalid,
  assertNotFound,
} from "../support/assertions.js";
import { TODAY } from "../support/clock.js";
import { makeHome } from "../support/groups.js";
import { signUp } from "../support/people.js";
import { request } from "../support/request.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, earn } from "../support/tasks.js";
import { placeOf, pluck, standings, titlesIn } from "../support/views.js";

const server = await startSuiteServer();
const { clock } = server;

test("a task needs only a title, and lands on Today", async () => {
  const ann = await signUp(server, "Ann");
  const input = { id: crypto.randomUUID(), title: "Water plants" };
  const { status, body } = await request(
    server,
    "POST /spaces/personal/tasks",
    { token: ann.token, body: input },
  );
  assert.equal(status, 201);
  assertFields(body, {
    ...input,
    spaceType: "personal",
    groupId: null,
    ownerId: ann.id,
    assigneeId: ann.id,
    notes: "",
    stars: 1,
    dueDate: null,
    repeat: "none",
    repeatDays: [],
    rotation: null,
    status: "open",
    habitTemplateId: null,
    section: "today",
    occurrenceDate: null,
    nextDate: null,
    completion: null,
    canComplete: true,
    nextAssigneeId: null,
  });
  assert.match(body.createdAt, /^2027-01-13T12:00/);
  assert.deepEqual(await ann.listTasks("personal"), {
    today: TODAY,
    monthStars: 0,
    tasks: [body],
  });
});

test("a starter habit keeps its template's id", async () => {
  const { ann, ben, group } = await makeHome(server);
  const habit = {
    title: "Read 20 minutes",
    stars: 2,
    repeat: "daily",
    habitTemplateId: "read",
  };
  const { id } = await addTask(ann, group.id, habit);
  assertFields(await ben.getTask(id), {
    ...habit,
    spaceType: "group",
    groupId: group.id,
  });
});

test("each bad field is named, on a new task and on an edit, and nothing is saved", async () => {
  const ann = await signUp(server, "Ann");
  const task = await addTask(ann, "personal");
  const faults = {
    title: ["", " \n ", null, 5],
    notes: [5, null],
    stars: [0, 6, 1.5, "2", null],
    dueDate: ["2027-02-29", "13/01/2027", "2027-01-13T00:00:00Z", ""],
    repeat: ["yearly", null],
    repeatDays: [[7], [-1], "1", ["Monday"]],
  };
  for (const [field, values] of Object.entries(faults)) {
    for (const value of values) {
      await assertInvalid(addTask(ann, "personal", { [field]: value }), field);
      await assertInvalid(ann.updateTask(task.id, { [field]: value }), field);
    }
  }
  assert.deepEqual((await ann.listTasks("personal")).tasks, [task]);
});

test("fields that the server owns are ignored", async () => {
  const { ann, ben, group } = await makeHome(server);
  const owned = {
    ownerId: ben.id,
    groupId: group.id,
    spaceType: "group",
    status: "done",
  };
  const expected = {
    ownerId: ann.id,
    groupId: null,
    spaceType: "personal",
    status: "open",
  };
  const task = await addTask(ann, "personal", owned);
  assertFields(task, expected);
  assertFields(await ann.updateTask(task.id, owned), expected);
});

test("the list is oldest first, and neither an edit nor a tick moves a row", async () => {
  const ann = await signUp(server, "Ann");
  const first = await addTask(ann, "personal", { title: "C" });
  const second = await addTask(ann, "personal", { title: "A" });
  await addTask(ann, "personal", { title: "B" });
  await ann.updateTask(second.id, { stars: 5 });
  await complete(ann, first);
  assert.deepEqual(await titlesIn(ann, "personal"), ["C", "A", "B"]);
});

test("a dated one-off goes from Upcoming to Today to Overdue; an undated one stays", async () => {
  const ann = await signUp(server, "Ann");
  const dated = await addTask(ann, "personal", { dueDate: "2027-01-14" });
  const undated = await addTask(ann, "personal");
  for (const section of ["upcoming", "today", "overdue"]) {
    assert.equal(await placeOf(ann, dated), `${section} 2027-01-14`);
    assert.equal(await placeOf(ann, undated), "today");
    clock.advance({ days: 1 });
  }
});

test("a one-off done early, late or undated stays ticked that day, then is Completed", async () => {
  const ann = await signUp(server, "Ann");
  const newestFirst = [];
  for (const dueDate of ["2027-03-01", "2027-01-02", null]) {
    const task = await addTask(ann, "personal", { dueDate });
    assert.equal((await complete(ann, task)).occurrenceDate, TODAY);
    assert.equal(await placeOf(ann, task), `today ${TODAY} ticked`);
    newestFirst.unshift(task.id);
  }
  assert.deepEqual((await ann.listCompletedTasks("personal")).tasks, []);

  clock.advance({ days: 1 });
  assert.deepEqual(await titlesIn(ann, "personal"), []);
  const { tasks } = await ann.listCompletedTasks("personal");
  assert.deepEqual(pluck(tasks, "id"), newestFirst);
  assertFields(tasks[0], {
    section: "completed",
    status: "done",
    occurrenceDate: TODAY,
    canComplete: false,
  });
  assert.equal(tasks[0].completion.userId, ann.id);
});

test("edits of different fields both stand, and of one field the later wins", async () => {
  const { ann, ben, group } = await makeHome(server);
  const task = await addTask(ann, group.id, {
    dueDate: "2027-01-20",
    notes: "Ferns too",
  });
  const earlier = await ann.updateTask(task.id, { title: "Hers", stars: 4 });
  const later = await ben.updateTask(task.id, {
    title: "His",
    dueDate: null,
    updatedAt: "2001-01-01T00:00:00Z",
  });
  assertFields(later, {
    title: "His",
    stars: 4,
    dueDate: null,
    notes: "Ferns too",
    ownerId: ann.id,
  });
  assert.ok(task.updatedAt < earlier.updatedAt);
  assert.ok(earlier.updatedAt < later.updatedAt);
});

test("a deleted task leaves every list and answers 404, and its stars stay", async () => {
  const { ann, ben, group } = await makeHome(server);
  const { task } = await earn(ben, group.id, 3);
  await ann.deleteTask(task.id);

  assert.deepEqual(await titlesIn(ben, group.id), []);
  await assertNotFound(ben.getTask(task.id));
  await assertNotFound(ben.updateTask(task.id, { repeat: "daily" }));
  await assertNotFound(ben.claimTask(task.id));
  await assertNotFound(complete(ben, task));
  await assertNotFound(ben.listCompletions(task.id));
  await assertNotFound(ben.listAssignments(task.id));
  clock.advance({ days: 1 });
  assert.deepEqual((await ben.listCompletedTasks(group.id)).tasks, []);
  assert.deepEqual(await standings(ben, group), ["1 Ben 3", "2 Ann 0"]);
});
