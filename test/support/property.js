import fc from "fast-check";

// Fixed, so that a run can be repeated. Set TEST_SEED to try other cases.
const seed = Number(process.env.TEST_SEED ?? 2027);

export function assertProperty(property, options) {
  return fc.assert(property, { seed, numRuns: 300, ...options });
}
