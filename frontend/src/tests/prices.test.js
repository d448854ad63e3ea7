import { findTitle, openNearbyPrices } from "./support/locationSteps";

import { screen } from "@testing-library/react-native";
import { HttpResponse, http } from "msw";

import { makeStore } from "../store";
import { changeSettings } from "../store/settingsSlice";
import { backend, goOffline, goOnline, url } from "./support/backend";
import { nativeCalls, nativeLocation, phone } from "./support/locationPhone";
import { findField, press } from "./support/renderApp";

const setSettings = (changes) => makeStore().dispatch(changeSettings(changes));

beforeEach(() => {
  phone.permission = "precise";
});

test("a tap fills in the price in the user's unit", async () => {
  await setSettings({ fuelPriceUnit: "GAL_US", distanceUnit: "mi" });
  await openNearbyPrices();
  await screen.findByText(/^1\.5 mi away · .*20\d\d · MITECO$/);
  await press(/Harbour Road/);
  expect(await findField("Price")).toHaveDisplayValue("6.81");
});

test("a price is never put into a trip in another currency", async () => {
  await setSettings({ currency: "GBP" });
  await openNearbyPrices();
  await screen.findByText(/in EUR and this trip is in GBP/);
  expect(screen.getByText("€1.799")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Harbour Road/ })).toBeNull();
});

test("an electric car is told so without any use of location", async () => {
  await openNearbyPrices("Electric");
  await findTitle("Not available here");
  expect(nativeCalls()).toEqual([]);
});

test.each([
  ["unsupported", "Not available here"],
  ["stale", "No recent prices"],
])("%s coverage says %s", async (coverage, title) => {
  const headers = { "Price-Coverage": coverage };
  backend.use(http.get(url("/prices/nearby"), () => HttpResponse.json([], { headers })));
  await openNearbyPrices();
  expect(await findTitle(title)).toBeVisible();
});

test("Retry asks the backend again, and takes no second fix", async () => {
  goOffline();
  await openNearbyPrices();
  await screen.findByText(/No connection/);
  goOnline();
  await press("Retry");
  await screen.findByText("Harbour Road");
  expect(nativeLocation.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});
