import { noticesReadInput, parseInput } from "../../rules/inputs.js";
import { NOTICE_TOGGLES, noticeMessage } from "../../rules/notices.js";
import { touch } from "./changes.js";
import { findById, found, newId, pageOf, presentPerson } from "./store.js";

export function addNotice({ store, now }, notice) {
  if (findById(store.users, notice.userId)[NOTICE_TOGGLES[notice.kind]]) {
    store.notices.push({ ...notice, id: newId(), read: false, createdAt: now });
  }
}

export function myNotices({ store, user }) {
  return store.notices.filter(({ userId }) => userId === user.id);
}

function presentNotice(store, notice) {
  const { id, kind, groupId, taskId, month, read, createdAt } = notice;
  const { name: groupName, emoji: groupEmoji } = findById(
    store.groups,
    groupId,
  );
  const message = noticeMessage(
    notice,
    (userId) => presentPerson(store, userId).displayName,
  );
  return {
    id,
    kind,
    groupId,
    groupName,
    groupEmoji,
    taskId,
    month,
    message,
    read,
    createdAt,
  };
}

export const noticeRoutes = {
  "GET /notices": (request) =>
    pageOf("notices", myNotices(request), request.query.cursor, (notice) =>
      presentNotice(request.store, notice),
    ),

  "POST /notices/read"(request) {
    const { upToId } = parseInput(noticesReadInput, request.body);
    const notices = myNotices(request);
    const last = notices.indexOf(found(findById(notices, upToId)));
    for (const notice of notices.slice(0, last + 1)) notice.read = true;
    touch(request.user);
  },
};
