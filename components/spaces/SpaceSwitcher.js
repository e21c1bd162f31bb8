import { router } from "expo-router";
import { useActiveSpaceId, useSpacesQuery } from "../../hooks/useSpaces";
import { PERSONAL } from "../../rules/spaces";
import { sum } from "../../rules/sum";
import { counted, dotted, ordinal } from "../../rules/wording/numbers";
import { ROLE_NAMES } from "../../rules/wording/people";
import { afterClosing } from "../../storage/overlay";
import { setActiveSpace } from "../../storage/preferences";
import { ActionBar } from "../ui/ActionBar";
import { Emblem } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { CountBadge } from "../ui/CountBadge";
import { Across } from "../ui/Flow";
import { Loaded } from "../ui/Loaded";
import { ChoiceRow, Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Sheet, SheetRows } from "../ui/Sheet";
import { useSearchBox } from "../ui/useSearchBox";

const go = (path) => afterClosing(() => router.navigate(path));
const waiting = (count = 0) => `${counted(count, "task")} waiting`;

function SpaceRow({ space, chosen }) {
  const { id, name, emoji, role, rank, memberCount, dueCount } = space;
  const caption =
    id === PERSONAL
      ? "Just you"
      : dotted(ROLE_NAMES[role], rank && `${ordinal(rank)} of ${memberCount}`);
  return (
    <ChoiceRow
      title={name}
      caption={caption}
      label={`${name}, ${caption}, ${waiting(dueCount)}`}
      leading={<Emblem emoji={emoji} />}
      trailing={<CountBadge count={dueCount} />}
      chosen={chosen}
      onPress={afterClosing(() => setActiveSpace(id))}
    />
  );
}

function MyDayRow({ spaces }) {
  const dueCount = sum(spaces.map((space) => space.dueCount ?? 0));
  return (
    <RowGroup>
      <Row
        title="My day"
        caption="Due for you in every space"
        label={`My day, ${waiting(dueCount)}`}
        leading={<Emblem icon="myDay" />}
        trailing={<CountBadge count={dueCount} />}
        onPress={go("/my-day")}
      />
    </RowGroup>
  );
}

export function SpaceSwitcher() {
  const query = useSpacesQuery();
  const spaces = query.data?.spaces ?? [];
  const activeId = useActiveSpaceId();
  const { found, box } = useSearchBox(spaces, {
    label: "Search spaces",
    textOf: ({ name }) => name,
  });

  return (
    <Sheet
      title="Your spaces"
      rows={query.data && spaces.length + 2.6}
      header={box}
    >
      <Loaded query={query}>
        {() => (
          <SheetRows
            data={found}
            header={<MyDayRow spaces={spaces} />}
            renderRow={(space) => (
              <SpaceRow space={space} chosen={space.id === activeId} />
            )}
          />
        )}
      </Loaded>
      <ActionBar>
        <Across gap={2} wrap>
          <Button
            grow
            kind="secondary"
            title="Create group"
            onPress={go("/groups/new")}
          />
          <Button
            grow
            kind="secondary"
            title="Join group"
            onPress={go("/join")}
          />
        </Across>
      </ActionBar>
    </Sheet>
  );
}
