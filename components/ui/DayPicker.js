import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import { usePalette } from "../../context/palette";
import { dateToDay, dayToDate } from "../../rules/days";
import { FIRST_DAY, LAST_DAY } from "../../rules/fields";
import { fullDay } from "../../rules/wording/dates";
import { Button } from "./Button";

// Android's picker is a dialog of the system's; iOS draws its calendar in place.
export function DayPicker({ value, today, onChange }) {
  const palette = usePalette();
  const [unfolded, setUnfolded] = useState(false);
  const picker = {
    mode: "date",
    value: dayToDate(value ?? today),
    minimumDate: dayToDate(FIRST_DAY),
    maximumDate: dayToDate(LAST_DAY),
    onValueChange: (_event, date) => onChange(dateToDay(date)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === "android") DateTimePickerAndroid.open(picker);
    else setUnfolded(!unfolded);
  }

  return (
    <>
      <Button
        kind="secondary"
        icon="calendar"
        title={value ? fullDay(value) : "Pick a date"}
        onPress={open}
      />
      {unfolded && (
        <DateTimePicker
          {...picker}
          display="inline"
          accentColor={palette.ink}
          themeVariant={palette.scheme}
        />
      )}
    </>
  );
}
