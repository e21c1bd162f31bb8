import { Sheet, SheetRows } from "../ui/Sheet";
import { useSearchBox } from "../ui/useSearchBox";

export function MembersSheet({ members, renderRow, ...rest }) {
  const { found, box } = useSearchBox(members, {
    label: "Search members",
    textOf: ({ displayName }) => displayName,
  });
  return (
    <Sheet rows={members.length + 0.5} header={box} {...rest}>
      <SheetRows
        data={found}
        keyExtractor={({ userId }) => userId}
        renderRow={renderRow}
      />
    </Sheet>
  );
}
