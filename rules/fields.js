import { countGraphemes } from "unicode-segmenter/grapheme";
import * as v from "valibot";
import {
  CODE_LENGTH,
  INVITE_ALPHABET,
  cleanCode,
  readInviteCode,
  readSignInCode,
} from "./codes.js";
import { dateToDay, dayToDate } from "./days.js";
import { MAX_EMAIL_LENGTH, STORAGE_UNITS_PER_CHARACTER } from "./limits.js";

export const FIRST_DAY = "2000-01-01";
export const LAST_DAY = "2999-12-31";

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const INVISIBLE = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;
const LINE_BREAKS = /[\t\n\r\u2028\u2029]+/g;

export function text(label, limit) {
  const tooLong = `${label} can be up to ${limit.toLocaleString("en-US")} characters.`;
  return v.pipe(
    v.string(`${label} must be text.`),
    v.trim(),
    v.check(
      (value) => !UNSTORABLE.test(value),
      `${label} has a character that can't be saved.`,
    ),
    v.maxLength(limit * STORAGE_UNITS_PER_CHARACTER, tooLong),
    v.check(
      (value) => value.length <= limit || countGraphemes(value) <= limit,
      tooLong,
    ),
  );
}

export function requiredLine(label, limit) {
  const missing = `${label} is required.`;
  return v.pipe(
    v.string(missing),
    v.transform((value) => value.replace(LINE_BREAKS, " ")),
    text(label, limit),
    v.check((value) => !INVISIBLE.test(value), missing),
  );
}

export function wholeNumber(label, min, max) {
  const message = `${label} must be a whole number from ${min} to ${max.toLocaleString("en-US")}.`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

function matching(pattern, message, clean = (value) => value.trim()) {
  return v.pipe(
    v.string(message),
    v.transform(clean),
    v.regex(pattern, message),
  );
}

// Of any version, as PostgreSQL takes them all.
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
export const id = matching(UUID, "The id must be a UUID.", (value) =>
  value.toLowerCase(),
);

const BAD_DAY = "Choose a real date, from the year 2000 to 2999.";
export const day = v.pipe(
  v.string(BAD_DAY),
  v.trim(),
  v.check(
    (value) =>
      /^2\d{3}-\d\d-\d\d$/.test(value) && dateToDay(dayToDate(value)) === value,
    BAD_DAY,
  ),
);

export const month = matching(
  /^2\d{3}-(0[1-9]|1[0-2])$/,
  "The month must be written as YYYY-MM.",
);

const BAD_EMAIL = "Enter an email address, like sam@example.com.";
export const email = v.pipe(
  v.string(BAD_EMAIL),
  // Mail apps copy an address as "Sam <sam@example.com>" or as a mailto: link.
  v.transform((value) => value.match(/<([^<>]+)>\s*$/)?.[1] ?? value),
  v.trim(),
  v.toLowerCase(),
  v.transform((value) => value.replace(/^mailto:/, "")),
  v.maxLength(MAX_EMAIL_LENGTH, BAD_EMAIL),
  v.rfcEmail(BAD_EMAIL),
  v.regex(/@.+\./, BAD_EMAIL),
);

const BAD_EMOJI = "Choose one emoji.";
export const emoji = v.pipe(
  v.string(BAD_EMOJI),
  v.trim(),
  v.maxLength(STORAGE_UNITS_PER_CHARACTER, BAD_EMOJI),
  v.regex(/\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}]|\u20e3/u, BAD_EMOJI),
  v.check(
    (value) => countGraphemes(value) === 1 && !UNSTORABLE.test(value),
    BAD_EMOJI,
  ),
);

export const signInCode = matching(
  new RegExp(`^\\d{${CODE_LENGTH}}$`),
  `Enter the ${CODE_LENGTH}-digit code from the email.`,
  readSignInCode,
);

export const newInviteCode = matching(
  new RegExp(`^[${INVITE_ALPHABET}]{${CODE_LENGTH}}$`),
  `An invite code has ${CODE_LENGTH} letters or digits, without O, 0, I or 1.`,
  cleanCode,
);

// Whatever else was typed is looked up, so that a slip gets "Code not found."
export const typedInviteCode = matching(
  /./,
  `Enter the ${CODE_LENGTH}-character invite code.`,
  readInviteCode,
);

const BAD_TIMEZONE = "Choose a timezone, like Europe/London.";

// Only the server runs this check: Hermes has refused valid zones.
export const timezone = v.pipe(
  matching(/^[a-z][\w+/-]{1,63}$/i, BAD_TIMEZONE),
  v.check((timeZone) => {
    try {
      return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
    } catch {
      return false;
    }
  }, BAD_TIMEZONE),
);
