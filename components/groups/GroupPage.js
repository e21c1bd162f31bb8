import { useLocalSearchParams } from "expo-router";
import { useAccount } from "../../context/account";
import { useGroupQuery } from "../../hooks/useGroup";
import { spaceLabel, useEnterSpace } from "../../hooks/useSpaces";
import { refusal } from "../../rules/refusals";
import { PERSONAL } from "../../rules/spaces";
import { goBack } from "../../services/navigation";
import { Button } from "../ui/Button";
import { Loaded, NOT_FOUND } from "../ui/Loaded";
import { Page } from "../ui/Page";
import { StatusView } from "../ui/StatusView";

// A screen about the group in the address. `children` is called with the group and whether I am its admin.
export function GroupPage({ title, adminOnly, children }) {
  const { id } = useLocalSearchParams();
  const { userId } = useAccount();
  const query = useGroupQuery(id);
  useEnterSpace(id);

  function content(group) {
    const isAdmin = group.members.some(
      (member) => member.userId === userId && member.role === "admin",
    );
    if (isAdmin || !adminOnly) return children(group, isAdmin);
    return (
      <StatusView
        icon="group"
        title="For admins"
        message={refusal("admin_only").message}
      >
        <Button title="Go back" onPress={goBack} />
      </StatusView>
    );
  }

  return (
    <Page title={title} subtitle={query.data && spaceLabel(query.data)}>
      <Loaded query={id === PERSONAL ? NOT_FOUND : query}>{content}</Loaded>
    </Page>
  );
}
