import { memo } from "react";
import { View } from "react-native";
import { Circle, Svg, Text as SvgText } from "react-native-svg";
import { themedStyles, usePalette } from "../../context/palette";
import { corners } from "../../design/sizes";
import { initialOf } from "../../rules/wording/people";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const Avatar = memo(function Avatar({ person, size = 36 }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <Circle
          cx={18}
          cy={18}
          r={18}
          fill={person.avatarColor ?? palette.outline}
        />
        <SvgText
          x={18}
          y={23.5}
          fill={palette.onAvatar}
          fontFamily={FONT}
          fontSize={16}
          fontWeight="600"
          textAnchor="middle"
        >
          {initialOf(person.displayName)}
        </SvgText>
      </Svg>
    </View>
  );
});

// Stands where an avatar would, for what is not a person.
export function Emblem({ emoji, icon, size = 36, golden }) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.emblem,
        golden && styles.golden,
        { height: size, width: size },
      ]}
    >
      {emoji ? (
        <Text
          allowFontScaling={false}
          style={{ fontSize: size / 2, lineHeight: size * 0.7 }}
        >
          {emoji}
        </Text>
      ) : (
        <Icon name={icon} size={size / 2} tone={golden ? "goldInk" : "ink"} />
      )}
    </View>
  );
}

// Phones draw SVG text in the system font; a browser would fall back to a serif.
const FONT =
  process.env.EXPO_OS === "web"
    ? "-apple-system, Roboto, Arial, sans-serif"
    : undefined;

const useStyles = themedStyles((palette) => ({
  emblem: {
    alignItems: "center",
    backgroundColor: palette.well,
    borderRadius: corners.round,
    justifyContent: "center",
  },
  golden: { backgroundColor: palette.goldWash },
}));
