import { StyleSheet } from "react-native";
import { step } from "../../design/sizes";
import { usePeople } from "../../hooks/useGroup";
import { useWorkload } from "../../hooks/useWorkload";
import { counted, dotted } from "../../rules/wording/numbers";
import { TaskRow } from "../tasks/TaskRow";
import { Across, Down } from "../ui/Flow";
import { List } from "../ui/List";
import { Loaded } from "../ui/Loaded";
import { Meter } from "../ui/Meter";
import { StarBand } from "../ui/StarBand";
import { Stars } from "../ui/Stars";
import { Text } from "../ui/Text";
import { AssigneeAvatar, assigneeName } from "./AssigneeAvatar";

function MemberLoad({
  row: { assigneeId, load, open, overdue },
  people,
  weekStars,
}) {
  const name = assigneeName(assigneeId, people);
  const share =
    weekStars > 0 &&
    `${Math.round((100 * load.stars) / weekStars)}% of the week`;
  return (
    <Down gap={2} style={styles.member}>
      <Across gap={3}>
        <AssigneeAvatar assigneeId={assigneeId} people={people} />
        <Down grow>
          <Text kind="section" heading={2}>
            {name}
          </Text>
          <Text kind="caption" tone="inkSoft">
            {dotted(
              counted(open, "open task"),
              overdue > 0 && `${overdue} overdue`,
              share,
            )}
          </Text>
        </Down>
        <Stars count={load.stars} kind="strong" />
      </Across>
      <Meter
        label={`Share of the week's stars: ${name}`}
        value={load.stars}
        max={weekStars}
      />
    </Down>
  );
}

export function WorkloadList({ group }) {
  const people = usePeople(group.id);
  const { query, rows, weekStars } = useWorkload(group);
  return (
    <Loaded query={query}>
      {({ today }) => (
        <List
          data={rows}
          header={
            <StarBand
              stars={weekStars}
              title="Due in the next 7 days"
              caption="Tap an avatar to reassign"
            />
          }
          renderItem={({ item }) =>
            item.task ? (
              <TaskRow task={item.task} today={today} />
            ) : (
              <MemberLoad row={item} people={people} weekStars={weekStars} />
            )
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  member: { paddingBottom: step(3), paddingTop: step(5) },
});
