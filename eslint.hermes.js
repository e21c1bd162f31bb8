// Tests run on Node and in a browser, so only lint can catch these before a phone does.
const message =
  "Hermes, the engine on phones, cannot be relied on to have this.";

const GLOBALS = [
  "Atomics",
  "crypto",
  "FinalizationRegistry",
  "Iterator",
  "SharedArrayBuffer",
  "Temporal",
  "WebAssembly",
];
const STATICS = {
  Array: ["fromAsync"],
  Intl: [
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ],
  Map: ["groupBy"],
  Object: ["groupBy"],
  Promise: ["try"],
  RegExp: ["escape"],
};
const METHODS = [
  "toSorted",
  "isWellFormed",
  "toWellFormed",
  "union",
  "intersection",
  "difference",
  "symmetricDifference",
  "isSubsetOf",
  "isSupersetOf",
  "isDisjointFrom",
];
const SYNTAX = [
  "Literal[regex.flags=/v/]",
  // An iterator helper, such as map.values().filter().
  "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
];

// Valibot's grapheme and word checks run on Intl.Segmenter.
const SEGMENTER_CHECKS = ["Graphemes", "Words"].flatMap((unit) => [
  unit.toLowerCase(),
  `min${unit}`,
  `max${unit}`,
  `not${unit}`,
]);

export const hermesRules = {
  "no-restricted-globals": [
    "error",
    ...GLOBALS.map((name) => ({ name, message })),
  ],
  "no-restricted-properties": [
    "error",
    ...Object.entries({ ...STATICS, v: SEGMENTER_CHECKS }).flatMap(
      ([object, names]) =>
        names.map((property) => ({ object, property, message })),
    ),
    ...METHODS.map((property) => ({ property, message })),
  ],
  "no-restricted-syntax": [
    "error",
    ...[
      ...SYNTAX,
      `ImportDeclaration[source.value='valibot'] > [imported.name=/^(${SEGMENTER_CHECKS.join("|")})$/]`,
    ].map((selector) => ({ selector, message })),
  ],
};
