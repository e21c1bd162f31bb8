import assert from "node:assert/strict";
import {
  assertFields,
  assertNotFound,
  assertRefused,
} from "../support/assertions.js";
import { leave, makeHome, promote } from "../support/groups.js";
import { signUp } from "../support/people.js";
import { addTask, complete, inTurns } from "../support/tasks.js";
import { assertSoundGroup } from "./soundGroup.js";

const DAY_MS = 24 * 60 * 60 * 1000;

// A four-person home that is played through the API, beside a plain ledger of who earned what.
export async function makeHousehold(server) {
  const { ann, people, group } = await makeHome(server, { size: 4 });
  const present = [...people];
  const ledger = [];
  const pick = (list, roll) => list[roll % list.length];
  const listTasks = async () => (await present[0].listTasks(group.id)).tasks;

  for (const chore of [
    { title: "Dishes", stars: 2, ...inTurns(people) },
    { title: "Cooking", stars: 3, ...inTurns(people, "longestAgo") },
    {
      title: "Bins",
      ...inTurns(people.slice(0, 2)),
      repeat: "weekly",
      repeatDays: [1, 4],
    },
    {
      title: "Bathroom",
      stars: 5,
      ...inTurns(people.slice(1), "longestAgo"),
      repeat: "weekly",
      repeatDays: [6],
    },
    { title: "Rent", stars: 4, repeat: "monthly", dueDate: "2027-01-31" },
    { title: "Post", repeat: "daily", assigneeId: null },
  ]) {
    await addTask(ann, group.id, chore);
  }

  async function tick(person, task) {
    if (!task.canComplete) {
      return assert.rejects(complete(person, task), { status: 409 });
    }
    const { id, completedAt } = await complete(person, task);
    return ledger.push({ id, person, stars: task.stars, completedAt });
  }

  async function undo(entry) {
    if (!entry) return;
    const attempt = entry.person.undoCompletion(entry.id);
    if (!present.includes(entry.person)) {
      await assertNotFound(attempt);
    } else if (server.clock.now() - new Date(entry.completedAt) > DAY_MS) {
      await assertRefused(attempt, 409, "undo_expired");
    } else {
      await attempt;
      ledger.splice(ledger.indexOf(entry), 1);
    }
  }

  const holderOf = (task) => present.find(({ id }) => id === task.assigneeId);

  // `who` and `what` are rolls that choose the person and the task.
  async function play({ kind, who, what }) {
    const person = pick(present, who);
    const task = pick(await listTasks(), what);
    const assigneeId = pick([...present, null], who + what)?.id ?? null;
    const moves = {
      ownTurn: () => tick(holderOf(task) ?? person, task),
      cover: () => tick(person, task),
      undo: () => undo(pick(ledger.slice(-3), what)),
      handOver: () => person.updateTask(task.id, { assigneeId }),
      add: () =>
        addTask(person, group.id, { assigneeId, stars: 1 + (what % 5) }),
    };
    await moves[kind]();
  }

  async function moveOut(roll) {
    const [leaver] = present.splice(roll % present.length, 1);
    await promote(ann, group, present.at(-1));
    await leave(leaver, group);
  }

  async function moveIn() {
    const eve = await signUp(server, "Eve");
    await eve.joinGroup({ code: group.inviteCode });
    present.push(eve);
    const [dishes] = await listTasks();
    await eve.updateTask(dishes.id, inTurns(present));
  }

  async function assertSound(month) {
    await assertSoundGroup(present[0], group);
    const board = await present[0].getLeaderboard(group.id, month);
    const sum = (entries) =>
      entries.reduce((total, { stars }) => total + stars, 0);
    const inMonth = ledger.filter(({ completedAt }) =>
      completedAt.startsWith(board.month),
    );
    assertFields(board, {
      totalStars: sum(inMonth),
      allTimeStars: sum(ledger),
    });
    assert.equal(sum(board.rows), board.totalStars);
    for (const row of board.rows) {
      const own = inMonth.filter(({ person }) => person.id === row.userId);
      assertFields(row, { stars: sum(own), completed: own.length });
    }
    return board;
  }

  return { listTasks, holderOf, tick, play, moveOut, moveIn, assertSound };
}
