import { expectRecording, findTitle, openNearbyPrices, setUpDrive } from "./support/locationSteps";

import { act, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { Platform } from "react-native";

import { readAccess, readRoughPosition } from "../services/location";
import { backend } from "./support/backend";
import {
  isLocationOn,
  nativeCalls,
  nativeLocation,
  phone,
  returnToApp,
} from "./support/locationPhone";
import { findField, makeTrip, press, renderApp } from "./support/renderApp";

jest.mock("expo-linking", () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

const isIos = Platform.OS === "ios";
const PROMPT = "requestForegroundPermissionsAsync";
const READS = ["hasServicesEnabledAsync", "getForegroundPermissionsAsync"];

const priceRequests = [];
backend.events.on("request:start", ({ request }) => {
  if (request.url.includes("/prices/")) priceRequests.push(request.url);
});

beforeEach(() => {
  priceRequests.length = 0;
  Linking.openSettings.mockClear();
});

async function letGrantLapse() {
  phone.permission = "precise";
  await readAccess();
  phone.permission = "lapsed";
}

const set = (changes) => () => Object.assign(phone, changes);
const STATES = [
  ["not asked", set({}), "Use your location?"],
  ["denied for good", set({ permission: "blocked" }), "Location is blocked"],
  ["services off", set({ permission: "precise", hasServices: false }), "Location is switched off"],
  ["one-time grant expired", letGrantLapse, "Your permission has run out"],
  // iOS never asks twice.
  ["denied once", set({ permission: "denied" }), isIos ? /blocked/ : "Location was not allowed"],
];

test("launching, planning and saving a trip make no location call", async () => {
  await renderApp();
  await makeTrip();
  expect(nativeCalls()).toEqual([]);
});

test("Settings shows the state, follows it, and never asks", async () => {
  await renderApp();
  await press("Settings", "tab");
  await screen.findByText("Not asked yet");
  phone.permission = "approximate";
  await act(returnToApp);
  await screen.findByText("Approximate only");
  expect(nativeCalls()).toEqual(READS);
});

describe.each(STATES)("%s", (_, arrange, title) => {
  test("is explained before a drive, which can be typed instead", async () => {
    await arrange();
    await setUpDrive();
    await press("Start drive");
    await findTitle(title);
    expect(screen.getByRole("button", { name: "Not now" })).toBeVisible();
    await press("Type the distance instead");
    await findField("Distance");
    expect(nativeCalls().filter((name) => !READS.includes(name))).toEqual([]);
  });

  test("is explained for prices, and never reaches the backend", async () => {
    await arrange();
    await openNearbyPrices();
    await findTitle(title);
    await press("Type the price instead");
    expect(await findField("Consumption")).toHaveDisplayValue("6");
    expect(nativeCalls()).not.toContain(PROMPT);
    expect(priceRequests).toEqual([]);
  });
});

test("the reason comes before the prompt, and allowing starts the drive", async () => {
  await setUpDrive();
  await press("Start drive");
  await screen.findByText(/Nothing is sent/);
  await press("Not now");
  expect(await findField("Name 2")).toHaveDisplayValue("Ben");
  expect(nativeCalls()).not.toContain(PROMPT);

  await press("Start drive");
  await press("Continue");
  await expectRecording();
});

test("a refusal is not asked about again, and is not taken for an expired grant", async () => {
  await letGrantLapse();
  phone.answer = "denied";
  await openNearbyPrices();
  await screen.findByText(/rounded to about 1 km/);
  await press("Ask again");
  await findTitle(isIos ? "Location is blocked" : "Location was not allowed");

  phone.answer = "precise";
  await act(returnToApp);
  expect(phone.permission).toBe("denied");
  expect(priceRequests).toEqual([]);
});

test("Open Settings opens them, and coming back goes on by itself", async () => {
  phone.permission = "blocked";
  await openNearbyPrices();
  await press("Open Settings");
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
  phone.permission = "precise";
  await act(returnToApp);
  await screen.findByText("Harbour Road");
  expect(isLocationOn()).toBe(false);
});

test("with services off, Android opens the location switch itself", async () => {
  phone.hasServices = false;
  await openNearbyPrices();
  await press("Open Settings");
  const [open, ...page] = isIos
    ? [Linking.openSettings]
    : [Linking.sendIntent, "android.settings.LOCATION_SOURCE_SETTINGS"];
  await waitFor(() => expect(open).toHaveBeenCalledWith(...page));
});

test("an approximate location will do for prices", async () => {
  phone.answer = "approximate";
  await openNearbyPrices();
  await press("Continue");
  await screen.findByText("Harbour Road");
  expect(priceRequests).toEqual([expect.stringContaining("?lat=40.42&lng=-3.70&fuel=petrol")]);
});

test("an approximate location will not do for a drive", async () => {
  phone.answer = "approximate";
  await setUpDrive();
  await press("Start drive");
  await press("Continue");
  await findTitle("Tracking needs your precise location");
  expect(isLocationOn()).toBe(false);

  phone.permission = "precise";
  await act(returnToApp);
  await expectRecording();
});

test("the wait for a position ends after 15 seconds", async () => {
  jest.useFakeTimers();
  nativeLocation.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const position = readRoughPosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await position).toBeNull();
});

test("no position offers another try, and the typed way", async () => {
  Object.assign(phone, { permission: "precise", hasFix: false });
  await openNearbyPrices();
  await findTitle("Your position was not found");
  expect(screen.getByRole("button", { name: "Type the price instead" })).toBeVisible();
  expect(priceRequests).toEqual([]);

  phone.hasFix = true;
  await press("Try again");
  await screen.findByText("Harbour Road");
});
