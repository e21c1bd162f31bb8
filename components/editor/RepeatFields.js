import { useWatch } from "react-hook-form";
import { weekdayOf } from "../../rules/days";
import { WEEKDAY_NAMES } from "../../rules/wording/dates";
import { REPEAT_NAMES } from "../../rules/wording/tasks";
import { firstWeekday } from "../../services/firstWeekday";
import { Chip } from "../ui/Chip";
import { ChoiceField } from "../ui/Field";
import { Across } from "../ui/Flow";
import { Segments } from "../ui/Segments";

const REPEAT_OPTIONS = Object.entries(REPEAT_NAMES).map(([value, title]) => ({
  value,
  title,
}));
const MONTHLY_HINT =
  "On the day of the month that it starts, or the last day of a shorter month.";

function Weekdays({ label, value, onChange }) {
  const first = firstWeekday();
  const week = WEEKDAY_NAMES.map((_, offset) => (first + offset) % 7);
  return (
    <Across role="group" aria-label={label} gap={1} wrap>
      {week.map((day) => (
        <Chip
          key={day}
          compact
          role="checkbox"
          title={WEEKDAY_NAMES[day].slice(0, 3)}
          label={WEEKDAY_NAMES[day]}
          chosen={value.includes(day)}
          onPress={() =>
            onChange(
              value.includes(day)
                ? value.filter((other) => other !== day)
                : [...value, day].sort(),
            )
          }
        />
      ))}
    </Across>
  );
}

export function RepeatFields({ form, today }) {
  const repeat = useWatch({ control: form.control, name: "repeat" });

  function suggestWeekday(chosen) {
    const { repeatDays, dueDate } = form.getValues();
    const start = dueDate || today;
    if (chosen === "weekly" && repeatDays.length === 0 && start)
      form.setValue("repeatDays", [weekdayOf(start)]);
  }

  return (
    <>
      <ChoiceField
        form={form}
        name="repeat"
        label="Repeat"
        hint={repeat === "monthly" && MONTHLY_HINT}
        as={Segments}
        options={REPEAT_OPTIONS}
        onChosen={suggestWeekday}
      />
      {repeat === "weekly" && (
        <ChoiceField
          form={form}
          name="repeatDays"
          label="On these days"
          as={Weekdays}
        />
      )}
    </>
  );
}
