import { useWatch } from "react-hook-form";
import { shiftDay } from "../../rules/days";
import { Chips } from "../ui/Chip";
import { DayPicker } from "../ui/DayPicker";
import { ChoiceField } from "../ui/Field";

function DayChoice({ today, ...field }) {
  const options = [
    { value: null, title: "No date" },
    { value: today, title: "Today" },
    { value: shiftDay(today, 1), title: "Tomorrow" },
  ];
  return (
    <>
      <Chips {...field} label="Quick dates" options={options} />
      <DayPicker {...field} today={today} />
    </>
  );
}

export function DueDateField({ form, today }) {
  const repeats =
    useWatch({ control: form.control, name: "repeat" }) !== "none";
  return (
    <ChoiceField
      form={form}
      name="dueDate"
      label={repeats ? "Starts" : "Due date"}
      hint={repeats && "With no date, it starts on the day it's added."}
      as={DayChoice}
      today={today}
    />
  );
}
