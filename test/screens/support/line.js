import { refusal } from "../../../rules/refusals";

// The in-memory backend as the app reaches it: over a line that a test can watch, slow or cut.
export function createLine(backend) {
  const calls = [];
  const detours = new Map();
  const broken = new Set();
  let isCut = false;

  async function carry(name, call, args) {
    if (isCut) throw refusal("offline");
    calls.push({ name, args });
    if (broken.has(name)) throw refusal("server_error");
    const detour = detours.get(name) ?? ((send) => send());
    detours.delete(name);
    return detour(() => call(...args));
  }

  return {
    clientFor: (token) =>
      Object.fromEntries(
        Object.entries(backend.clientFor(token)).map(([name, call]) => [
          name,
          (...args) => carry(name, call, args),
        ]),
      ),
    callsTo: (name) =>
      calls.filter((call) => call.name === name).map(({ args }) => args),
    setCut(value) {
      isCut = value;
    },
    // Answers a function that mends the call.
    breakCall(name) {
      broken.add(name);
      return () => broken.delete(name);
    },
    answerNext(name, answer) {
      detours.set(name, () => answer);
    },
    loseNextReply(name) {
      detours.set(name, async (send) => {
        await send();
        throw refusal("timeout");
      });
    },
    // Answers a function that lets the call through.
    holdNext(name) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      detours.set(name, (send) => released.then(send));
      return release;
    },
  };
}
