import * as v from "valibot";
import * as field from "./fields.js";
import {
  MAX_GOAL_STARS,
  MAX_MEMBERS_PER_GROUP,
  MAX_TASK_STARS,
  TEXT_LIMITS,
} from "./limits.js";
import { invalidFields } from "./refusals.js";

const MAX_PUSH_TOKEN_LENGTH = 1000;

function form(entries) {
  return v.object(entries, (issue) =>
    issue.path ? `${issue.path[0].key} is required.` : "Send a JSON object.",
  );
}

const toggle = v.boolean("A notification setting must be true or false.");

export const codeRequestInput = form({ email: field.email });

export const signInInput = form({
  email: field.email,
  code: field.signInCode,
  timezone: v.optional(field.timezone),
});

export const profileInput = v.partial(
  form({
    displayName: field.requiredLine("Name", TEXT_LIMITS.displayName),
    timezone: field.timezone,
    notifyAssign: toggle,
    notifyMonthEnd: toggle,
    pushToken: v.nullable(
      field.requiredLine("The push token", MAX_PUSH_TOKEN_LENGTH),
    ),
  }),
);

const groupFields = {
  name: field.requiredLine("Name", TEXT_LIMITS.groupName),
  emoji: field.emoji,
  timezone: field.timezone,
  inviteCode: field.newInviteCode,
};

export const newGroupInput = form({ id: field.id, ...groupFields });
export const groupChangesInput = v.partial(form(groupFields));
export const joinInput = form({ code: field.typedInviteCode });
export const roleInput = form({
  role: v.picklist(["admin", "member"], "The role must be admin or member."),
});

const TOO_FEW_TURNS = "Choose at least two people to take turns.";
const rotation = v.object(
  {
    mode: v.picklist(
      ["order", "longestAgo"],
      "Turns go by order or longestAgo.",
    ),
    memberIds: v.pipe(
      v.array(field.id, TOO_FEW_TURNS),
      v.minLength(2, TOO_FEW_TURNS),
      v.maxLength(
        MAX_MEMBERS_PER_GROUP,
        `Up to ${MAX_MEMBERS_PER_GROUP} people can take turns.`,
      ),
      v.check(
        (ids) => new Set(ids).size === ids.length,
        "List each person once.",
      ),
    ),
  },
  "A rotation needs a mode and memberIds.",
);

const title = field.requiredLine("Title", TEXT_LIMITS.title);

export const taskChangesInput = v.partial(
  form({
    title,
    notes: field.text("Notes", TEXT_LIMITS.notes),
    stars: field.wholeNumber("Stars", 1, MAX_TASK_STARS),
    dueDate: v.nullable(field.day),
    repeat: v.picklist(
      ["none", "daily", "weekly", "monthly"],
      "Repeat must be none, daily, weekly or monthly.",
    ),
    repeatDays: v.pipe(
      v.array(field.wholeNumber("A weekday", 0, 6), "Weekdays must be a list."),
      v.transform((days) => [...new Set(days)].sort()),
    ),
    assigneeId: v.nullable(field.id),
    rotation: v.nullable(rotation),
  }),
);

export const newTaskInput = form({
  id: field.id,
  ...taskChangesInput.entries,
  title,
  everyone: v.optional(v.boolean("everyone must be true or false.")),
  habitTemplateId: v.nullish(field.requiredLine("The habit id", 60)),
});

export const newCompletionInput = form({ id: field.id });

export const prizeInput = form({
  prize: field.requiredLine("Prize", TEXT_LIMITS.prize),
  goalStars: v.nullish(field.wholeNumber("The goal", 1, MAX_GOAL_STARS), null),
});

export const noticesReadInput = form({ upToId: field.id });

// Answers { values } when the input is good, else { fields } with a message for each bad field.
export function checkInput(schema, input) {
  const result = v.safeParse(schema, Array.isArray(input) ? null : input, {
    abortPipeEarly: true,
  });
  if (result.success) return { values: result.output };
  const fields = {};
  for (const issue of result.issues) {
    fields[issue.path?.[0].key ?? "body"] ??= issue.message;
  }
  return { fields };
}

export function parseInput(schema, input = {}) {
  const { values, fields } = checkInput(schema, input);
  if (fields) throw invalidFields(fields);
  return values;
}
