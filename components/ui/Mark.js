import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { usePalette } from "../../context/palette";
import { BRAND_GOLD } from "../../design/colors";

// The paths of assets/mark.svg.
const HEARTH = "M15 82V41L48 14l33 27v41";
const STAR =
  "M48 41 53.1 51 64.2 52.7 56.2 60.7 58 71.8 48 66.6 38 71.8 39.8 60.7 31.8 52.7 42.9 51Z";

export function Mark({ size }) {
  const { ink } = usePalette();
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 96 96"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={HEARTH} fill="none" stroke={ink} strokeWidth={8} />
        <Path d={STAR} fill={BRAND_GOLD} stroke={BRAND_GOLD} strokeWidth={5} />
      </Svg>
    </View>
  );
}
