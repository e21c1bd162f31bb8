import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import {
  TAB_BAR_HEIGHT,
  TOUCH_SIZE,
  column,
  corners,
  step,
} from "../../design/sizes";
import { useActiveSpaceId } from "../../hooks/useSpaces";
import { openNewTask } from "../../services/navigation";
import { RoundButton } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

// Four labels must share the narrowest phone.
const MAX_LABEL_SCALE = 1.3;

// "+" sits in the bar, where it is always in reach and never covers a tick.
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const space = useActiveSpaceId();
  return (
    <View
      role="navigation"
      testID="tab-bar"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { title, icon } = descriptors[key].options;
          const chosen = index === state.index;
          const tone = chosen ? "ink" : "inkSoft";
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={chosen}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, index === 1 && styles.beforeAdd]}
            >
              {chosen && <View style={styles.marker} />}
              <Icon name={icon} size={22} tone={tone} />
              <Text
                kind="caption"
                tone={tone}
                lines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.add}>
        <RoundButton
          kind="primary"
          icon="add"
          label="New task"
          onPress={() => openNewTask({ space })}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    backgroundColor: palette.page,
    borderTopColor: palette.line,
    borderTopWidth: 1,
  },
  tabs: { ...column, flexDirection: "row", paddingHorizontal: 0 },
  tab: {
    alignItems: "center",
    flex: 1,
    gap: 2,
    justifyContent: "center",
    minHeight: TAB_BAR_HEIGHT,
  },
  beforeAdd: { marginRight: step(13) },
  marker: {
    backgroundColor: palette.ink,
    borderRadius: corners.round,
    height: 2,
    position: "absolute",
    top: 0,
    width: step(5),
  },
  label: { fontSize: 11, fontWeight: "500" },
  add: {
    alignSelf: "center",
    position: "absolute",
    top: (TAB_BAR_HEIGHT - TOUCH_SIZE) / 2,
  },
}));
