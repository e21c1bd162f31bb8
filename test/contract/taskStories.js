import assert from "node:assert/strict";
import {
  assertFields,
  assertInvalid,
  assertNotFound,
  assertRefused,
} from "../support/assertions.js";
import { leave } from "../support/groups.js";
import { addTask, complete, earn, inTurns } from "../support/tasks.js";
import {
  noticesOf,
  placeOf,
  pluck,
  starsOf,
  turnOf,
} from "../support/views.js";

export const taskStories = {
  async "a task is made, edited and deleted"({ ann, ben }) {
    await assertInvalid(
      addTask(ann, "personal", { title: "", stars: 6 }),
      "title",
      "stars",
    );
    const task = await addTask(ann, "personal", { notes: " Ferns too " });
    assert.deepEqual(await addTask(ann, "personal", { id: task.id }), task);
    await assertRefused(
      addTask(ben, "personal", { id: task.id }),
      409,
      "id_taken",
    );
    await assertNotFound(ben.getTask(task.id));

    await assertInvalid(
      ann.updateTask(task.id, { repeat: "weekly" }),
      "repeatDays",
    );
    await ann.updateTask(task.id, { repeat: "weekly", repeatDays: [5, 0] });
    assert.equal(await placeOf(ann, task), "upcoming 2027-01-15");
    assert.equal(await ann.deleteTask(task.id), null);
    await assertNotFound(ann.getTask(task.id));
  },

  async "an answer is the caller's own copy"({ ann }) {
    const repeatDays = [1];
    const task = await addTask(ann, "personal", {
      repeat: "weekly",
      repeatDays,
    });
    repeatDays.push(2);
    task.repeatDays.push(3);
    assertFields(await ann.getTask(task.id), { repeatDays: [1] });
  },

  async "a one-off is completed, undone and completed for good"({
    ann,
    ben,
    group,
    clock,
  }) {
    const { id, task } = await earn(ben, group.id, 3);
    await ben.completeTask(task.id, { id });
    await assertRefused(complete(ann, task), 409, "already_done");
    await assertRefused(ann.undoCompletion(id), 403, "not_your_completion");
    assert.deepEqual(
      await ben.undoCompletion(id),
      await ben.undoCompletion(id),
    );
    assert.equal(await starsOf(ben, group.id), 0);

    const final = await complete(ann, task);
    assert.deepEqual(
      pluck((await ann.listCompletions(task.id)).completions, "canUndo"),
      [true],
    );
    clock.advance({ hours: 25 });
    await assertRefused(ann.undoCompletion(final.id), 409, "undo_expired");
    assert.equal(await placeOf(ann, task), "unlisted");
    assert.deepEqual(
      pluck((await ben.listCompletedTasks(group.id)).tasks, "id"),
      [task.id],
    );
  },

  async "a habit waits for its day, and its tick outlives it"({
    ann,
    ben,
    clock,
  }) {
    const habit = await addTask(ann, "personal", {
      repeat: "daily",
      dueDate: "2027-01-14",
      habitTemplateId: "water",
    });
    await assertRefused(complete(ann, habit), 409, "not_due");
    clock.advance({ days: 1 });
    const { id } = await complete(ann, habit);
    await assertNotFound(ben.undoCompletion(id));
    await ann.deleteTask(habit.id);
    assert.equal(await starsOf(ann, "personal"), 1);
    assert.equal((await ann.undoCompletion(id)).task, null);
  },

  async "a task for Anyone is taken and handed on"({ ann, ben, cat, group }) {
    const { id } = await addTask(ann, group.id, { assigneeId: null });
    await ben.claimTask(id);
    await assertRefused(cat.claimTask(id), 409, "already_claimed", /Ben/);
    await assertInvalid(
      ben.updateTask(id, { assigneeId: group.id }),
      "assigneeId",
    );
    await ben.updateTask(id, { assigneeId: cat.id });
    const { assignments } = await ann.listAssignments(id);
    assert.deepEqual(
      assignments.map(({ to }) => to?.displayName),
      ["Cat", "Ben", undefined],
    );
  },

  async "a turn passes, comes back on an undo, and skips a leaver"({
    ann,
    ben,
    cat,
    people,
    group,
    clock,
  }) {
    const task = await addTask(ann, group.id, inTurns(people));
    await ann.undoCompletion((await complete(ann, task)).id);
    assert.deepEqual(await noticesOf(ben), []);
    await complete(ann, task);
    clock.advance({ days: 1 });
    assert.equal(await turnOf(cat, task), "Ben, then Cat");
    await leave(ben, group);
    assert.equal(await turnOf(cat, task), "Cat, then Ann");
    assert.deepEqual(
      pluck((await cat.listAssignments(task.id)).assignments, "reason"),
      ["left", "turn", "assigned"],
    );
  },
};
