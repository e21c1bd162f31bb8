export const TEXT_LIMITS = {
  displayName: 30,
  groupName: 40,
  title: 120,
  notes: 1000,
  prize: 100,
};

// One visible character can hold any number of combining marks, so storage has its own cap.
export const STORAGE_UNITS_PER_CHARACTER = 16;

export const MAX_EMAIL_LENGTH = 254;
export const MAX_TASK_STARS = 5;
export const MAX_GOAL_STARS = 10_000;
export const MAX_GROUPS_PER_USER = 100;
export const MAX_MEMBERS_PER_GROUP = 500;
export const MAX_OPEN_TASKS_PER_SPACE = 5000;
export const MAX_BODY_KB = 100;
export const PAGE_SIZE = 100;

export const UNDO_HOURS = 24;
export const SIGN_IN_CODE_MINUTES = 10;
export const SESSION_IDLE_DAYS = 90;
export const REQUEST_TIMEOUT_MS = 15_000;
