import { EventEmitter, once } from "node:events";
import { Router } from "express";

// Short, as a stopping server waits for the requests that it holds.
const HOLD_MS = 2000;

/** The server's half of the local PushService: holds notices until the user's device asks for them. */
export function createPushRelay(findUser) {
  const waiting = new Map();
  const arrivals = new EventEmitter().setMaxListeners(0);
  // By both, so that the next account on a device gets nothing of the last one's.
  const queueOf = (user) => `${user?.id} ${user?.pushToken}`;

  async function send(userId, kind, payload) {
    const user = await findUser({ id: userId });
    if (!user.pushToken) return;
    const queue = queueOf(user);
    waiting.set(queue, [...(waiting.get(queue) ?? []), { kind, payload }]);
    arrivals.emit(`for ${user.pushToken}`);
  }

  async function collect({ params: { pushToken } }, response) {
    const findQueue = async () => queueOf(await findUser({ pushToken }));
    const signal = AbortSignal.timeout(HOLD_MS);
    const arrival = once(arrivals, `for ${pushToken}`, { signal }).catch(
      () => {},
    );
    if (!waiting.has(await findQueue())) await arrival;
    if (response.closed) return;
    const queue = await findQueue();
    response.json(waiting.get(queue) ?? []);
    waiting.delete(queue);
  }

  return { send, router: Router().get("/dev/push/:pushToken", collect) };
}
