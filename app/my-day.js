import { ListHeading } from "../components/tasks/ListHeading";
import { TaskRow } from "../components/tasks/TaskRow";
import { BackToToday } from "../components/ui/BackToToday";
import { List } from "../components/ui/List";
import { Loaded } from "../components/ui/Loaded";
import { Page } from "../components/ui/Page";
import { Ring } from "../components/ui/Ring";
import { StatusView } from "../components/ui/StatusView";
import { useMyDay } from "../hooks/useMyDay";
import { spaceLabel } from "../hooks/useSpaces";
import { dayHeading } from "../rules/wording/dates";
import { counted } from "../rules/wording/numbers";

function renderItem({ item: { space, task } }) {
  if (task) return <TaskRow task={task} today={space.today} />;
  return (
    <ListHeading title={spaceLabel(space)} note={dayHeading(space.today)} />
  );
}

export default function MyDayRoute() {
  const { query, rows, done, total } = useMyDay();
  const left =
    done === total ? "All done" : `${counted(total - done, "task")} to go`;
  return (
    <Page
      title="My day"
      subtitle={total > 0 && left}
      action={<Ring done={done} total={total} />}
    >
      <Loaded query={query}>
        {() => (
          <List
            data={rows}
            renderItem={renderItem}
            empty={
              <StatusView
                icon="myDay"
                title="Your day is clear"
                message="Nothing is due for you in any of your spaces."
              >
                <BackToToday />
              </StatusView>
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
