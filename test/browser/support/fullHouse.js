import { TEXT_LIMITS } from "../../../rules/limits.js";
import { PERSONAL } from "../../../rules/spaces.js";
import { makeGroup } from "../../support/groups.js";
import { signUpAll } from "../../support/people.js";
import { times } from "../../support/repeat.js";
import { addTask, complete, inTurns } from "../../support/tasks.js";
import { skipCelebrations } from "./celebrations.js";

// The widest letter, with nowhere to break the line.
const longest = (field, start = "") => start.padEnd(TEXT_LIMITS[field], "W");

// A group with something on every screen, and every text at its longest. January is closed on a tie.
export async function makeFullHouse(server, size = 3) {
  const names = times(size, (index) => longest("displayName", `P${index}`));
  const [admin, member, ...others] = await signUpAll(server, ...names);
  const name = longest("groupName");
  const group = await makeGroup(admin, [member, ...others], { name });
  const strangers = await makeGroup(member, [], { name });
  const add = (person, start, fields, space = group.id) =>
    addTask(person, space, {
      title: longest("title", start),
      notes: longest("notes"),
      stars: 5,
      ...fields,
    });

  for (const [month, goalStars] of [
    ["2027-01", 10_000],
    ["2027-02", 5],
  ]) {
    await admin.savePrize(group.id, month, {
      prize: longest("prize"),
      goalStars,
    });
  }
  for (const person of [admin, member]) {
    await complete(person, await add(person, "Done"));
  }
  server.clock.setDay("2027-02-03");
  const task = await add(member, "Turns", inTurns([member, admin]));
  await complete(member, task);
  await add(member, "Late", { dueDate: "2027-01-20", assigneeId: admin.id });
  await add(member, "Later", { dueDate: "2027-03-20", assigneeId: null });
  server.clock.advance({ days: 1 });
  await complete(admin, await add(admin, "Own", {}, PERSONAL));
  await skipCelebrations(admin, group);

  return { admin, member, group, strangers, task };
}
