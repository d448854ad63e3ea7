// Stands in for expo-iap's native module, so the library's own JavaScript still runs. It follows
// ExpoIapModule.swift and .kt, and the OpenIAP code under them. Import it before the app.
import { EventEmitter } from "node:events";
import { Platform } from "react-native";

export const PRODUCT_ID = "trip.pro";

const isIos = Platform.OS === "ios";
const events = new EventEmitter();
let lastId = 0;

const common = { id: PRODUCT_ID, platform: Platform.OS, title: "Pro", currency: "EUR" };

export const ONE_TIME = { ...common, type: "in-app", displayPrice: "4,99 €" };

const pricingPhaseList = [
  { billingPeriod: "P1W", formattedPrice: "Free" },
  { billingPeriod: "P3M", formattedPrice: "2,49 €" },
];

export const QUARTERLY = {
  ...common,
  type: "subs",
  displayPrice: "2,49 €",
  ...(isIos
    ? { subscriptionPeriodNumberIOS: "3", subscriptionPeriodUnitIOS: "month" }
    : {
        subscriptionOffers: [
          { offerTokenAndroid: "offer-1", pricingPhasesAndroid: { pricingPhaseList } },
        ],
      }),
};

const UNSOLD_ON_PLAY = { ...ONE_TIME, displayPrice: "", productStatusAndroid: "not-found" };

export function makePurchase(facts) {
  const id = String(++lastId);
  return {
    id,
    transactionId: id,
    purchaseToken: `token-${id}`,
    productId: PRODUCT_ID,
    purchaseState: "purchased",
    store: isIos ? "apple" : "google",
    transactionDate: Date.now(),
    quantity: 1,
    isAutoRenewing: false,
    ...(!isIos && { isAcknowledgedAndroid: false }),
    ...facts,
  };
}

/** The store as a test arranges it. */
export const appStore = {
  reset: () =>
    Object.assign(appStore, {
      product: ONE_TIME,
      purchases: [],
      // What happens in the payment sheet: "pay", "wait", or an error code.
      sheet: "pay",
      // By step ("connect", "products", "purchases", "order", "sync", "finish"): an error code to
      // reject with, or a promise to wait for.
      trouble: {},
      orders: [],
      finished: new Set(),
    }),

  emit: (purchase) => events.emit("purchase-updated", purchase),

  /** A payment goes through: at once, after approval, or from a promo code. */
  completePayment() {
    const purchase = makePurchase();
    appStore.purchases = [purchase];
    appStore.emit(purchase);
    return purchase;
  },
};

function nativeError(code) {
  const envelope = JSON.stringify({ code, message: code, platform: Platform.OS });
  return Object.assign(new Error(`OPENIAP_ERROR_JSON:${envelope}`), { code });
}

async function reach(step, answer) {
  const trouble = appStore.trouble[step];
  if (typeof trouble === "string") throw nativeError(trouble);
  await trouble;
  return answer;
}

async function finish(isIt) {
  await reach("finish");
  const purchase = appStore.purchases.find(isIt);
  if (!isIos) purchase.isAcknowledgedAndroid = true;
  appStore.finished.add(purchase.id);
}

const emitError = (code) => events.emit("purchase-error", { code, productId: PRODUCT_ID });

function appleSheet() {
  if (appStore.sheet === "pay") return appStore.purchases[0] ?? appStore.completePayment();
  const code = appStore.sheet === "wait" ? "deferred-payment" : appStore.sheet;
  emitError(code);
  throw nativeError(code);
}

function playSheet() {
  if (appStore.sheet === "pay") return [appStore.completePayment()];
  if (appStore.sheet === "wait") {
    appStore.purchases = [makePurchase({ purchaseState: "pending" })];
    appStore.emit(appStore.purchases[0]);
    return appStore.purchases;
  }
  // The call succeeds, and only the event tells what went wrong.
  setTimeout(emitError, 0, appStore.sheet);
  return [];
}

process.env.EXPO_PUBLIC_PRO_PRODUCT_ID = PRODUCT_ID;

globalThis.expo.modules.ExpoIap = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  initConnection: () => reach("connect", true),
  fetchProducts: () =>
    reach("products", [appStore.product ?? (isIos ? [] : UNSOLD_ON_PLAY)].flat()),
  getAvailableItems: () => reach("purchases", appStore.purchases),
  async requestPurchase(order) {
    appStore.orders.push(order);
    await reach("order");
    return isIos ? appleSheet() : playSheet();
  },
  ...(isIos
    ? {
        syncIOS: () => reach("sync", true),
        finishTransaction: ({ id }) => finish((purchase) => purchase.id === id),
      }
    : {
        acknowledgePurchaseAndroid: (token) =>
          finish(({ purchaseToken }) => purchaseToken === token),
      }),
};

beforeEach(() => {
  appStore.reset();
});
