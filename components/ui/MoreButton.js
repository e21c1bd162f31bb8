import { Button } from "./Button";

export function MoreButton({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      kind="secondary"
      title="Show older"
      pending={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
