import { create, isCancel } from "axios";
import { REQUEST_TIMEOUT_MS } from "../../rules/limits.js";
import { Refusal, refusal } from "../../rules/refusals.js";
import { createEndpoints } from "./endpoints.js";

function toRefusal({ response, code }, elapsedMs) {
  // Android reports a timeout as a network error.
  const timedOut = code === "ETIMEDOUT" || elapsedMs >= REQUEST_TIMEOUT_MS;
  if (!response) return refusal(timedOut ? "timeout" : "offline");
  // Something other than our server answered, such as a Wi-Fi portal.
  if (response.status < 400) return refusal("offline");
  const { status, data } = response;
  // A proxy's error page has a status, but none of our fields.
  const { message } = refusal("server_error");
  return new Refusal({ code: "server_error", message, ...data?.error, status });
}

// `onFailure` gets the route's pattern and never its values, so it is safe to log.
export function createHttpBackend({ serverUrl, onFailure }) {
  const http = create({
    baseURL: `${serverUrl.replace(/\/+$/, "")}/api`,
    timeout: REQUEST_TIMEOUT_MS,
    // Strict JSON, so that a Wi-Fi portal's page is never taken for a saved change.
    responseType: "json",
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  function clientFor(token) {
    return createEndpoints(
      async (method, route, { path, query, body, signal }) => {
        const startedAt = Date.now();
        try {
          const { data } = await http.request({
            method,
            url: route.replace(/:(\w+)/g, (_, name) =>
              encodeURIComponent(path[name]),
            ),
            headers: token ? { Authorization: `Bearer ${token}` } : {},
            params: query,
            data: body,
            signal,
          });
          return data || null;
        } catch (error) {
          if (isCancel(error)) throw error;
          const refused = toRefusal(error, Date.now() - startedAt);
          onFailure?.({ method, route, status: refused.status });
          throw refused;
        }
      },
    );
  }

  return { clientFor };
}
