import { sum } from "../../rules/sum";
import { StreakRow } from "../board/StreakRow";
import { Emblem } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Down } from "../ui/Flow";
import { PageBody } from "../ui/Page";
import { Row } from "../ui/Row";
import { GroupLabel, RowGroup } from "../ui/RowGroup";
import { StarBand } from "../ui/StarBand";
import { Stars } from "../ui/Stars";
import { WeekChart } from "./WeekChart";

export function PersonalProgress({
  progress: { days, stars, streak, allTimeStars },
}) {
  return (
    <PageBody flush plain>
      <StarBand
        stars={sum(stars)}
        title="Stars earned"
        caption="In the last 7 days"
      />
      <Down gap={2}>
        <GroupLabel>Last 7 days</GroupLabel>
        <Card>
          <WeekChart days={days} stars={stars} />
        </Card>
      </Down>
      <RowGroup>
        <StreakRow streak={streak} />
        <Row
          title="All-time stars"
          leading={<Emblem icon="star" golden />}
          trailing={<Stars count={allTimeStars} kind="section" />}
        />
      </RowGroup>
    </PageBody>
  );
}
