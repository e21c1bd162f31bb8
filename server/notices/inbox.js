import { Op } from "sequelize";
import { refusal } from "../../rules/refusals.js";
import { runCommand } from "../database/command.js";
import { findPage } from "../http/paging.js";
import { reviseSpaces } from "../spaces/locks.js";
import { withMessages } from "./delivery.js";

function presentNotice(notice) {
  return {
    id: notice.id,
    kind: notice.kind,
    groupId: notice.groupId,
    groupName: notice.group.name,
    groupEmoji: notice.group.emoji,
    taskId: notice.taskId,
    month: notice.month,
    message: notice.message,
    read: notice.read,
    createdAt: notice.createdAt,
  };
}

export async function listNotices(context, cursor) {
  const { page, nextCursor } = await findPage(context.models.Notice, {
    where: { userId: context.user.id },
    include: { association: "group", attributes: ["name", "emoji"] },
    nest: true,
    column: "seq",
    cursor,
  });
  const notices = await withMessages(context, page);
  return { notices: notices.map(presentNotice), nextCursor };
}

export function countUnread({ models, user }) {
  return models.Notice.count({ where: { userId: user.id, read: false } });
}

export function markRead(context, upToId) {
  return runCommand(context, async (command) => {
    const { models, user, transaction } = command;
    await reviseSpaces(command, [user.id]);
    const newest = await models.Notice.findOne({
      where: { id: upToId, userId: user.id },
      transaction,
    });
    if (!newest) throw refusal("not_found");
    const where = {
      userId: user.id,
      read: false,
      seq: { [Op.lte]: newest.seq },
    };
    await models.Notice.update({ read: true }, { where, transaction });
  });
}
