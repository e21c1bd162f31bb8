import { router } from "expo-router";
import { useAccount } from "../../context/account";
import { sum } from "../../rules/sum";
import { moment } from "../../rules/wording/dates";
import { counted, dotted } from "../../rules/wording/numbers";
import { nameAsSubject, nameInList } from "../../rules/wording/people";
import { Avatar } from "../ui/Avatar";
import { Down } from "../ui/Flow";
import { FoldedRows } from "../ui/FoldedRows";
import { PageBody } from "../ui/Page";
import { Row } from "../ui/Row";
import { GroupLabel } from "../ui/RowGroup";
import { StarBand } from "../ui/StarBand";
import { Stars } from "../ui/Stars";
import { Achievements, NextAchievement } from "./Achievements";
import { WeekChart } from "./WeekChart";

export function GroupProgress({
  progress: { days, members, recent, achievements },
}) {
  const { userId } = useAccount();
  const daily = members.flatMap(({ stars }) => stars);
  const most = Math.max(...daily);

  return (
    <PageBody flush plain>
      <StarBand
        stars={sum(daily)}
        title="Earned together"
        caption="In the last 7 days"
      />
      <Down gap={2}>
        <GroupLabel>Last 7 days</GroupLabel>
        <FoldedRows
          items={members}
          atFirst={8}
          renderRow={(member) => (
            <Row
              key={member.userId}
              title={nameInList(member, userId)}
              caption={counted(sum(member.stars), "star")}
              leading={<Avatar person={member} />}
              trailing={
                <WeekChart small days={days} stars={member.stars} most={most} />
              }
            />
          )}
        />
      </Down>
      <NextAchievement achievements={achievements} />
      <Down gap={2}>
        <GroupLabel>Recent completions</GroupLabel>
        <FoldedRows
          items={recent}
          emptyText="Nothing yet. Tick a task on Today to get things going."
          renderRow={(completion) => (
            <Row
              key={completion.id}
              title={completion.title}
              caption={dotted(
                nameAsSubject(completion, userId),
                moment(completion.completedAt),
              )}
              leading={<Avatar person={completion} />}
              trailing={<Stars count={completion.stars} />}
              onPress={
                completion.taskId
                  ? () => router.navigate(`/tasks/${completion.taskId}`)
                  : undefined
              }
            />
          )}
        />
      </Down>
      <Achievements achievements={achievements} />
    </PageBody>
  );
}
