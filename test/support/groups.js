import { CODE_LENGTH, inviteCodeFromBytes } from "../../rules/codes.js";
import { signUpAll } from "./people.js";

export function newInviteCode() {
  const bytes = crypto.getRandomValues(new Uint8Array(CODE_LENGTH));
  return inviteCodeFromBytes(bytes);
}

export function groupInput(fields) {
  return {
    id: crypto.randomUUID(),
    name: "Flat 3B",
    emoji: "🏠",
    timezone: "Europe/London",
    inviteCode: newInviteCode(),
    ...fields,
  };
}

// The members join in the order given.
export async function makeGroup(admin, members = [], fields = {}) {
  let group = await admin.createGroup(groupInput(fields));
  for (const member of members) {
    group = await member.joinGroup({ code: group.inviteCode });
  }
  return group;
}

// A group that Ann made and Ben joined, then Cat and Dev if `size` asks for them.
export async function makeHome(backend, { size = 2, ...fields } = {}) {
  const names = ["Ann", "Ben", "Cat", "Dev"].slice(0, size);
  const people = await signUpAll(backend, ...names);
  const [ann, ben, cat, dev] = people;
  const group = await makeGroup(ann, people.slice(1), fields);
  return { ann, ben, cat, dev, people, group };
}

export function leave(person, group) {
  return person.removeMember(group.id, person.id);
}

export function promote(admin, group, person) {
  return admin.updateMember(group.id, person.id, { role: "admin" });
}

export function demote(admin, group, person) {
  return admin.updateMember(group.id, person.id, { role: "member" });
}
