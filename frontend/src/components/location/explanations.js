import { Platform } from "react-native";

export const PURPOSES = {
  tracking: {
    why: "Your location measures the distance as you drive. Nothing is sent: the route stays on this device unless you share the trip.",
    manualLabel: "Type the distance instead",
  },
  prices: {
    why: "Your location finds the stations near you. One position, rounded to about 1 km, goes to the app's own server, which neither logs nor stores it.",
    manualLabel: "Type the price instead",
  },
};

const inBrowser =
  "Select the icon at the left of the address bar, set Location to Allow, then come back here.";

/**
 * For each state: its `status` in Settings, its explanation, and its ways forward. `askLabel`
 * names the button that prompts, and `hasSettings` offers the system's settings where they open.
 */
export const EXPLANATIONS = {
  granted: { status: "Allowed while in use" },
  notAsked: {
    status: "Not asked yet",
    title: "Use your location?",
    askLabel: "Continue",
    isBeforePrompt: true,
  },
  expired: {
    status: "Will ask again",
    title: "Your permission has run out",
    message: "Location was allowed for one time only, or has since been reset.",
    askLabel: "Ask again",
    isBeforePrompt: true,
  },
  denied: {
    status: "Not allowed",
    title: "Location was not allowed",
    message: "You can be asked again, or go on without it.",
    askLabel: "Ask again",
    isBeforePrompt: true,
  },
  blocked: {
    status: "Blocked",
    title: "Location is blocked",
    message: Platform.select({
      ios: "In Settings, choose Location, then While Using the App.",
      android: "In Settings, choose Permissions, Location, then Allow only while using the app.",
      web: `Your browser blocks location for this site. ${inBrowser}`,
    }),
    // After "Ask every time" is chosen in Android's Settings, only asking shows that it may ask.
    askLabel: Platform.OS === "ios" ? undefined : "Try again",
    hasSettings: true,
    isBeforePrompt: true,
  },
  servicesOff: {
    status: "Off on this device",
    title: "Location is switched off",
    message: Platform.select({
      ios: "Go to the top of Settings, choose Privacy & Security, and turn on Location Services.",
      android: "Turn on Use location in Settings, or Location in the quick settings.",
      web: "This site is allowed, but your browser is not. Turn on location for it in your device's privacy settings.",
    }),
    askLabel: Platform.OS === "web" ? "Try again" : undefined,
    hasSettings: true,
  },
  approximate: {
    status: "Approximate only",
    title: "Tracking needs your precise location",
    message: `An approximate location will do for prices, but cannot measure a drive. ${Platform.select(
      {
        ios: "In Settings, choose Location and turn on Precise Location.",
        default: "In Settings, choose Permissions, Location, and turn on Use precise location.",
      },
    )}`,
    // Only Android has a prompt for going from approximate to precise.
    askLabel: Platform.OS === "android" ? "Ask again" : undefined,
    hasSettings: true,
    isBeforePrompt: true,
  },
  insecure: {
    status: "Not available",
    title: "Location needs a secure address",
    message:
      "This page came over plain http, and browsers give a location only to https pages and localhost. Open the app at its https address.",
  },
  unavailable: {
    status: "Not available",
    title: "Location is not available",
    message: "This device or browser offers no location to the app.",
  },
  noFix: {
    title: "Your position was not found",
    message: "No position came in time. It is easier to find outdoors or near a window.",
    askLabel: "Try again",
  },
};
