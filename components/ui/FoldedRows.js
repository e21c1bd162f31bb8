import { useState } from "react";
import { Button } from "./Button";
import { RowGroup } from "./RowGroup";
import { Text } from "./Text";

const EACH_TIME = 50;

// A list that shares its page: a long one must neither slow the screen nor bury what follows it.
// `paged` is the query that the items come from, where the server has more.
export function FoldedRows({
  items,
  atFirst = 5,
  emptyText,
  renderRow,
  paged,
}) {
  const [count, setCount] = useState(atFirst);
  if (items.length === 0) return <Text tone="inkSoft">{emptyText}</Text>;

  function showMore() {
    setCount(count + EACH_TIME);
    if (paged?.hasNextPage && count + EACH_TIME > items.length)
      paged.fetchNextPage();
  }

  return (
    <>
      <RowGroup>{items.slice(0, count).map(renderRow)}</RowGroup>
      {(count < items.length || paged?.hasNextPage) && (
        <Button
          kind="quiet"
          icon="down"
          title="Show more"
          pending={paged?.isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </>
  );
}
