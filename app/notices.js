import { NoticeRow } from "../components/notices/NoticeRow";
import { Page } from "../components/ui/Page";
import { PagedRows } from "../components/ui/PagedRows";
import { StatusView } from "../components/ui/StatusView";
import { useNotices } from "../hooks/useNotices";

export default function NoticesRoute() {
  const { query, isNew } = useNotices();
  return (
    <Page title="Notices">
      <PagedRows
        query={query}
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
      />
    </Page>
  );
}
