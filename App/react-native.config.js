const { existsSync } = require('node:fs');

const hasFirebase = existsSync(`${__dirname}/ios/GoogleService-Info.plist`);

module.exports = {
  dependencies: hasFirebase
    ? {}
    : {
        // Its build phase uploads symbols, and fails the build without a Firebase project.
        '@react-native-firebase/crashlytics': {
          platforms: { ios: { scriptPhases: [] } },
        },
      },
};
