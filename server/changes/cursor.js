import { hash } from "node:crypto";
import { MAX_GROUPS_PER_USER } from "../../rules/limits.js";
import { PERSONAL } from "../../rules/spaces.js";

// A cursor holds all that its owner last saw, so the server keeps nothing. It packs a map from each
// space to a stamp of its revision and day: Personal's stamp, then an id and a stamp for each group.

const FORMAT = "1.";
const STAMP_DIGITS = 12;
const GROUP_DIGITS = 32 + STAMP_DIGITS;
const GROUP_ENTRY = new RegExp(
  `(.{8})(.{4})(.{4})(.{4})(.{12})(.{${STAMP_DIGITS}})`,
  "g",
);

export function stampOf(revision, today) {
  return hash("sha1", `${revision} ${today}`).slice(0, STAMP_DIGITS);
}

export function writeCursor(stamps) {
  const entries = [...stamps].map(([key, stamp]) =>
    key === PERSONAL ? stamp : key.replaceAll("-", "") + stamp,
  );
  return FORMAT + Buffer.from(entries.join(""), "hex").toString("base64url");
}

export function readCursor(text) {
  const hex = Buffer.from(text.slice(FORMAT.length), "base64url").toString(
    "hex",
  );
  const groupCount = (hex.length - STAMP_DIGITS) / GROUP_DIGITS;
  if (!Number.isInteger(groupCount) || groupCount > MAX_GROUPS_PER_USER) {
    return undefined;
  }
  const stamps = new Map([[PERSONAL, hex.slice(0, STAMP_DIGITS)]]);
  for (const entry of hex.slice(STAMP_DIGITS).matchAll(GROUP_ENTRY)) {
    stamps.set(entry.slice(1, -1).join("-"), entry.at(-1));
  }
  return writeCursor(stamps) === text ? stamps : undefined;
}

export function differingSpaces(seen, current) {
  const keys = new Set([...current.keys(), ...seen.keys()]);
  return [...keys].filter((key) => seen.get(key) !== current.get(key));
}
