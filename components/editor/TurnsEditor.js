import { StyleSheet } from "react-native";
import { step } from "../../design/sizes";
import { usePeople } from "../../hooks/useGroup";
import { nameInList } from "../../rules/wording/people";
import { rotationSentence } from "../../rules/wording/tasks";
import { afterClosing, showOverlay } from "../../storage/overlay";
import { AssigneeSheet, assigneeChoices } from "../assignment/AssigneeSheet";
import { Avatar } from "../ui/Avatar";
import { RoundButton } from "../ui/Button";
import { Across } from "../ui/Flow";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Segments } from "../ui/Segments";
import { Text } from "../ui/Text";

const MODES = [
  { value: "order", title: "In order" },
  { value: "longestAgo", title: "Longest ago" },
];

export function TurnsEditor({ groupId, rotation, holderId, onChange }) {
  const people = usePeople(groupId);
  const { memberIds } = rotation;
  const unlisted = assigneeChoices(people, []).filter(
    (userId) => !memberIds.includes(userId),
  );
  const list = (ids) => onChange({ ...rotation, memberIds: ids });
  const without = (userId) => memberIds.filter((other) => other !== userId);

  function moveUp(userId, index) {
    const ids = without(userId);
    ids.splice(index - 1, 0, userId);
    list(ids);
  }

  function add() {
    const onChoose = afterClosing((userId) => list([...memberIds, userId]));
    showOverlay(
      <AssigneeSheet
        title="Add to the turns"
        groupId={groupId}
        choices={unlisted}
        onChoose={onChoose}
      />,
    );
  }

  return (
    <>
      <Segments
        label="Who goes next"
        options={MODES}
        value={rotation.mode}
        onChange={(mode) => onChange({ ...rotation, mode })}
      />
      <RowGroup>
        {memberIds.map(people.find).map((member, index) => (
          <Row
            key={member.userId}
            title={`${index + 1}. ${nameInList(member, people.myId)}`}
            leading={<Avatar person={member} size={28} />}
            trailing={
              <Across style={styles.controls}>
                <RoundButton
                  icon="moveUp"
                  label={`Move ${member.displayName} up`}
                  disabled={index === 0}
                  onPress={() => moveUp(member.userId, index)}
                />
                <RoundButton
                  icon="close"
                  label={`Take ${member.displayName} out of the turns`}
                  disabled={memberIds.length === 2}
                  onPress={() => list(without(member.userId))}
                />
              </Across>
            }
          />
        ))}
        {unlisted.length > 0 && (
          <Row icon="add" title="Add someone" onPress={add} />
        )}
      </RowGroup>
      <Text kind="option" tone="inkSoft">
        {rotationSentence(rotation, holderId, people)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { marginRight: -step(3), marginVertical: -step(2) },
});
