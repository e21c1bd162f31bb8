import { grouped } from "../../rules/wording/numbers";
import { Emblem } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Across, Down } from "../ui/Flow";
import { Meter } from "../ui/Meter";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Text } from "../ui/Text";

const shareOf = ({ progress, target }) => progress / target;
const tally = ({ progress, target }) =>
  `${grouped(progress)} of ${grouped(target)}`;

export function NextAchievement({ achievements }) {
  const [next] = achievements
    .filter(({ earned }) => !earned)
    .sort((a, b) => shareOf(b) - shareOf(a));
  if (!next) return null;
  return (
    <Card>
      <Across gap={3}>
        <Emblem emoji={next.emoji} size={44} />
        <Down grow>
          <Text kind="caps" tone="inkSoft" heading={2}>
            Next achievement
          </Text>
          <Text kind="section">{next.title}</Text>
        </Down>
      </Across>
      <Meter label={next.title} value={next.progress} max={next.target} />
      <Across gap={3}>
        <Down grow>
          <Text kind="option" tone="inkSoft">
            {next.description}
          </Text>
        </Down>
        <Text kind="option">{tally(next)}</Text>
      </Across>
    </Card>
  );
}

export function Achievements({ achievements }) {
  const earned = achievements.filter(
    (achievement) => achievement.earned,
  ).length;
  return (
    <RowGroup label={`Achievements · ${earned} of ${achievements.length}`}>
      {achievements.map((achievement) => (
        <Row
          key={achievement.id}
          title={achievement.title}
          caption={achievement.description}
          leading={
            <Emblem emoji={achievement.emoji} golden={achievement.earned} />
          }
          trailing={
            <Down>
              <Text
                kind="option"
                tone={achievement.earned ? "goldInk" : "inkSoft"}
              >
                {achievement.earned ? "Earned" : tally(achievement)}
              </Text>
            </Down>
          }
        />
      ))}
    </RowGroup>
  );
}
