import { FlatList, ScrollView, StyleSheet } from "react-native";
import { column, step } from "../../design/sizes";
import { RowSlice } from "./RowGroup";

// In a browser, a list under another screen reports that it is at its top, and would drop the rows in view.
function renderScroller({ onScroll, ...rest }) {
  return (
    <ScrollView
      {...rest}
      onScroll={(event) =>
        event.nativeEvent.layoutMeasurement.height > 0 && onScroll(event)
      }
    />
  );
}

function PageList(props) {
  return <FlatList renderScrollComponent={renderScroller} {...props} />;
}

// A virtualised list in the page's column.
export function List({
  as: Scroller = PageList,
  header,
  footer,
  empty,
  ...rest
}) {
  return (
    <Scroller
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}

// The same, with its rows joined into one card.
export function RowList({ data, renderRow, ...rest }) {
  return (
    <List
      data={data}
      ListHeaderComponentStyle={styles.header}
      initialNumToRender={12}
      renderItem={({ item, index }) => (
        <RowSlice index={index} count={data.length}>
          {renderRow(item)}
        </RowSlice>
      )}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...column, paddingBottom: step(4) },
  header: { paddingBottom: step(2) },
  footer: { paddingTop: step(5) },
});
