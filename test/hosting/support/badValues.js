import fc from "fast-check";

const NEAR_MISSES = [
  ...["", " ", "null", "undefined", "personal", "constructor", "'", "$1", "\\"],
  ...["\0", "a\0b", "\ud83d", "\u202e", "🏠".repeat(200), "x".repeat(3000)],
  ...["2027-02-30", "2027-13-01", "0000-01-01", "9999-12-31", "2027-1-5"],
  ...["2027-01-13T12:00:00Z", "2027-00", "2027-13", "0000-01", "9999-12"],
  ...["Mars/Olympus", "Europe/", "+25:00", "+01:00", "utc", "Etc/Unknown"],
  ...[
    "-1",
    "1.",
    "1.AAAA",
    "1e9",
    "9".repeat(19),
    "2027-02-30.1",
    "goal-2027-13",
  ],
  "00000000-0000-0000-0000-000000000000",
];

export const badText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...NEAR_MISSES) },
  fc.string({ unit: "binary" }),
  fc.uuid(),
);

export const badValue = fc.oneof(
  { weight: 3, arbitrary: badText },
  fc.constantFrom(null, undefined, true, 0, -1, 1.5, 6, 2 ** 31, 1e308, [], {}),
  fc.constantFrom("daily", "weekly", "monthly", [7], [0, 0], [null]),
  fc.jsonValue({ maxDepth: 2 }),
  fc.record({
    mode: fc.constantFrom("order", "longestAgo", "random"),
    memberIds: fc.oneof(
      fc.array(fc.uuid(), { maxLength: 3 }),
      fc.array(badText),
    ),
  }),
);

export const unreadableJson = fc.constantFrom(
  ...["{", '{"title":}', "null", "7", '"text"', "title=Dust", "\0"],
  JSON.stringify({ notes: "x".repeat(110_000) }),
);
