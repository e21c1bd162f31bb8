import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAccount } from "../../context/account";
import { openGroup, useJoin } from "../../hooks/useGroupForms";
import { useWrite } from "../../hooks/useWrite";
import { refusal } from "../../rules/refusals";
import { counted } from "../../rules/wording/numbers";
import { goToToday } from "../../services/navigation";
import { isPassing } from "../../services/writes";
import { BackToToday } from "../ui/BackToToday";
import { Button } from "../ui/Button";
import { FailureNote } from "../ui/FailureNote";
import { Loaded } from "../ui/Loaded";
import { StatusView } from "../ui/StatusView";

export function Invitation({ code }) {
  const { queries } = useAccount();
  const query = useQuery(queries.invite(code));
  const { run, retry, isPending, failure } = useWrite(useJoin(), {
    onDone: openGroup,
  });

  if (query.error && !isPassing(query.error)) {
    return (
      <StatusView
        icon="lost"
        title="This invite doesn't work"
        message={query.error.message}
      >
        <Button title="Enter a code" onPress={() => router.replace("/join")} />
        <BackToToday kind="quiet" />
      </StatusView>
    );
  }

  return (
    <Loaded query={query}>
      {({ name, emoji, memberCount, groupId }) =>
        groupId ? (
          <StatusView
            emoji={emoji}
            title={name}
            message={refusal("already_member").message}
          >
            <Button
              title="Open group"
              onPress={() => openGroup({ id: groupId })}
            />
          </StatusView>
        ) : (
          <StatusView
            emoji={emoji}
            title={name}
            message={`${counted(memberCount, "member")}. Join to share tasks and earn stars together.`}
          >
            <FailureNote failure={failure} onRetry={retry} />
            <Button
              title="Join group"
              pending={isPending}
              onPress={() => run({ code })}
            />
            <Button kind="quiet" title="Not now" onPress={goToToday} />
          </StatusView>
        )
      }
    </Loaded>
  );
}
