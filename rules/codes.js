export const CODE_LENGTH = 6;

// 32 symbols divide a byte evenly, so every one is drawn as often as the others.
export const INVITE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";

const SEPARATORS = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212-]/g;
const INVITE_LINK = /\/join\/([a-z0-9-]+)/i;
const NAMED_CODE = /\bcode\W+(?:is\W+)?(\w{3}[\s-]?\w{3})\b/i;
const PUNCTUATION = /[.,;:!?*()"'‘’“”]/g;

export function cleanCode(typed) {
  return typed.normalize("NFKC").replace(SEPARATORS, "").toUpperCase();
}

// People paste the bare code, the link, or all or part of a message.
export function readInviteCode(typed) {
  const found = typed.match(INVITE_LINK) ?? typed.match(NAMED_CODE);
  return cleanCode(found?.[1] ?? typed).replace(PUNCTUATION, "");
}

// People paste the bare code, or the line of the email that holds it.
export function readSignInCode(typed) {
  const cleaned = cleanCode(typed);
  const runs = cleaned.match(/\d+/g) ?? [];
  return runs.find((run) => run.length === CODE_LENGTH) ?? cleaned;
}

export function inviteCodeFromBytes(bytes) {
  return Array.from(
    bytes,
    (byte) => INVITE_ALPHABET[byte % INVITE_ALPHABET.length],
  ).join("");
}

export function invitePath(code) {
  return `/join/${code}`;
}
