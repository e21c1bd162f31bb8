import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { column, step } from "../../design/sizes";
import {
  spaceLabel,
  useActiveSpace,
  useSpacesQuery,
} from "../../hooks/useSpaces";
import { showOverlay } from "../../storage/overlay";
import { RoundButton } from "../ui/Button";
import { CountBadge } from "../ui/CountBadge";
import { Across, Down } from "../ui/Flow";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { SpaceSwitcher } from "./SpaceSwitcher";

function Bell() {
  const unread = useSpacesQuery(({ unreadCount }) => unreadCount).data;
  return (
    <RoundButton
      icon="bell"
      label={unread ? `Notices, ${unread} unread` : "Notices"}
      onPress={() => router.navigate("/notices")}
    >
      <CountBadge count={unread} style={styles.badge} />
    </RoundButton>
  );
}

export function SpaceHeader({ subtitle }) {
  const space = useActiveSpace();
  return (
    <Across style={styles.header}>
      <Down grow role="heading" aria-level={1}>
        <Touchable
          label={`${space.name ?? "Group"}, switch space`}
          onPress={() => showOverlay(<SpaceSwitcher />)}
        >
          <Across gap={1}>
            <Text kind="title" lines={1}>
              {spaceLabel(space) ?? "Group"}
            </Text>
            <Icon name="down" tone="inkSoft" />
          </Across>
          <Text tone="inkSoft" lines={1}>
            {subtitle}
          </Text>
        </Touchable>
      </Down>
      {space.isGroup && (
        <RoundButton
          icon="group"
          label="Group settings"
          onPress={() => router.navigate(`/groups/${space.id}`)}
        />
      )}
      <Bell />
    </Across>
  );
}

const styles = StyleSheet.create({
  header: { ...column, paddingRight: step(3), paddingVertical: step(2) },
  badge: { position: "absolute", right: 0, top: 0 },
});
