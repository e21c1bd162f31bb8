import { GroupPage } from "../../../components/groups/GroupPage";
import { InviteCard } from "../../../components/groups/InviteCard";
import { MemberList } from "../../../components/groups/MemberList";
import { ActionBar } from "../../../components/ui/ActionBar";
import { Button } from "../../../components/ui/Button";
import { Across } from "../../../components/ui/Flow";
import { PageBody } from "../../../components/ui/Page";
import { Text } from "../../../components/ui/Text";
import { goToToday, openNewTask } from "../../../services/navigation";

export default function WelcomeRoute() {
  return (
    <GroupPage title="Invite people">
      {(group) => (
        <>
          <PageBody>
            <Text tone="inkSoft">
              Your group is ready. Send the code or the link, and people will
              appear here as they join.
            </Text>
            <InviteCard group={group} />
            <MemberList group={group} />
          </PageBody>
          <ActionBar>
            <Across gap={2} wrap>
              <Button
                grow
                kind="secondary"
                title="Not now"
                onPress={goToToday}
              />
              <Button
                grow
                title="Add a first task"
                onPress={() => openNewTask({ space: group.id })}
              />
            </Across>
          </ActionBar>
        </>
      )}
    </GroupPage>
  );
}
