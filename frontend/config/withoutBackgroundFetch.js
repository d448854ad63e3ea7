const { withInfoPlist } = require("expo/config-plugins");

/** expo-task-manager always declares iOS's "fetch" background mode, which the app does not use. */
module.exports = (config) =>
  withInfoPlist(config, (next) => {
    const modes = next.modResults.UIBackgroundModes ?? [];
    next.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return next;
  });
