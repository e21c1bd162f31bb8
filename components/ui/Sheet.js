import BottomSheet, { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useMemo } from "react";
import { View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../context/palette";
import { durations } from "../../design/motion";
import { ROW_HEIGHT, column, corners, step } from "../../design/sizes";
import { closeOverlay } from "../../storage/overlay";
import { RoundButton } from "./Button";
import { Across, Down } from "./Flow";
import { RowList } from "./List";
import { OverlayTitle, Scrim } from "./OverlayHost";
import { StatusView } from "./StatusView";
import { Text } from "./Text";

const SLIDE = { duration: durations.sheet };
const TITLE_HEIGHT = step(22);

// The library's own handle and background call themselves sliders.
function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

// `rows` is about how many rows tall its content is. Without it, the sheet is as tall as it can be.
export function Sheet({ title, subtitle, rows = Infinity, header, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, width, fontScale } = useWindowDimensions();
  const wanted = (TITLE_HEIGHT + rows * ROW_HEIGHT) * fontScale + insets.bottom;
  const snapPoints = useMemo(
    () => [wanted < height * 0.9 ? wanted : "90%"],
    [wanted, height],
  );

  return (
    <>
      <Scrim />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        backgroundComponent={Background}
        handleComponent={Handle}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={closeOverlay}
        snapPoints={snapPoints}
        topInset={insets.top}
        style={{ marginHorizontal: Math.max(0, (width - column.maxWidth) / 2) }}
      >
        <Down grow style={{ paddingBottom: insets.bottom }}>
          <Down gap={3} style={styles.header}>
            <Across gap={2} style={styles.titleRow}>
              <Down grow>
                <OverlayTitle>{title}</OverlayTitle>
                {subtitle ? (
                  <Text kind="option" tone="inkSoft" lines={1}>
                    {subtitle}
                  </Text>
                ) : null}
              </Down>
              <RoundButton icon="close" label="Close" onPress={closeOverlay} />
            </Across>
            {header}
          </Down>
          {children}
        </Down>
      </BottomSheet>
    </>
  );
}

export function SheetRows(props) {
  return (
    <RowList
      as={BottomSheetFlatList}
      initialNumToRender={8}
      empty={
        <StatusView
          icon="search"
          title="No matches"
          message="Try fewer or other words."
        />
      }
      {...props}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  background: {
    backgroundColor: palette.page,
    borderColor: palette.line,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    borderTopWidth: 1,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    backgroundColor: palette.outline,
    borderRadius: corners.round,
    height: step(1),
    marginVertical: step(2),
    width: step(9),
  },
  header: { ...column, paddingBottom: step(3) },
  titleRow: { marginRight: -step(2) },
}));
