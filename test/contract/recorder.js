const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const SECONDS = /(?<=T\d\d:\d\d):\d\d\.\d{3}Z$/;

// Each backend draws these for itself, so only their type is compared.
const OPAQUE = [
  "authId",
  "avatarColor",
  "cursor",
  "email",
  "inviteCode",
  "nextCursor",
  "token",
];

// Numbers the ids as they appear and drops the seconds of each moment, so that two runs compare equal.
function comparable(calls) {
  const ids = [];
  function visit(value, key) {
    if (value === null) return null;
    if (OPAQUE.includes(key)) return typeof value;
    if (key === "timezones") return visit(Object.keys(value[0]).sort());
    if (Array.isArray(value)) {
      const items = value.map((item) => visit(item));
      return key === "winnerIds" ? items.sort() : items;
    }
    if (typeof value === "object") {
      return Object.fromEntries(
        Object.keys(value)
          .sort()
          .map((name) => [name, visit(value[name], name)]),
      );
    }
    if (typeof value !== "string") return value;
    if (!UUID.test(value)) return value.replace(SECONDS, "");
    if (!ids.includes(value)) ids.push(value);
    return `id ${ids.indexOf(value)}`;
  }
  return visit(calls);
}

// The same backend, keeping what every client function answered or threw.
export function withRecorder(backend) {
  const called = new Set();
  const calls = [];

  const recording =
    (name, send) =>
    async (...args) => {
      called.add(name);
      const call = { name };
      calls.push(call);
      try {
        const answer = await send(...args);
        call.answer = structuredClone(answer);
        return answer;
      } catch (error) {
        call.error =
          error.name === "Refusal"
            ? { ...error, message: error.message }
            : "not a refusal";
        throw error;
      }
    };

  return {
    clock: backend.clock,
    codeFor: backend.codeFor,
    clientFor: (token) =>
      Object.fromEntries(
        Object.entries(backend.clientFor(token)).map(([name, send]) => [
          name,
          recording(name, send),
        ]),
      ),
    called,
    takeTranscript: () => comparable(calls.splice(0)),
  };
}
