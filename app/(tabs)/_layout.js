import { Tabs } from "expo-router/js-tabs";
import { Celebrations } from "../../components/board/Celebrations";
import { TabBar } from "../../components/frame/TabBar";

export default function TabsLayout() {
  return (
    <>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="index" options={{ title: "Today", icon: "today" }} />
        <Tabs.Screen
          name="leaderboard"
          options={{ title: "Leaderboard", icon: "leaderboard" }}
        />
        <Tabs.Screen
          name="progress"
          options={{ title: "Progress", icon: "progress" }}
        />
        <Tabs.Screen
          name="profile"
          options={{ title: "Profile", icon: "profile" }}
        />
      </Tabs>
      <Celebrations />
    </>
  );
}
