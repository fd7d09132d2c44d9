module.exports = {
  dependencies: {
    // iOS has no call log; the library's iOS module is empty.
    'react-native-call-log': { platforms: { ios: null } },
  },
};
