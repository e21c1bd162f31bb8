import { EVERYONE } from "../../rules/taskDraft";
import { nameInList } from "../../rules/wording/people";
import { Avatar, Emblem } from "../ui/Avatar";

export function assigneeName(assigneeId, { myId, find }) {
  if (assigneeId === null) return "Anyone";
  return assigneeId === EVERYONE
    ? "Everyone"
    : nameInList(find(assigneeId), myId);
}

export function AssigneeAvatar({ assigneeId, people, size }) {
  if (assigneeId === null) return <Emblem icon="hand" size={size} />;
  if (assigneeId === EVERYONE) return <Emblem icon="group" size={size} />;
  return <Avatar person={people.find(assigneeId)} size={size} />;
}
