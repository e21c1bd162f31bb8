import { useAccount } from "../../context/account";
import { useFilter } from "../../hooks/useTaskList";
import { FILTERS, filterTasks } from "../../rules/taskList";
import { setFilter } from "../../storage/preferences";
import { Segments } from "../ui/Segments";
import { Text } from "../ui/Text";

export function Filters({ spaceId, tasks }) {
  const { userId } = useAccount();
  const toDo = tasks.filter(
    ({ section, completion }) => section !== "upcoming" && !completion,
  );
  const options = Object.entries(FILTERS).map(([value, { title }]) => {
    const count = filterTasks(toDo, value, userId).length;
    return {
      value,
      title,
      label: `${title}, ${count} to do`,
      trailing: (
        <Text kind="caps" tone="inkSoft">
          {count}
        </Text>
      ),
    };
  });
  return (
    <Segments
      label="Show"
      options={options}
      value={useFilter(spaceId)}
      onChange={(filter) => setFilter(spaceId, filter)}
    />
  );
}
