import { StyleSheet } from "react-native";
import { step } from "../../design/sizes";
import {
  copyInviteCode,
  copyInviteLink,
  shareInvite,
} from "../../services/invites";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Across, Down } from "../ui/Flow";
import { Text } from "../ui/Text";

export function InviteCard({ group }) {
  return (
    <Card gap={4}>
      <Down gap={1}>
        <Text kind="caps" tone="inkSoft" heading={2} centered>
          Invite code
        </Text>
        <Text
          kind="title"
          testID="invite-code"
          centered
          selectable
          style={styles.code}
        >
          {group.inviteCode}
        </Text>
      </Down>
      <Down gap={2}>
        <Button
          kind="secondary"
          icon="share"
          title="Share invite"
          onPress={() => shareInvite(group)}
        />
        <Across gap={2} wrap>
          <Button
            grow
            kind="quiet"
            icon="copy"
            title="Copy code"
            onPress={() => copyInviteCode(group)}
          />
          <Button
            grow
            kind="quiet"
            icon="copy"
            title="Copy link"
            onPress={() => copyInviteLink(group)}
          />
        </Across>
      </Down>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: step(2) },
});
