import { useSpacesQuery } from "../../hooks/useSpaces";
import { spaceIdOf } from "../../rules/spaces";
import { openNewTask } from "../../services/navigation";
import { afterClosing } from "../../storage/overlay";
import { Emblem } from "../ui/Avatar";
import { Row } from "../ui/Row";
import { Sheet, SheetRows } from "../ui/Sheet";
import { useSearchBox } from "../ui/useSearchBox";

export function CopySheet({ task }) {
  const others = useSpacesQuery().data.spaces.filter(
    ({ id }) => id !== spaceIdOf(task),
  );
  const { found, box } = useSearchBox(others, {
    label: "Search spaces",
    textOf: ({ name }) => name,
  });
  return (
    <Sheet
      title="Copy to"
      subtitle={task.title}
      rows={others.length + 0.5}
      header={box}
    >
      <SheetRows
        data={found}
        renderRow={({ id, name, emoji }) => (
          <Row
            title={name}
            leading={<Emblem emoji={emoji} />}
            onPress={afterClosing(() =>
              openNewTask({ space: id, copy: task.id }),
            )}
          />
        )}
      />
    </Sheet>
  );
}
