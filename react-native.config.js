module.exports = {
  dependencies: {
    // Each platform signs in with its own account provider.
    '@invertase/react-native-apple-authentication': {
      platforms: {android: null},
    },
    '@react-native-google-signin/google-signin': {platforms: {ios: null}},
    // The library's build phase fails without Firebase credentials; ios/prepare-release.sh runs it in release builds.
    '@react-native-firebase/crashlytics': {
      platforms: {ios: {scriptPhases: []}},
    },
  },
};
