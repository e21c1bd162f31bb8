import { NoticeRow } from "../components/notices/NoticeRow";
import { RowList } from "../components/ui/List";
import { Loaded } from "../components/ui/Loaded";
import { MoreButton } from "../components/ui/MoreButton";
import { Page } from "../components/ui/Page";
import { StatusView } from "../components/ui/StatusView";
import { useNotices } from "../hooks/useNotices";

export default function NoticesRoute() {
  const { query, isNew } = useNotices();
  return (
    <Page title="Notices">
      <Loaded query={query}>
        {(notices) => (
          <RowList
            data={notices}
            renderRow={(notice) => (
              <NoticeRow notice={notice} isNew={isNew(notice)} />
            )}
            empty={
              <StatusView
                icon="bell"
                title="No notices yet"
                message="You'll hear here when a task or a turn comes to you, and when a month ends."
              />
            }
            footer={<MoreButton query={query} />}
          />
        )}
      </Loaded>
    </Page>
  );
}
