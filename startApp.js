import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import Head from "expo-router/head";
import { preventAutoHideAsync } from "expo-splash-screen";
import { ServicesContext } from "./context/services";
import { prepareBrowser } from "./services/browser";

const routes = require.context("./app");

export function startApp(services) {
  preventAutoHideAsync();
  prepareBrowser();
  registerRootComponent(function Hearthstar() {
    return (
      <ServicesContext value={services}>
        <Head.Provider>
          <ExpoRoot context={routes} />
        </Head.Provider>
      </ServicesContext>
    );
  });
}
