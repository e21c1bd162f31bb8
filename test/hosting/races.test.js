import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { assertSoundGroup } from "../api/soundGroup.js";
import { outcomesOf } from "../support/assertions.js";
import { makeGroup, makeHome } from "../support/groups.js";
import { oneByOne, times } from "../support/repeat.js";
import { addTask, complete, earn, inTurns } from "../support/tasks.js";
import { winnersOf } from "../support/views.js";
import { createSite } from "./support/site.js";
import { SIZES } from "./support/sizes.js";
import { assertTotalsMatchCompletions } from "./support/stored.js";

const site = await createSite();
after(site.close);
const [here, there] = await Promise.all(times(2, site.startWithClock));
const home = await makeHome(here, { size: 3 });
const { ann, cat } = home;
const ben = there.as(home.ben);

const setTime = (moment) =>
  Promise.all([here.setTime(moment), there.setTime(moment)]);

// Runs `play(group, race)` in fresh groups. From round to round, `race` shifts which action sets off first.
async function inRounds(play) {
  await oneByOne(SIZES.races, async (round) => {
    await site.sql("DELETE FROM rate_limits");
    const headStart = ((round % 8) - 4) * 3;
    const group = await makeGroup(ann, [ben, cat]);
    await play(group, (one, other) =>
      outcomesOf([
        sleep(Math.max(0, headStart)).then(one),
        sleep(Math.max(0, -headStart)).then(other),
      ]),
    );
    await assertTotalsMatchCompletions(site);
    const { spaces } = await ann.listSpaces();
    if (spaces.some(({ id }) => id === group.id))
      await ann.deleteGroup(group.id);
  });
}

test(`${SIZES.contests} contested completions award ${SIZES.contests} times`, async () => {
  const { group, people } = home;
  const kinds = [{}, { repeat: "daily" }, inTurns(people)];
  await oneByOne(SIZES.contests, async (round) => {
    const task = await addTask(ann, group.id, {
      stars: 3,
      ...kinds[round % kinds.length],
    });
    const outcomes = await outcomesOf(
      [ann, ben, cat].map((person) => complete(person, task)),
    );
    assert.deepEqual(outcomes.sort(), ["already_done", "already_done", "ok"]);
  });
  const { totalStars } = await ben.getLeaderboard(group.id);
  assert.equal(totalStars, SIZES.contests * 3);
  await assertTotalsMatchCompletions(site);
});

test("a tick or an undo sent to both processes counts once", () =>
  inRounds(async (group, race) => {
    const task = await addTask(ann, group.id, { stars: 2 });
    const id = crypto.randomUUID();
    async function starsAfterBoth(act) {
      assert.deepEqual(
        await race(
          () => act(ann),
          () => act(there.as(ann)),
        ),
        ["ok", "ok"],
      );
      return (await ben.getLeaderboard(group.id)).totalStars;
    }
    assert.equal(
      await starsAfterBoth((app) => app.completeTask(task.id, { id })),
      2,
    );
    assert.equal(await starsAfterBoth((app) => app.undoCompletion(id)), 0);
  }));

test("assignment against removal leaves no task with a non-member", () =>
  inRounds(async (group, race) => {
    const task = await addTask(ann, group.id);
    const [assignment, removal] = await race(
      () => ben.updateTask(task.id, { assigneeId: cat.id }),
      () => ann.removeMember(group.id, cat.id),
    );
    assert.match(assignment, /^(ok|invalid_input)$/);
    assert.equal(removal, "ok");
    await assertSoundGroup(ann, group);
  }));

test("completion against the group's deletion leaves nothing behind", () =>
  inRounds(async (group, race) => {
    const task = await addTask(ann, group.id, inTurns([ben, cat]));
    const [completion, deletion] = await race(
      () => complete(ben, task),
      () => ann.deleteGroup(group.id),
    );
    assert.match(completion, /^(ok|not_found)$/);
    assert.equal(deletion, "ok");
    for (const table of ["tasks", "completions", "notices"]) {
      const left = await site.sql(
        `SELECT id FROM ${table} WHERE "groupId" = $1`,
        [group.id],
      );
      assert.deepEqual(left, []);
    }
  }));

test("undo against month close leaves winners that agree with the board", async () => {
  const LAST_EVENING = "2027-01-31T22:00Z";
  await setTime(LAST_EVENING);
  await inRounds(async (group, race) => {
    await earn(ann, group.id, 2);
    const lead = await earn(ben, group.id, 3);
    await setTime("2027-02-01T08:00Z");
    const outcomes = await race(
      () => ben.undoCompletion(lead.id),
      () => ann.listSpaces(),
    );
    assert.deepEqual(outcomes, ["ok", "ok"]);
    assert.deepEqual(await winnersOf(cat, group, "2027-01"), ["Ann"]);
    await setTime(LAST_EVENING);
  });
});
