import { hasStoreModule, storeBilling } from "./storeBilling";

// Until a product is named, a development build has nothing to buy.
const canTryStore = () => Boolean(process.env.EXPO_PUBLIC_PRO_PRODUCT_ID) && hasStoreModule();

/**
 * - `getProduct()` resolves to `{ id, price, terms }`.
 * - `buy()` and `restore()` resolve to the entitlement, or reject with a message fit to show.
 * - `honours(entitlement)` says whether a stored entitlement counts.
 * - `watch({ hasPro, onChange })` reports what changes outside the app.
 */
export const billing =
  // A `require` behind `__DEV__` is dropped from release bundles, and an `import` is not.
  __DEV__ && !canTryStore() ? require("./localBilling").localBilling : storeBilling;
