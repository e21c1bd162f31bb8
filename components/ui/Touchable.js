import { useId } from "react";
import { Pressable, StyleSheet } from "react-native";
import { firstHalfOfDoubleTap } from "../../services/doubleTap";

export function Touchable({
  role = "button",
  label,
  style,
  onPress,
  disabled,
  ...rest
}) {
  const id = useId();

  // A double tap must neither fall through to what its first half opened, nor switch a thing back.
  function press(event) {
    const first = firstHalfOfDoubleTap(event, id);
    if (!first || (first === id && role === "button")) onPress();
  }

  // In a browser only buttons answer to Space by themselves.
  function pressOnSpace(event) {
    if (event.key !== " " || event.repeat || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onKeyDown={role === "button" ? undefined : pressOnSpace}
      onPress={press}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
