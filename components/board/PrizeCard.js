import { router } from "expo-router";
import { counted, grouped } from "../../rules/wording/numbers";
import { Emblem } from "../ui/Avatar";
import { Button, RoundButton } from "../ui/Button";
import { Card } from "../ui/Card";
import { Across, Down } from "../ui/Flow";
import { Meter } from "../ui/Meter";
import { Text } from "../ui/Text";

function Goal({ goalStars, totalStars, isPast }) {
  const missing = grouped(goalStars - totalStars);
  const shortfall = isPast ? `${missing} short` : `${missing} to go`;
  const isReached = totalStars >= goalStars;
  return (
    <Down gap={2}>
      <Meter label="Group goal" value={totalStars} max={goalStars} />
      <Across gap={2}>
        <Down grow>
          <Text
            kind="option"
            tone="inkSoft"
          >{`Goal: ${grouped(totalStars)} of ${counted(goalStars, "star")}`}</Text>
        </Down>
        <Text kind="option" tone={isReached ? "goldInk" : "inkSoft"}>
          {isReached ? "Goal reached" : shortfall}
        </Text>
      </Across>
    </Down>
  );
}

export function PrizeCard({ board, space, isPast }) {
  const { prize, goalStars, totalStars } = board;
  const canEdit = space.role === "admin" && !isPast;
  const edit = () => router.navigate(`/groups/${space.id}/prize`);
  if (isPast && !prize) return null;
  return (
    <Card>
      <Across gap={3}>
        <Emblem icon="prize" size={44} />
        <Down grow>
          <Text kind="caps" tone="inkSoft">
            {isPast ? "Prize" : "This month's prize"}
          </Text>
          <Text kind="section" tone={prize ? "ink" : "inkSoft"}>
            {prize ?? "No prize yet"}
          </Text>
        </Down>
        {canEdit && prize && (
          <RoundButton icon="edit" label="Edit prize and goal" onPress={edit} />
        )}
      </Across>
      {goalStars !== null && (
        <Goal goalStars={goalStars} totalStars={totalStars} isPast={isPast} />
      )}
      {canEdit && !prize && (
        <Button kind="secondary" title="Set prize and goal" onPress={edit} />
      )}
    </Card>
  );
}
