import { useQuery } from "@tanstack/react-query";
import { useAccount } from "../../context/account";
import { useBoardQuery } from "../../hooks/useBoard";
import { usePrizeForm } from "../../hooks/usePrizeForm";
import { prizeMonths } from "../../rules/months";
import { monthName } from "../../rules/wording/dates";
import { ChoiceField, TextField } from "../ui/Field";
import { Form } from "../ui/Form";
import { Loaded } from "../ui/Loaded";
import { Segments } from "../ui/Segments";

function PrizeForm(props) {
  const { form, showMonth } = usePrizeForm(props);
  const options = props.months.map((month) => ({
    value: month,
    title: monthName(month),
  }));
  return (
    <Form form={form}>
      <ChoiceField
        form={form}
        name="month"
        label="Month"
        as={Segments}
        options={options}
        onChosen={showMonth}
      />
      <TextField
        form={form}
        name="prize"
        label="Prize"
        placeholder="Winner picks the film"
        hint="It goes to whoever has the most stars when the month ends."
        autoFocus
      />
      <TextField
        form={form}
        name="goalStars"
        label="Goal"
        placeholder="Optional"
        hint="Stars for the whole group to reach together."
        inputMode="numeric"
      />
    </Form>
  );
}

export function PrizeEditor({ groupId }) {
  const { queries } = useAccount();
  const { data, isFetched } = useQuery(queries.prizes(groupId));
  const boardQuery = useBoardQuery(groupId);
  // Offline, the board last seen knows this month's prize.
  return (
    <Loaded query={isFetched ? boardQuery : {}}>
      {(board) => (
        <PrizeForm
          groupId={groupId}
          prizes={data?.prizes ?? [board]}
          months={prizeMonths(board.currentMonth)}
        />
      )}
    </Loaded>
  );
}
