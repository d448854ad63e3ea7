import { findBrowser } from "../../scripts/lib/browser.js";

/** Options for `chromium.launch`. With no browser found, Playwright uses its own download. */
export const launchOptions = {
  executablePath: findBrowser(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    "--no-first-run",
  ],
};

/** Options for `browser.newContext`: a phone-sized window in a region with euros and kilometres. */
export const contextOptions = {
  viewport: { width: 390, height: 844 },
  locale: "en-IE",
  timezoneId: "Europe/Dublin",
};
