import { randomBytes, randomUUID } from "node:crypto";
import { TZDate } from "@date-fns/tz";
import {
  eachDayOfInterval,
  min,
  setHours,
  startOfMonth,
  subMonths,
} from "date-fns";
import { CODE_LENGTH, inviteCodeFromBytes } from "../../rules/codes.js";
import { dateToDay, monthOf } from "../../rules/days.js";
import { PERSONAL } from "../../rules/spaces.js";
import { GROUPS, PEOPLE, PERSONAL_LIST } from "./household.js";
import { openSpace } from "./playSpace.js";

const PAST_MONTHS = 3;

async function signUpEveryone(backend, timezone) {
  const visitor = backend.clientFor(null);
  const people = {};
  for (const [displayName, { email, ...habits }] of Object.entries(PEOPLE)) {
    await visitor.requestCode({ email });
    const code = await backend.codeFor(email);
    const { token } = await visitor.signIn({ email, code, timezone });
    const client = backend.clientFor(token);
    const user = await client.updateProfile({ displayName });
    people[displayName] = {
      ...client,
      id: user.id,
      email,
      token,
      user,
      ...habits,
    };
  }
  return people;
}

async function foundGroup({ name, emoji, members }, people, timezone) {
  const [admin, ...others] = members.map((member) => people[member]);
  const inviteCode = inviteCodeFromBytes(randomBytes(CODE_LENGTH));
  const group = await admin.createGroup({
    id: randomUUID(),
    name,
    emoji,
    timezone,
    inviteCode,
  });
  for (const person of others) await person.joinGroup({ code: inviteCode });
  return group;
}

// Reads the notices and sees the celebrations, as someone who uses the app every day has.
async function catchUp(person) {
  const { notices } = await person.listNotices();
  if (notices.length > 2)
    await person.markNoticesRead({ upToId: notices[2].id });
  const { spaces } = await person.listSpaces();
  for (const { id } of spaces.filter(({ role }) => role)) {
    const { celebrations } = await person.listCelebrations(id);
    for (const { key } of celebrations) await person.claimCelebration(id, key);
  }
}

/**
 * Plays the household's months through the API, up to `now`. `backend` is { clientFor, codeFor,
 * clock }, where `clock.set` moves the server's time. Answers { people, groups }.
 */
export async function playHistory(backend, { now, timezone }) {
  const { clock } = backend;
  const end = new TZDate(now, timezone);
  const start = startOfMonth(subMonths(end, PAST_MONTHS));
  const today = dateToDay(end);
  clock.set(start);

  const people = await signUpEveryone(backend, timezone);
  const open = (spaceId, plan) => openSpace({ spaceId, plan, people, today });
  const players = [await open(PERSONAL, PERSONAL_LIST)];
  const groups = [];
  for (const plan of GROUPS) {
    groups.push(await foundGroup(plan, people, timezone));
    players.push(await open(groups.at(-1).id, plan));
  }

  let monthsBegun = 0;
  async function beginMonth(month) {
    for (const [index, { members, prizes }] of GROUPS.entries()) {
      const admin = people[members[0]];
      const prize = prizes[monthsBegun];
      // Opening the app is what closes the month before.
      await admin.listSpaces();
      if (prize) await admin.savePrize(groups[index].id, month, prize);
    }
    monthsBegun += 1;
  }

  for (const midnight of eachDayOfInterval({ start, end })) {
    const day = dateToDay(midnight);
    const bedtime = min([setHours(midnight, 22), end]);
    const passShare = (share) =>
      clock.set(+clock.now() + (bedtime - clock.now()) * share);
    clock.set(midnight);
    passShare(1 / 3);
    if (midnight.getDate() === 1) await beginMonth(monthOf(day));
    await Promise.all(players.map((play) => play(day, () => passShare(1 / 6))));
  }

  clock.set(now);
  await Promise.all(Object.values(people).map(catchUp));
  return { people, groups };
}
