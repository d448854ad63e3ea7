import { button, field, heading, makeTrip, openTab, visibleText } from "./support/app.js";
import {
  allowLocation,
  blockLocation,
  importMadridPrices,
  locationCalls,
  openAsPro,
  openNearbyPrices,
  setUpDrive,
  watchLocationUse,
} from "./support/driving.js";
import { expect, test } from "./support/fixtures.js";

test("Acceptance 11: Location denied", async ({ page }) => {
  const requests = [];
  page.on("request", (request) => requests.push(request.url()));
  await blockLocation(page);
  await openAsPro(page);
  await openNearbyPrices(page);

  await expect(heading(page, "Location is blocked")).toBeVisible();
  await expect(visibleText(page, /address bar, set Location to Allow/)).toBeVisible();
  await button(page, "Try again").click();
  await button(page, "Type the price instead").click();
  await expect(field(page, "Consumption")).toHaveValue("6");
  expect(requests.filter((url) => url.includes("/prices/nearby"))).toEqual([]);
});

test("planning and saving a trip never touches location", async ({ page }) => {
  await watchLocationUse(page);
  await allowLocation(page);
  await makeTrip(page);
  expect(await locationCalls(page)).toEqual([]);
});

test("Settings shows the state without asking", async ({ page }) => {
  await openAsPro(page);
  await openTab(page, "Settings");
  await expect(visibleText(page, "Not asked yet")).toBeVisible();
  expect(new Set(await locationCalls(page))).toEqual(new Set(["query"]));
});

test("says why before the browser's prompt, and Not now keeps the setup", async ({ page }) => {
  await openAsPro(page);
  await setUpDrive(page);
  await button(page, "Start drive").click();
  await expect(visibleText(page, /Nothing is sent/)).toBeVisible();
  await button(page, "Not now").click();
  await expect(field(page, "Name 3")).toHaveValue("Ben");
  expect(new Set(await locationCalls(page))).toEqual(new Set(["query"]));

  await button(page, "Start drive").click();
  await expect(button(page, "Continue")).toBeVisible();
  await allowLocation(page);
  await button(page, "Continue").click();
  await expect(button(page, "Pause")).toBeVisible();
});

test("coming back from the browser's settings goes on by itself", async ({ page, backend }) => {
  await importMadridPrices(backend);
  await blockLocation(page);
  await openAsPro(page);
  await openNearbyPrices(page);
  await expect(heading(page, "Location is blocked")).toBeVisible();
  await allowLocation(page);
  await page.evaluate(() => window.dispatchEvent(new Event("focus")));
  await expect(heading(page, "Petrol, per litre")).toBeVisible();
});

test("names an insecure address as the cause", async ({ page }) => {
  // The test's backend is on localhost, which browsers always trust.
  await page.addInitScript(() =>
    Object.defineProperty(window, "isSecureContext", { value: false }),
  );
  await openAsPro(page);
  await setUpDrive(page);
  await button(page, "Start drive").click();
  await expect(heading(page, "Location needs a secure address")).toBeVisible();
  await button(page, "Type the distance instead").click();
  await expect(field(page, "Distance")).toBeVisible();
});
