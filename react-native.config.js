import { firebaseFiles } from "./firebase.config.js";

// Crashlytics adds a build step that needs the Firebase file, so without one it stays unlinked.
const platforms = {
  ...(!firebaseFiles.ios && { ios: null }),
  ...(!firebaseFiles.android && { android: null }),
};

export default {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
  },
};
