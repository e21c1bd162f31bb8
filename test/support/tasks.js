import { MAX_TASK_STARS } from "../../rules/limits.js";

// `space` is a group's id or "personal".
export function addTask(person, space, fields) {
  return person.createTask(space, {
    id: crypto.randomUUID(),
    title: "Water plants",
    ...fields,
  });
}

export function complete(person, task) {
  return person.completeTask(task.id, { id: crypto.randomUUID() });
}

// Completes as many new one-offs as the stars take, and answers the last completion.
export async function earn(person, space, total) {
  let completion;
  for (let left = total; left > 0; left -= MAX_TASK_STARS) {
    const stars = Math.min(left, MAX_TASK_STARS);
    const task = await addTask(person, space, { stars });
    completion = await complete(person, task);
  }
  return completion;
}

// The fields of a daily task that these people take in turns.
export function inTurns(people, mode = "order") {
  const memberIds = people.map((person) => person.id);
  return { repeat: "daily", rotation: { mode, memberIds } };
}
