import { useEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { column, step } from "../../design/sizes";
import { rememberFocus } from "../../services/browser";
import { goBack } from "../../services/navigation";
import { RoundButton } from "./Button";
import { Across, Down } from "./Flow";
import { PageTitle } from "./PageTitle";
import { Text } from "./Text";

// A screen above the tabs.
export function Page({ title, subtitle, action, onBack = goBack, children }) {
  const insets = useSafeAreaInsets();
  const [giveFocusBack] = useState(rememberFocus);
  useEffect(() => giveFocusBack, [giveFocusBack]);

  return (
    <View role="main" style={[styles.page, { paddingBottom: insets.bottom }]}>
      <PageTitle title={title} />
      <Across gap={1} style={styles.header}>
        <RoundButton icon="back" label="Back" onPress={onBack} />
        <Down grow>
          <Text kind="lead" heading={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text kind="option" tone="inkSoft" lines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Down>
        {action}
      </Across>
      {children}
    </View>
  );
}

// `plain` is for a page with no control to tab to, which a keyboard must still be able to scroll.
export function PageBody({ plain, flush, inert, children }) {
  return (
    <ScrollView
      tabIndex={plain ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.body,
        flush && styles.flush,
        inert && styles.inert,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    ...column,
    minHeight: step(16),
    paddingLeft: step(2),
    paddingVertical: step(2),
  },
  body: {
    ...column,
    gap: step(5),
    paddingBottom: step(6),
    paddingTop: step(2),
  },
  flush: { paddingTop: 0 },
  inert: { pointerEvents: "none" },
});
