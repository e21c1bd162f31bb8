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
  const { persisterFn } = createOfflineCache({ token, userId });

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

  function patch({ queryKey }, changesFor) {
    // An answer already on its way would be older than the patch.
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      (data) => data && { ...data, ...changesFor(data) },
    );
  }

  const account = {
    token,
    userId,
    api,
    queries,
    queryClient,
    feed,
    patch,
    ...refresher,
  };
  return {
    ...account,
    ...createTaskCache(account),
    ...createGroupCache(account),
  };
}
