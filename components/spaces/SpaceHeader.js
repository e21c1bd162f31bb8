import { router } from "expo-router";
import { StyleSheet, useWindowDimensions } from "react-native";
import { column, step } from "../../design/sizes";
import { textKinds } from "../../design/type";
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

// A name that would be cut short at full size is set smaller.
const TITLE_LETTER_WIDTH = 15;
const BESIDE_TITLE = 190;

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
  const { width } = useWindowDimensions();
  const isLong = space.name?.length * TITLE_LETTER_WIDTH > width - BESIDE_TITLE;
  return (
    <Across style={styles.header}>
      <Down grow role="heading" aria-level={1}>
        <Touchable
          label={`${space.name ?? "Group"}, switch space`}
          onPress={() => showOverlay(<SpaceSwitcher />)}
        >
          <Across gap={1} style={styles.title}>
            <Text kind={isLong ? "lead" : "title"} lines={1}>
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
  title: { minHeight: textKinds.title.lineHeight },
  badge: { position: "absolute", right: 0, top: 0 },
});
