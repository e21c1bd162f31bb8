import { useRoute } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import { StyleSheet, View } from "react-native";
import { SpaceHeader } from "../spaces/SpaceHeader";
import { PageTitle } from "../ui/PageTitle";

// A tab that is out of sight is unmounted, so it neither fetches nor redraws, unless it `staysMounted`.
export function TabPage({ title, subtitle = title, staysMounted, children }) {
  const { key } = useRoute();
  const isChosen = useNavigationState(
    (tabs) => tabs.routes[tabs.index].key === key,
  );
  if (!isChosen && !staysMounted) return null;
  return (
    <View role="main" style={isChosen ? styles.page : styles.hidden}>
      <PageTitle title={title} />
      <SpaceHeader subtitle={subtitle} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hidden: { display: "none" },
});
