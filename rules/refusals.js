import {
  MAX_BODY_KB,
  MAX_GROUPS_PER_USER,
  MAX_MEMBERS_PER_GROUP,
  MAX_OPEN_TASKS_PER_SPACE,
  UNDO_HOURS,
} from "./limits.js";

export const OFFLINE_MESSAGE =
  "You're offline — changes can't be saved right now";
export const SAVE_FAILED_MESSAGE = "Couldn't save, try again";

// code: [HTTP status, message]. A message that needs details is a function of them.
const REFUSALS = {
  invalid_input: [400, (message) => message],
  wrong_code: [
    400,
    "That code is wrong or has expired. Check it, or ask for a new one.",
  ],
  signed_out: [401, "Your session has ended. Sign in again."],
  admin_only: [403, "Only an admin of this group can do that."],
  not_your_completion: [403, "Only the person who completed it can undo it."],
  not_found: [404, "That no longer exists, or isn't shared with you."],
  code_not_found: [404, "Code not found."],
  already_member: [409, "You're already in this group."],
  invite_code_taken: [409, "That invite code is in use. Try another."],
  id_taken: [409, "That id is in use. Try another."],
  last_admin: [
    409,
    (groupName) =>
      `You're the only admin of ${groupName}. Promote someone or delete the group first.`,
  ],
  timezone_changes_month: [
    409,
    "It is a different month in that timezone right now. Change it once both are in the same month.",
  ],
  already_done: [409, "That task is already done."],
  not_due: [409, "That task isn't due yet."],
  already_claimed: [409, (name) => `${name} has already taken this task.`],
  undo_expired: [
    409,
    `A completion can only be undone within ${UNDO_HOURS} hours.`,
  ],
  month_not_editable: [409, "A prize can only be set for this month or next."],
  too_many_groups: [
    409,
    `You can be in up to ${MAX_GROUPS_PER_USER} groups. Leave one first.`,
  ],
  group_full: [
    409,
    `This group is full: it can have up to ${MAX_MEMBERS_PER_GROUP} members.`,
  ],
  too_many_tasks: [
    409,
    `A space can hold up to ${MAX_OPEN_TASKS_PER_SPACE.toLocaleString("en-US")} open tasks. Complete or delete some first.`,
  ],
  too_large: [413, `That request is over the limit of ${MAX_BODY_KB} KB.`],
  too_often: [
    429,
    (limit, advice = "Try again later.") => `The limit is ${limit}. ${advice}`,
  ],
  server_error: [500, SAVE_FAILED_MESSAGE],
  database_away: [
    503,
    "Hearthstar can't reach its database. Try again shortly.",
  ],
  mail_away: [503, "We couldn't send the email. Try again shortly."],
  // The app raises these itself, when no answer comes.
  offline: [0, OFFLINE_MESSAGE],
  timeout: [504, SAVE_FAILED_MESSAGE],
  saved_earlier: [
    409,
    "An earlier try did save this task, without your latest changes. You'll find it in the list.",
  ],
};

export class Refusal extends Error {
  constructor({ status, code, message, fields }) {
    super(message);
    this.name = "Refusal";
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function refusal(code, ...details) {
  const [status, text] = REFUSALS[code];
  const message = typeof text === "function" ? text(...details) : text;
  return new Refusal({ status, code, message });
}

export function invalidFields(fields) {
  const error = refusal("invalid_input", Object.values(fields)[0]);
  error.fields = fields;
  return error;
}
