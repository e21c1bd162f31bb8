import { useAccount } from "../../context/account";
import { useHistoryQuery } from "../../hooks/useTasks";
import { useWrite } from "../../hooks/useWrite";
import { moment } from "../../rules/wording/dates";
import { nameAsSubject } from "../../rules/wording/people";
import { handOverSentence } from "../../rules/wording/tasks";
import { Avatar, Emblem } from "../ui/Avatar";
import { RoundButton } from "../ui/Button";
import { Down } from "../ui/Flow";
import { FoldedRows } from "../ui/FoldedRows";
import { Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { GroupLabel } from "../ui/RowGroup";
import { Stars } from "../ui/Stars";

function History({ label, query, ...rows }) {
  return (
    <Down gap={2}>
      <GroupLabel>{label}</GroupLabel>
      <Loaded query={query} compact>
        {(events) => <FoldedRows items={events} paged={query} {...rows} />}
      </Loaded>
    </Down>
  );
}

// Yesterday's tick has left the list, but can still be undone for its 24 hours.
function UndoEarlier({ completion }) {
  const { api, storeTask } = useAccount();
  async function undo() {
    const { task } = await api.undoCompletion(completion.id);
    if (task) storeTask(task);
  }
  const { run, isPending } = useWrite(undo, { toast: true });
  return (
    <RoundButton
      icon="undo"
      label={`Undo the completion of ${moment(completion.completedAt)}`}
      disabled={isPending}
      onPress={() => run()}
    />
  );
}

export function Completions({ task }) {
  const { userId } = useAccount();
  return (
    <History
      label="Completions"
      emptyText="Not completed yet."
      query={useHistoryQuery("completions", task)}
      renderRow={(completion) => (
        <Row
          key={completion.id}
          title={`${nameAsSubject(completion, userId)} completed it`}
          caption={moment(completion.completedAt)}
          leading={<Avatar person={completion} />}
          trailing={
            <>
              {completion.canUndo && completion.id !== task.completion?.id && (
                <UndoEarlier completion={completion} />
              )}
              <Stars count={completion.stars} />
            </>
          }
        />
      )}
    />
  );
}

export function HandOvers({ task }) {
  const { userId } = useAccount();
  return (
    <History
      label="Hand-overs"
      emptyText="It hasn't changed hands."
      query={useHistoryQuery("assignments", task)}
      renderRow={(assignment) => (
        <Row
          key={assignment.id}
          title={handOverSentence(assignment, userId)}
          caption={moment(assignment.assignedAt)}
          leading={
            assignment.to ? (
              <Avatar person={assignment.to} />
            ) : (
              <Emblem icon="hand" />
            )
          }
        />
      )}
    />
  );
}
