import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "axios";
import { router } from "expo-router";
import { noticePath } from "../../services/links";
import { pause } from "../../services/pause";
import { newId } from "../../services/random";
import { showToast } from "../../services/toasts";

const TOKEN_KEY = "localPushToken";
const RETRY_MS = 2000;

async function loadToken() {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? newId();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

// A toast needs no permission, so only a browser's explicit "Block" counts as a denial.
async function isDenied() {
  if (!globalThis.isSecureContext) return false;
  const status = await navigator.permissions?.query({ name: "notifications" });
  return status?.state === "denied";
}

function showNotice(payload) {
  showToast(payload.message, {
    actionLabel: "Open",
    onAction: () => router.push(noticePath(payload)),
  });
}

/** The app's half of the local PushService: collects notices from relay.js and shows them as toasts. */
export function createLocalPush(serverUrl) {
  const relay = create({ baseURL: `${serverUrl}/dev/push` });
  const token = loadToken();

  async function listen(handler, signal) {
    while (!signal.aborted) {
      const answer = await relay
        .get(await token, { signal })
        .catch(() => pause(RETRY_MS));
      if (!answer || (await isDenied())) continue;
      for (const { kind, payload } of answer.data) {
        showNotice(payload);
        handler(kind, payload);
      }
    }
  }

  return {
    register: async () => ((await isDenied()) ? null : token),
    onReceive(handler) {
      const listening = new AbortController();
      listen(handler, listening.signal);
      return () => listening.abort();
    },
  };
}
