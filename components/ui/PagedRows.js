import { Button } from "./Button";
import { RowList } from "./List";
import { Loaded } from "./Loaded";

// A page-filling list that the server answers in pages, newest first.
export function PagedRows({ query, ...list }) {
  const more = query.hasNextPage ? (
    <Button
      kind="secondary"
      title="Show older"
      pending={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  ) : null;
  return (
    <Loaded query={query}>
      {(items) => <RowList data={items} footer={more} {...list} />}
    </Loaded>
  );
}
