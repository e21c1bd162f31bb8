import { counted, grouped } from "../../rules/wording/numbers";
import { Across } from "./Flow";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Star({ size = 14 }) {
  return <Icon name="star" size={size} tone="gold" filled />;
}

export function Stars({ count, kind = "option" }) {
  return (
    <Across accessible role="img" aria-label={counted(count, "star")} gap={1}>
      <Text kind={kind} tone="goldInk">
        {grouped(count)}
      </Text>
      <Star />
    </Across>
  );
}
