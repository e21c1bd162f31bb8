import { usePalette } from "../../context/palette";
import { corners, step } from "../../design/sizes";
import { textKinds } from "../../design/type";
import { FIRST_DAY, LAST_DAY } from "../../rules/fields";

export function DayPicker({ label, value, onChange }) {
  const palette = usePalette();

  // A half-typed date reads as empty. Passing "" on gets it an error instead of a silent "No date".
  function read({ target }) {
    onChange(target.value || (target.validity.badInput ? "" : null));
  }

  return (
    <input
      type="date"
      aria-label={label}
      min={FIRST_DAY}
      max={LAST_DAY}
      value={value ?? ""}
      onChange={read}
      onBlur={read}
      style={{
        background: palette.card,
        border: `1px solid ${palette.outline}`,
        borderRadius: corners.control,
        boxSizing: "border-box",
        color: palette.ink,
        font: `${textKinds.row.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
        minHeight: step(12),
        outlineColor: palette.ink,
        padding: `0 ${step(4)}px`,
        width: "100%",
      }}
    />
  );
}
