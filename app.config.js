import { firebaseFiles } from "./firebase.config.js";

const APP_ID = "app.hearthstar";
const LIGHT_GROUND = "#F7F6F3";
const DARK_GROUND = "#111110";

const FIREBASE_PLUGINS = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  // Firebase's iOS SDK comes through Swift Package Manager, which needs dynamic frameworks.
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

// Expo fills `config.version` in from package.json.
export default function appConfig({ config }) {
  return {
    name: "Hearthstar",
    slug: "hearthstar",
    version: config.version,
    scheme: "hearthstar",
    platforms: ["ios", "android", "web"],
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      googleServicesFile: firebaseFiles.ios,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      googleServicesFile: firebaseFiles.android,
      // A backup would carry the session token off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon-monochrome.png",
        backgroundColor: DARK_GROUND,
      },
    },
    web: { output: "single", favicon: "./assets/favicon.png" },
    // Set here because the router plugin's options do not reach the web build.
    extra: { router: { sitemap: false } },
    plugins: [
      "expo-router",
      "expo-localization",
      "@react-native-community/datetimepicker",
      [
        "expo-splash-screen",
        {
          image: "./assets/splash-light.png",
          imageWidth: 140,
          backgroundColor: LIGHT_GROUND,
          dark: {
            image: "./assets/splash-dark.png",
            backgroundColor: DARK_GROUND,
          },
        },
      ],
      ...(firebaseFiles.ios || firebaseFiles.android ? FIREBASE_PLUGINS : []),
    ],
  };
}
