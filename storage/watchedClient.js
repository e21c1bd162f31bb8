import { refusal } from "../rules/refusals";
import { showToast } from "../services/toasts";
import { isOutage, useConnection } from "./connection";
import { endSession, isCurrentSession, useSession } from "./session";

async function endRefusedSession(token, message) {
  if (!isCurrentSession(token)) return;
  // Another browser tab may have stored a newer session, which must not be wiped.
  await useSession.persist.rehydrate();
  if (!isCurrentSession(token)) return;
  endSession();
  showToast(message);
}

// The API client, with each answer also telling whether the server is there and the session still good.
export function watchedClient(backend, token) {
  const watch =
    (call) =>
    async (...args) => {
      try {
        const answer = await call(...args);
        useConnection.setState({ serverAnswers: true });
        return answer;
      } catch (error) {
        if (error.code === "offline")
          useConnection.setState({ serverAnswers: false });
        if (error.status === 401) endRefusedSession(token, error.message);
        // Under the offline banner, a failure says the same as the banner.
        const isDown =
          !useConnection.getState().serverAnswers && isOutage(error);
        throw isDown ? refusal("offline") : error;
      }
    };
  const calls = Object.entries(backend.clientFor(token));
  return Object.fromEntries(calls.map(([name, call]) => [name, watch(call)]));
}
