import { router } from "expo-router";
import { usePeople } from "../../hooks/useGroup";
import { spaceIdOf } from "../../rules/spaces";
import { fullDay } from "../../rules/wording/dates";
import { dotted } from "../../rules/wording/numbers";
import { nameAsSubject } from "../../rules/wording/people";
import { Avatar } from "../ui/Avatar";
import { Row } from "../ui/Row";
import { Stars } from "../ui/Stars";

export function CompletedRow({ task }) {
  const { find, myId } = usePeople(spaceIdOf(task));
  const { userId, occurrenceDate, stars } = task.completion;
  const doer = task.groupId && find(userId);
  return (
    <Row
      title={task.title}
      caption={dotted(
        doer && nameAsSubject(doer, myId),
        fullDay(occurrenceDate),
      )}
      leading={doer && <Avatar person={doer} />}
      trailing={<Stars count={stars} />}
      onPress={() => router.navigate(`/tasks/${task.id}`)}
    />
  );
}
