import assert from "node:assert/strict";
import { test } from "node:test";
import { outcomesOf } from "../support/assertions.js";
import { demote, leave, makeGroup, promote } from "../support/groups.js";
import { signUpAll } from "../support/people.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, inTurns } from "../support/tasks.js";
import { rolesIn } from "../support/views.js";
import { assertSoundGroup } from "./soundGroup.js";

const server = await startSuiteServer();

const ROUNDS = 8;

// Plays a race several times over, each in a new group of Ann, Ben, Cat and Dev.
function race(name, play) {
  test(name, async () => {
    const people = await signUpAll(server, "Ann", "Ben", "Cat", "Dev");
    const [ann, ben, cat, dev] = people;
    for (let round = 0; round < ROUNDS; round += 1) {
      const group = await makeGroup(ann, [ben, cat, dev]);
      // Every other round starts the actions in reverse, so that each side gets to be first.
      const inOrder = (list) => (round % 2 ? list.toReversed() : list);
      const atOnce = async (...actions) =>
        inOrder(await outcomesOf(inOrder(actions).map((act) => act())));
      await play({ ann, ben, cat, dev, people, group, atOnce });
    }
  });
}

function assertOneWins(outcomes, refusals) {
  const losses = outcomes.filter((outcome) => outcome !== "ok");
  assert.equal(losses.length, outcomes.length - 1, String(outcomes));
  for (const loss of losses) assert.match(loss, refusals);
}

for (const repeat of ["none", "daily"]) {
  race(
    `four ticks of one task award once (repeat: ${repeat})`,
    async ({ ann, people, group, atOnce }) => {
      const task = await addTask(ann, group.id, { repeat, stars: 3 });
      assertOneWins(
        await atOnce(...people.map((person) => () => complete(person, task))),
        /already_done/,
      );
      assert.equal((await ann.listCompletions(task.id)).completions.length, 1);
      assert.equal((await ann.getLeaderboard(group.id)).totalStars, 3);
    },
  );
}

race(
  "of two who take a task, one gets it and the other is told who",
  async ({ ann, ben, cat, group }) => {
    const task = await addTask(ann, group.id, { assigneeId: null });
    const results = await Promise.allSettled([
      ben.claimTask(task.id),
      cat.claimTask(task.id),
    ]);
    const { assigneeId } = await ann.getTask(task.id);
    const expected =
      assigneeId === ben.id
        ? [undefined, "Ben has already taken this task."]
        : ["Cat has already taken this task.", undefined];
    assert.deepEqual(
      results.map(({ reason }) => reason?.message),
      expected,
    );
  },
);

race(
  "joining three times makes one membership",
  async ({ ann, ben, cat, atOnce }) => {
    const group = await makeGroup(ann, [ben]);
    await leave(ben, group);
    for (const person of [ben, cat]) {
      const join = () => person.joinGroup({ code: group.inviteCode });
      assertOneWins(await atOnce(join, join, join), /already_member/);
    }
    assert.deepEqual(await rolesIn(ann, group), [
      "Ann admin",
      "Ben member",
      "Cat member",
    ]);
  },
);

const ADMIN_MOVES = {
  leave: (self, group) => leave(self, group),
  "step down": (self, group) => demote(self, group, self),
  "demote each other": demote,
  "remove each other": (self, group, other) =>
    self.removeMember(group.id, other.id),
};
for (const [name, move] of Object.entries(ADMIN_MOVES)) {
  race(
    `when both admins ${name}, one remains`,
    async ({ ann, ben, cat, group, atOnce }) => {
      await promote(ann, group, ben);
      await addTask(ann, group.id, { everyone: true });
      const outcomes = await atOnce(
        () => move(ann, group, ben),
        () => move(ben, group, ann),
      );
      assertOneWins(outcomes, /last_admin|admin_only|not_found/);
      await assertSoundGroup(cat, group);
    },
  );
}

const WAYS_TO_A_TASK = {
  "a new task": ({ cat, ben, group }) =>
    addTask(cat, group.id, { assigneeId: ben.id }),
  "a task for Everyone": ({ cat, group }) =>
    addTask(cat, group.id, { everyone: true }),
  "a new rotation": ({ cat, ben, group }) =>
    addTask(cat, group.id, inTurns([cat, ben])),
  "a reassignment": ({ cat, ben, spare }) =>
    cat.updateTask(spare.id, { assigneeId: ben.id }),
  "a claim": ({ ben, spare }) => ben.claimTask(spare.id),
  "a passed turn": ({ cat, rotating }) => complete(cat, rotating),
};
for (const [name, give] of Object.entries(WAYS_TO_A_TASK)) {
  race(
    `${name} never stays with someone who is being removed`,
    async (home) => {
      const { ann, ben, cat, dev, group, atOnce } = home;
      const spare = await addTask(cat, group.id, { assigneeId: null });
      const rotating = await addTask(cat, group.id, inTurns([cat, ben, dev]));
      const [removal, giving] = await atOnce(
        () => ann.removeMember(group.id, ben.id),
        () => give({ ...home, spare, rotating }),
      );
      assert.equal(removal, "ok");
      assert.match(giving, /ok|invalid_input|not_found/);
      await assertSoundGroup(cat, group);
    },
  );
}

race(
  "tasks never go to an heir who is leaving too",
  async ({ ann, ben, cat, dev, group, atOnce }) => {
    await promote(ann, group, dev);
    await addTask(ann, group.id, { everyone: true });
    await addTask(ann, group.id, inTurns([ben, cat, ann]));
    const outcomes = await atOnce(
      ...[ann, ben, cat].map((person) => () => leave(person, group)),
    );
    assert.deepEqual(outcomes, ["ok", "ok", "ok"]);
    await assertSoundGroup(dev, group);
  },
);
