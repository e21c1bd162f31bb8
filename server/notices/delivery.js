import { randomUUID } from "node:crypto";
import { NOTICE_TOGGLES, noticeMessage } from "../../rules/notices.js";
import { findPeople } from "../account/people.js";
import { inserting, writeRecords } from "../database/sql.js";
import { describeError } from "../http/logging.js";

export async function withMessages(context, notices) {
  const userIds = notices.flatMap(({ personIds }) => personIds);
  const people = await findPeople(context, userIds);
  const nameOf = (userId) => people.get(userId).displayName;
  return notices.map((notice) => ({
    ...notice,
    message: noticeMessage(notice, nameOf),
  }));
}

async function onlyWanted({ models, transaction }, notices) {
  const users = await models.User.findAll({
    attributes: ["id", ...Object.values(NOTICE_TOGGLES)],
    where: { id: notices.map(({ userId }) => userId) },
    raw: true,
    transaction,
  });
  const toggles = new Map(users.map((user) => [user.id, user]));
  return notices.filter(
    ({ userId, kind }) => toggles.get(userId)[NOTICE_TOGGLES[kind]],
  );
}

// Stores the notices that their readers have not turned off, to be pushed after the commit.
export async function storeNotices(command, drafts) {
  if (drafts.length === 0) return;
  const createdAt = command.clock.now();
  const notices = (await onlyWanted(command, drafts)).map((draft) => ({
    ...draft,
    id: randomUUID(),
    createdAt,
  }));
  await writeRecords(command, inserting(command.models.Notice, notices));
  for (const notice of await withMessages(command, notices)) {
    command.pushes.push(notice);
  }
}

// Nobody waits for a push, and its failure leaves the write and the stored notice standing.
export function createPushSender(push, logger) {
  return async ({ userId, kind, id, message, groupId, taskId, month }) => {
    try {
      await push?.send(userId, kind, { id, message, groupId, taskId, month });
    } catch (error) {
      logger.warn({ kind, ...describeError(error) }, "push failed");
    }
  };
}
