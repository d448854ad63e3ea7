// Location is asked for while the app is in use, and never "Always".
const USAGE =
  "Your location measures a drive that you start, and finds fuel prices near you when you ask. " +
  "A drive stays on this phone. For prices, one position rounded to about 1 km goes to the app's server.";

module.exports = {
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission: USAGE,
        // Unless they are false, the plugin adds texts of its own for these.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        // These two keep a started drive recording while the phone is locked.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    "./config/withoutBackgroundFetch",
  ],
  android: {
    // expo-task-manager delivers each fix as a persisted job, which Android refuses without this.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: ["android.permission.ACCESS_BACKGROUND_LOCATION"],
  },
};
