import assert from "node:assert/strict";

export function assertRefused(attempt, status, code, message) {
  const expected = { name: "Refusal", status, code };
  return assert.rejects(attempt, message ? { ...expected, message } : expected);
}

export function assertNotFound(attempt) {
  return assertRefused(attempt, 404, "not_found");
}

export function assertCodeNotFound(attempt) {
  return assertRefused(attempt, 404, "code_not_found", "Code not found.");
}

export function assertInvalid(attempt, ...fields) {
  return assert.rejects(attempt, (error) => {
    assertFields(error, { status: 400, code: "invalid_input" });
    assert.deepEqual(Object.keys(error.fields).sort(), fields.sort());
    return true;
  });
}

// Compares only the fields that `expected` names.
export function assertFields(record, expected) {
  const named = Object.keys(expected).map((key) => [key, record?.[key]]);
  assert.deepEqual(Object.fromEntries(named), expected);
}

// "ok" or the refusal's code, for each of several attempts made at once.
export async function outcomesOf(attempts) {
  const results = await Promise.allSettled(attempts);
  return results.map(({ reason }) => (reason ? reason.code : "ok"));
}
