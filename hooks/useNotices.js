import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useAccount } from "../context/account";
import { performWrite } from "../services/writes";

// Opening the list reads it. What was unread keeps its mark until the user leaves.
export function useNotices() {
  const { api, queries, refreshSpaces } = useAccount();
  const query = useInfiniteQuery(queries.notices());
  const [justRead, setJustRead] = useState([]);
  const isFocused = useIsFocused();
  const notices = query.data;

  useEffect(() => {
    const unreadIds = notices?.filter(({ read }) => !read).map(({ id }) => id);
    if (!isFocused || !unreadIds?.length) return;
    performWrite(async () => {
      setJustRead((ids) => [...ids, ...unreadIds]);
      await api.markNoticesRead({ upToId: unreadIds[0] });
      refreshSpaces();
    });
  }, [api, isFocused, notices, refreshSpaces]);

  return { query, isNew: ({ id, read }) => !read || justRead.includes(id) };
}
