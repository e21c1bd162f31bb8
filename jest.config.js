import expoPreset from "jest-expo/jest-preset.js";

const SOURCE = "\\.[jt]sx?$";
const [transformer, babelOptions] = expoPreset.transform[SOURCE];

// These hand React Native their ES modules, which Jest must compile as Metro does.
const ES_PACKAGES = "lucide-react-native|uuid";
const [compiledPackages, ...neverCompiled] = expoPreset.transformIgnorePatterns;

function project(platform) {
  // The platform presets drop Expo's default Babel options, which stand in for a babel.config.js.
  const babel = [
    transformer,
    { ...babelOptions, caller: { ...babelOptions.caller, platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/screens"],
    testMatch: ["**/*.test.js"],
    transform: { [SOURCE]: babel, "\\.mjs$": babel },
    transformIgnorePatterns: [
      compiledPackages.replace("(?!(", `(?!(${ES_PACKAGES}|`),
      ...neverCompiled,
    ],
    setupFilesAfterEnv: ["<rootDir>/test/screens/support/setup.js"],
  };
}

export default {
  projects: [project("ios"), project("android")],
  maxWorkers: 2,
  // A file's first test also loads the app, and on a cold cache compiles it.
  testTimeout: 180_000,
};
