import { Pressable, StyleSheet } from "react-native";

export function Touchable({
  role = "button",
  label,
  style,
  onPress,
  disabled,
  ...rest
}) {
  // In a browser only buttons answer to Space by themselves.
  function pressOnSpace(event) {
    if (event.key !== " " || event.repeat || disabled) return;
    event.preventDefault();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onKeyDown={role === "button" ? undefined : pressOnSpace}
      onPress={onPress}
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
