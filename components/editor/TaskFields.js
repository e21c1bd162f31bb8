import { useSpace } from "../../hooks/useSpaces";
import { useTasksQuery } from "../../hooks/useTasks";
import { MAX_TASK_STARS } from "../../rules/limits";
import { counted } from "../../rules/wording/numbers";
import { ChoiceField, TextField } from "../ui/Field";
import { Segments } from "../ui/Segments";
import { Star } from "../ui/Stars";
import { AssigneeField } from "./AssigneeField";
import { DueDateField } from "./DueDateField";
import { RepeatFields } from "./RepeatFields";

const STAR_OPTIONS = Array.from(
  { length: MAX_TASK_STARS },
  (_, index) => index + 1,
).map((value) => ({
  value,
  title: value,
  label: counted(value, "star"),
  trailing: <Star />,
}));

export function TaskFields({ form, spaceId, isNew }) {
  const space = useSpace(spaceId);
  const today =
    useTasksQuery(spaceId, (list) => list.today).data ?? space.today;
  return (
    <>
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={isNew}
      />
      <ChoiceField
        form={form}
        name="stars"
        label="Stars"
        as={Segments}
        options={STAR_OPTIONS}
      />
      <RepeatFields form={form} today={today} />
      {space.isGroup && (
        <AssigneeField form={form} groupId={spaceId} isNew={isNew} />
      )}
      {today && <DueDateField form={form} today={today} />}
      <TextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
    </>
  );
}
