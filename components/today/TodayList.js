import { router } from "expo-router";
import { memo, useCallback } from "react";
import { useTaskList } from "../../hooks/useTaskList";
import { PERSONAL } from "../../rules/spaces";
import { openNewTask } from "../../services/navigation";
import { showOverlay } from "../../storage/overlay";
import { HabitsSheet } from "../habits/HabitsSheet";
import { ListHeading } from "../tasks/ListHeading";
import { TaskRow } from "../tasks/TaskRow";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Down } from "../ui/Flow";
import { List } from "../ui/List";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { StatusView } from "../ui/StatusView";
import { Text } from "../ui/Text";
import { Filters } from "./Filters";
import { TodayBand } from "./TodayBand";

const showHabits = () => showOverlay(<HabitsSheet />);

function NoTasks({ spaceId }) {
  return (
    <StatusView
      icon="star"
      title="No tasks yet"
      message="Add something to do, or start with a good habit. Each one you finish earns stars."
    >
      <Button
        title="Add task"
        onPress={() => openNewTask({ space: spaceId })}
      />
      <Button
        kind="secondary"
        title="Browse good habits"
        onPress={showHabits}
      />
    </StatusView>
  );
}

const SectionHeading = memo(function SectionHeading({
  id,
  count,
  showsUpcoming,
  onToggle,
}) {
  if (id === "overdue")
    return <ListHeading title="Overdue" tone="alert" note={count} />;
  if (id === "upcoming") {
    const action = showsUpcoming ? "Hide" : "Show";
    return (
      <ListHeading title="Upcoming" note={count}>
        <Button
          kind="quiet"
          icon={showsUpcoming ? "up" : "down"}
          title={action}
          label={`${action} upcoming`}
          aria-expanded={showsUpcoming}
          onPress={onToggle}
        />
      </ListHeading>
    );
  }
  return (
    <>
      <ListHeading title="Today" note={count}>
        <Button
          kind="quiet"
          icon="habits"
          title="Good habits"
          onPress={showHabits}
        />
      </ListHeading>
      {count === 0 && (
        <Card>
          <Text tone="inkSoft">Nothing here is due today.</Text>
        </Card>
      )}
    </>
  );
});

const MoreLists = memo(function MoreLists({ spaceId }) {
  return (
    <RowGroup>
      {spaceId !== PERSONAL && (
        <Row
          icon="workload"
          title="Who has what"
          onPress={() => router.navigate(`/groups/${spaceId}/workload`)}
        />
      )}
      <Row
        icon="completed"
        title="Completed"
        onPress={() => router.navigate("/completed")}
      />
    </RowGroup>
  );
});

export function TodayList({ spaceId, list }) {
  const { shown, rows, showsUpcoming, toggleUpcoming } = useTaskList(
    spaceId,
    list,
  );
  const { today, tasks } = list;
  const isEmpty = tasks.length === 0;

  const renderItem = useCallback(
    ({ item }) =>
      item.isHeading ? (
        <SectionHeading
          id={item.id}
          count={item.count}
          showsUpcoming={showsUpcoming}
          onToggle={toggleUpcoming}
        />
      ) : (
        <TaskRow task={item} today={today} />
      ),
    [showsUpcoming, today, toggleUpcoming],
  );

  return (
    <List
      data={isEmpty ? tasks : rows}
      renderItem={renderItem}
      header={
        <Down gap={3}>
          <TodayBand spaceId={spaceId} list={list} shown={shown} />
          {spaceId !== PERSONAL && !isEmpty && (
            <Filters spaceId={spaceId} tasks={tasks} />
          )}
        </Down>
      }
      empty={<NoTasks spaceId={spaceId} />}
      footer={<MoreLists spaceId={spaceId} />}
    />
  );
}
