import { QueryClient } from "@tanstack/react-query";
import { createChangeFeed } from "./changeFeed";
import { createGroupCache } from "./groupCache";
import { createOfflineCache } from "./offlineCache";
import { createQueries } from "./queries";
import { createRefresher } from "./refresher";
import { createTaskCache } from "./taskCache";
import { watchedClient } from "./watchedClient";

// Everything that lives as long as one sign-in.
export function openAccount({ backend, token, userId }) {
  const api = watchedClient(backend, token);
  const queries = createQueries(api);
  const queryClient = new QueryClient();
  const refresher = createRefresher(queryClient);
  const feed = createChangeFeed(api, refresher);
  const { persisterFn, persistQuery } = createOfflineCache({ token, userId });

  queryClient.setDefaultOptions({
    queries: {
      // The change feed says when data is stale, and tries failed reads again.
      staleTime: Infinity,
      retry: false,
      networkMode: "always",
      persister: (read, context, query) =>
        persisterFn(
          () => feed.opened.then(() => read(context)),
          context,
          query,
        ),
    },
  });

  // Puts the answer to a write on screen and on the device.
  function put({ queryKey, meta }, data) {
    // An answer already on its way would be older.
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, data);
    if (meta?.keptOffline)
      persistQuery(queryClient.getQueryCache().find({ queryKey }));
  }

  function patch(query, changesFor) {
    const data = queryClient.getQueryData(query.queryKey);
    if (data) put(query, { ...data, ...changesFor(data) });
  }

  const account = {
    token,
    userId,
    api,
    queries,
    queryClient,
    feed,
    put,
    patch,
    ...refresher,
  };
  return {
    ...account,
    ...createTaskCache(account),
    ...createGroupCache(account),
  };
}
