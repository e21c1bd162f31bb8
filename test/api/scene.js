import { makeGroup } from "../support/groups.js";
import { signUpAll } from "../support/people.js";
import { addTask, complete } from "../support/tasks.js";
import { celebrationsOf, noticesOf } from "../support/views.js";

const PARTS = ["admin", "member", "removed", "outsider", "bystander"];

// The outsider is an admin elsewhere. The bystander is the member whom others try to promote or remove.
export async function makeCast(server) {
  const people = await signUpAll(server, ...PARTS);
  for (const person of people) {
    person.pushToken = `push-${crypto.randomUUID()}`;
    await person.updateProfile({ pushToken: person.pushToken });
  }
  const cast = Object.fromEntries(
    PARTS.map((part, index) => [part, people[index]]),
  );
  await makeGroup(cast.outsider);
  return cast;
}

// A group with one of everything. `ids` names them, and `secret` is in all that only members may read.
export async function makeScene(server, cast) {
  const { admin, member, removed, bystander } = cast;
  const secret = `Secret ${crypto.randomUUID()}`;
  const group = await makeGroup(admin, [member, removed, bystander]);
  const { month } = await admin.getLeaderboard(group.id);
  await admin.savePrize(group.id, month, { prize: secret, goalStars: 1 });

  const add = (by, to) =>
    addTask(by, group.id, { title: secret, assigneeId: to?.id ?? null });
  await add(admin, removed);
  const task = await add(removed, null);
  const completion = await complete(member, await add(admin, member));
  await admin.removeMember(group.id, removed.id);

  const [goal] = await celebrationsOf(member, group, "goal");
  const [notice] = await noticesOf(member);
  const ids = {
    group: group.id,
    code: group.inviteCode,
    userId: bystander.id,
    task: task.id,
    completion: completion.id,
    key: goal.key,
    notice: notice.id,
    month,
  };
  return { server, cast, secret, ids };
}
