import { useAccount } from "../../context/account";
import { isLastAdmin } from "../../rules/members";
import { counted } from "../../rules/wording/numbers";
import { ROLE_NAMES, nameInList } from "../../rules/wording/people";
import { showOverlay } from "../../storage/overlay";
import { Avatar } from "../ui/Avatar";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { MemberDialog } from "./MemberDialog";
import { MembersSheet } from "./MembersSheet";

// Any more would push the settings below them out of reach.
const ON_THE_PAGE = 8;

export function MemberList({ group, isAdmin }) {
  const { userId } = useAccount();
  const { members } = group;
  const title = counted(members.length, "member");

  const renderRow = (member) => (
    <Row
      key={member.userId}
      title={nameInList(member, userId)}
      value={ROLE_NAMES[member.role]}
      leading={<Avatar person={member} size={32} />}
      onPress={
        isAdmin && !isLastAdmin(members, member.userId)
          ? () => showOverlay(<MemberDialog group={group} member={member} />)
          : undefined
      }
    />
  );

  return (
    <RowGroup label={title}>
      {members.slice(0, ON_THE_PAGE).map(renderRow)}
      {members.length > ON_THE_PAGE && (
        <Row
          title="All members"
          onPress={() =>
            showOverlay(
              <MembersSheet
                title={title}
                subtitle={group.name}
                members={members}
                renderRow={renderRow}
              />,
            )
          }
        />
      )}
    </RowGroup>
  );
}
