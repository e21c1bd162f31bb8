import { Row } from "./Row";
import { SwitchLook } from "./SwitchLook";

// The whole row is the control.
export function SwitchRow({ title, caption, value, onChange }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={title}
      caption={caption}
      trailing={<SwitchLook on={value} />}
      onPress={() => onChange(!value)}
    />
  );
}
