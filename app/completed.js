import { useInfiniteQuery } from "@tanstack/react-query";
import { CompletedRow } from "../components/tasks/CompletedRow";
import { Page } from "../components/ui/Page";
import { PagedRows } from "../components/ui/PagedRows";
import { StatusView } from "../components/ui/StatusView";
import { useAccount } from "../context/account";
import { spaceLabel, useActiveSpace } from "../hooks/useSpaces";

export default function CompletedRoute() {
  const { queries } = useAccount();
  const space = useActiveSpace();
  const query = useInfiniteQuery(queries.completed(space.id));
  return (
    <Page title="Completed" subtitle={spaceLabel(space)}>
      <PagedRows
        query={query}
        renderRow={(task) => <CompletedRow task={task} />}
        empty={
          <StatusView
            icon="completed"
            title="Nothing here yet"
            message="A one-off task stays on Today, ticked, until the day ends. Then it moves here."
          />
        }
      />
    </Page>
  );
}
