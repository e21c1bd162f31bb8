import { EventEmitter } from "node:events";
import { millisecondsInMinute } from "date-fns/constants";
import { openChannel } from "./channel.js";

const CLOCK_CHECK_MS = 250;

// Tells waiting polls, in every process, when to look again.
export function startChangeFeed({ settings, clock, logger }) {
  const events = new EventEmitter().setMaxListeners(0);
  const channel = openChannel({
    databaseUrl: settings.databaseUrl,
    logger,
    onSpace: (spaceId) => events.emit(`space ${spaceId}`),
    onListening: () => events.emit("gap"),
  });

  let minute;
  const clockCheck = setInterval(() => {
    const previous = minute;
    minute = Math.floor(clock.now() / millisecondsInMinute);
    if (minute !== previous) events.emit("minute");
  }, CLOCK_CHECK_MS);

  let released = false;

  return {
    publish: channel.publish,

    // `onHint`: one of the spaces may have changed. `onMinute`: it may be midnight somewhere.
    // `onRelease`: the server is stopping. Answers a function that ends the watch.
    watch(spaceIds, { onHint, onMinute, onRelease }) {
      const handlers = [
        ...spaceIds.map((id) => [`space ${id}`, onHint]),
        ["gap", onHint],
        ["minute", onMinute],
        ["release", onRelease],
      ];
      for (const [event, handler] of handlers) events.on(event, handler);
      if (released) onRelease();
      return () => {
        for (const [event, handler] of handlers) events.off(event, handler);
      };
    },

    releaseWatchers() {
      released = true;
      events.emit("release");
    },

    async close() {
      clearInterval(clockCheck);
      await channel.close();
    },
  };
}
