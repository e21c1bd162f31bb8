import { useQuery } from "@tanstack/react-query";
import { useAccount } from "../../context/account";
import { useGroupUpdate } from "../../hooks/useGroupForms";
import { zoneName, zoneOffset } from "../../rules/wording/dates";
import { dotted } from "../../rules/wording/numbers";
import { closeOverlay, showOverlay } from "../../storage/overlay";
import { ConfirmDialog } from "../ui/Dialog";
import { Loaded } from "../ui/Loaded";
import { ChoiceRow } from "../ui/Row";
import { Sheet, SheetRows } from "../ui/Sheet";
import { useSearchBox } from "../ui/useSearchBox";

export function TimezoneSheet({ group }) {
  const { queries } = useAccount();
  const query = useQuery(queries.timezones());
  const update = useGroupUpdate(group.id);
  const { found, box } = useSearchBox(query.data?.timezones ?? [], {
    label: "Search by city or country",
    textOf: ({ id, country, cities }) => `${id} ${country} ${cities}`,
  });

  function choose(timezone) {
    if (timezone === group.timezone) return closeOverlay();
    return showOverlay(
      <ConfirmDialog
        title={`Use ${zoneName(timezone)} time?`}
        message={`Days and months in ${group.name} will end at midnight there. Stars already earned stay where they are.`}
        confirmTitle="Change timezone"
        write={() => update({ timezone })}
      />,
    );
  }

  return (
    <Sheet
      title="Timezone"
      subtitle={`Now on ${zoneName(group.timezone)} time`}
      header={box}
    >
      <Loaded query={query}>
        {() => (
          <SheetRows
            data={found}
            renderRow={({ id, country, offsetMinutes }) => (
              <ChoiceRow
                title={zoneName(id)}
                caption={dotted(country, zoneOffset(offsetMinutes))}
                chosen={id === group.timezone}
                onPress={() => choose(id)}
              />
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
