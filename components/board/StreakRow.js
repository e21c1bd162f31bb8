import { streakLabel } from "../../rules/wording/numbers";
import { Emblem } from "../ui/Avatar";
import { Row } from "../ui/Row";

export function StreakRow({ streak }) {
  return (
    <Row
      title={streakLabel(streak)}
      caption={
        streak > 0
          ? "Days in a row with a personal task done"
          : "Finish a personal task to start one"
      }
      leading={<Emblem emoji="🔥" />}
    />
  );
}
