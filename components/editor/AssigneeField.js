import { useController, useWatch } from "react-hook-form";
import { usePeople } from "../../hooks/useGroup";
import { EVERYONE } from "../../rules/taskDraft";
import { afterClosing, showOverlay } from "../../storage/overlay";
import { AssigneeAvatar, assigneeName } from "../assignment/AssigneeAvatar";
import { AssigneeSheet, assigneeChoices } from "../assignment/AssigneeSheet";
import { Field } from "../ui/Field";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SwitchRow } from "../ui/SwitchRow";
import { TurnsEditor } from "./TurnsEditor";

// A household all takes turns; a larger group starts from two and adds.
const HOUSEHOLD_SIZE = 8;

function firstRotation({ members, myId }, assigneeId) {
  const ids = members.map(({ userId }) => userId);
  const ordered = [
    ...new Set([ids.includes(assigneeId) ? assigneeId : myId, ...ids]),
  ];
  return {
    mode: "order",
    memberIds: ids.length > HOUSEHOLD_SIZE ? ordered.slice(0, 2) : ordered,
  };
}

export function AssigneeField({ form, groupId, isNew }) {
  const { control } = form;
  const people = usePeople(groupId);
  const { field: assignee, fieldState: assigneeState } = useController({
    control,
    name: "assigneeId",
  });
  const {
    field: rotation,
    fieldState: rotationState,
    formState,
  } = useController({ control, name: "rotation" });
  const canRotate =
    useWatch({ control, name: "repeat" }) !== "none" &&
    (people.members.length > 1 || rotation.value !== null);
  const rotates = canRotate && rotation.value !== null;
  const name = assigneeName(assignee.value, people);

  function pick() {
    const choices = assigneeChoices(people, isNew ? [null, EVERYONE] : [null]);
    showOverlay(
      <AssigneeSheet
        title="Assign to"
        groupId={groupId}
        choices={choices}
        value={assignee.value}
        onChoose={afterClosing(assignee.onChange)}
      />,
    );
  }

  return (
    <Field
      label="Assignee"
      error={(rotates ? rotationState : assigneeState).error}
    >
      <RowGroup>
        {!rotates && (
          <Row
            title={name}
            label={`Assignee: ${name}`}
            leading={
              <AssigneeAvatar
                assigneeId={assignee.value}
                people={people}
                size={28}
              />
            }
            onPress={pick}
          />
        )}
        {canRotate && (
          <SwitchRow
            title="Take turns"
            value={rotates}
            onChange={(on) =>
              rotation.onChange(
                on ? firstRotation(people, assignee.value) : null,
              )
            }
          />
        )}
      </RowGroup>
      {rotates && (
        <TurnsEditor
          groupId={groupId}
          rotation={rotation.value}
          holderId={formState.defaultValues.rotation && assignee.value}
          onChange={rotation.onChange}
        />
      )}
    </Field>
  );
}
