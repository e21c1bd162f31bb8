import { useQuery } from "@tanstack/react-query";
import { TabPage } from "../../components/frame/TabPage";
import { GroupProgress } from "../../components/progress/GroupProgress";
import { PersonalProgress } from "../../components/progress/PersonalProgress";
import { Loaded } from "../../components/ui/Loaded";
import { useAccount } from "../../context/account";
import { useActiveSpace } from "../../hooks/useSpaces";

function SpaceProgress() {
  const { queries } = useAccount();
  const { id, isGroup } = useActiveSpace();
  const Progress = isGroup ? GroupProgress : PersonalProgress;
  return (
    <Loaded query={useQuery(queries.progress(id))}>
      {(progress) => <Progress key={id} progress={progress} />}
    </Loaded>
  );
}

export default function ProgressRoute() {
  return (
    <TabPage title="Progress">
      <SpaceProgress />
    </TabPage>
  );
}
