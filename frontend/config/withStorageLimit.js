const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises the most that AsyncStorage holds on Android from its 6 MB. No space is taken in advance. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return gradle;
  });
