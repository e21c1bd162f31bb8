import { useRef } from "react";
import { useAccount } from "../../context/account";
import { useHandOver } from "../../hooks/useHandOver";
import { useHistoryQuery } from "../../hooks/useTasks";
import { useTick } from "../../hooks/useTick";
import { useWrite } from "../../hooks/useWrite";
import { holderOf } from "../../rules/taskList";
import { usePendingTicks } from "../../storage/pendingTicks";
import { askBeforeEndingTurns } from "../assignment/HandOverSheet";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Across } from "../ui/Flow";
import { launchStar } from "./StarFlights";

function TakeButton({ task }) {
  const { userId } = useAccount();
  const { run, isPending } = useWrite(useHandOver(task), { toast: true });
  if (task.status !== "open" || holderOf(task) === userId) return null;
  return (
    <Button
      grow
      kind="secondary"
      icon="hand"
      title="I'll do it"
      pending={isPending}
      onPress={() => askBeforeEndingTurns(task, userId, run)}
    />
  );
}

function CompleteButton({ task }) {
  const { userId } = useAccount();
  const button = useRef(null);
  const isPending = usePendingTicks((ticks) => task.id in ticks);
  const toggle = useTick(
    task,
    () => button.current && launchStar(button.current),
  );
  const history = useHistoryQuery("completions", task).data;
  const shared = {
    ref: button,
    grow: true,
    pending: isPending,
    onPress: toggle,
  };
  const { completion } = task;

  if (task.canComplete)
    return <Button {...shared} icon="check" title="Complete" />;
  if (!completion) return <Button {...shared} disabled title="Not due yet" />;
  const canUndo =
    history?.find(({ id }) => id === completion.id)?.canUndo ??
    completion.userId === userId;
  if (canUndo)
    return <Button {...shared} kind="secondary" icon="undo" title="Undo" />;
  return <Button {...shared} disabled icon="check" title="Done" />;
}

export function TaskActions({ task }) {
  return (
    <ActionBar>
      <Across gap={2} wrap>
        <TakeButton task={task} />
        <CompleteButton task={task} />
      </Across>
    </ActionBar>
  );
}
